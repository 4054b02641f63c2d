import type { GlyphViewport } from '../../../domain/touch/glyphViewport';
import type { WriteStageStore } from '../../../stores/levelPlay/WriteStageStore';

export interface CanvasLayerProps {
  readonly write: WriteStageStore;
  /** The viewport of the current glyph. */
  readonly viewport: GlyphViewport;
}
