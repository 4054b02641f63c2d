import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { getGlyph } from '../../../domain/ink/glyphTable';
import { getGlyphViewport, type GlyphViewport } from '../../../domain/touch/glyphViewport';

import type { CanvasLayerProps } from './canvasLayerProps';
import { GlyphCell } from './GlyphCell';
import { RuledLines } from './RuledLines';
import { SlidingLayer } from './SlidingLayer';

/** The least distance between the center lines of two glyphs, in glyph units. */
const MIN_GLYPH_GAP = 26;
/** The share of the remaining room that shows a neighbor. The rest widens the gap. */
const NEIGHBOR_SHARE = 0.9;

/** The static layers: the ruled lines, the current glyph with its ink, and a neighbor at each edge. */
export const GlyphStrip = observer(function GlyphStrip({
  write,
  viewport,
}: CanvasLayerProps): ReactElement {
  const { glyphs, glyphIndex, isTouched } = write.canvas;
  return (
    <>
      <SlidingLayer x={0} y={-viewport.minY * viewport.scale} isTouched={isTouched}>
        <RuledLines viewport={viewport} />
      </SlidingLayer>
      {glyphs.map((glyph, index) => {
        const direction = index - glyphIndex;
        if (glyph.character === ' ' || Math.abs(direction) > 1) return null;

        const isCurrent = direction === 0;
        const ownViewport = isCurrent
          ? viewport
          : getGlyphViewport(glyph.character, viewport.scale, viewport);
        return (
          <SlidingLayer
            key={index}
            testID={`glyph-layer-${index}`}
            x={direction * getNeighborDistance(glyph.character, viewport)}
            y={(ownViewport.minY - viewport.minY) * viewport.scale}
            isTouched={isTouched}
          >
            <GlyphCell
              glyph={glyph}
              viewport={ownViewport}
              guideStyle={write.guideStyle}
              isCurrent={isCurrent}
            />
          </SlidingLayer>
        );
      })}
    </>
  );
});

/** Returns the distance from the center of the canvas to the center of a neighbor, in dp. */
function getNeighborDistance(character: string, { width, minX, scale }: GlyphViewport): number {
  const visibleWidth = (-minX - MIN_GLYPH_GAP) * NEIGHBOR_SHARE;
  return width / 2 + (getGlyph(character).width / 2 - visibleWidth) * scale;
}
