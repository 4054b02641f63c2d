import type { InkLine } from '../../../modules/ink-recognition/InkRecognitionModule';
import { getInkBounds } from '../../domain/ink/geometry/getInkBounds';
import { RULED_LINES } from '../../domain/ink/glyphTable';
import type { Stroke } from '../../domain/ink/stroke';

/** In glyph units. It gives the writing area a width even for a single vertical stroke. */
const SIDE_MARGIN = 25;

/**
 * Converts `strokes` to ML Kit's input. The writing area spans the ruled lines and any ink beyond
 * them, which lets ML Kit tell "o" from "O".
 */
export function createInkLine(strokes: readonly Stroke[]): InkLine {
  const bounds = getInkBounds(strokes);
  const left = bounds.minX - SIDE_MARGIN;
  const top = Math.min(bounds.minY, RULED_LINES.top);
  const bottom = Math.max(bounds.minY + bounds.height, RULED_LINES.descender);
  return {
    strokes: strokes.map((stroke) =>
      stroke.map(({ x, y, t }) => ({ x: x - left, y: y - top, t: Math.round(t) })),
    ),
    width: bounds.width + 2 * SIDE_MARGIN,
    height: bottom - top,
  };
}
