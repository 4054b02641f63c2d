import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import type { CanvasLayerProps } from './canvasLayerProps';
import { SLIDE_DURATION_MS } from './canvasStyle';
import { GlyphGuide } from './GlyphGuide';
import { InkStrokes } from './InkStrokes';
import { RuledLines } from './RuledLines';
import { SlidingLayer } from './SlidingLayer';
import { ViewportSvg } from './ViewportSvg';
import { accents, colors } from '../../../components/theme';
import { getGlyph } from '../../../domain/ink/glyphTable';
import { getGlyphViewport, type GlyphViewport } from '../../../domain/touch/glyphViewport';

/** Distances between center lines and edges, in glyph units. */
const NEIGHBOR_VISIBLE_WIDTH = 8;
const MIN_GLYPH_GAP = 24;

const fadeIn: CSSAnimationKeyframes = { from: { opacity: 0 } };

/** The static layers: the ruled lines, the current glyph with its ink, and a neighbor at each edge. */
export const GlyphStrip = observer(function GlyphStrip({
  write,
  viewport,
}: CanvasLayerProps): ReactElement {
  const { glyphs, glyphIndex, isTouched } = write.canvas;
  const neighborStyle = write.guideStyle === 'hidden' ? 'hidden' : 'faint';
  return (
    <>
      <SlidingLayer x={0} y={-viewport.minY * viewport.scale} isTouched={isTouched}>
        <RuledLines viewport={viewport} />
      </SlidingLayer>
      {glyphs.map(({ character, assessment, strokes }, index) => {
        const direction = index - glyphIndex;
        if (character === ' ' || Math.abs(direction) > 1) return null;

        const isCurrent = direction === 0;
        const isMatched = assessment === 'matched';
        const guideStyle = isCurrent ? write.guideStyle : neighborStyle;
        const ownViewport = getGlyphViewport(character, write.target.text, viewport);
        return (
          <SlidingLayer
            key={index}
            testID={`glyph-layer-${index}`}
            x={direction * getNeighborDistance(character, viewport)}
            y={(ownViewport.minY - viewport.minY) * viewport.scale}
            isTouched={isTouched}
          >
            <Animated.View
              style={[
                StyleSheet.absoluteFill,
                {
                  opacity: isCurrent || isMatched ? 1 : 0.55,
                  animationName: fadeIn,
                  animationDuration: SLIDE_DURATION_MS,
                },
              ]}
            >
              <ViewportSvg
                viewport={ownViewport}
                testID={isCurrent ? 'current-glyph' : 'neighbor-glyph'}
              >
                <GlyphGuide character={character} variant={isMatched ? 'matched' : guideStyle} />
                {isCurrent && (
                  <InkStrokes
                    strokes={strokes}
                    color={isMatched ? accents.green.fill : colors.ink}
                  />
                )}
              </ViewportSvg>
            </Animated.View>
          </SlidingLayer>
        );
      })}
    </>
  );
});

/** Returns the distance from the center of the canvas to the center of a neighbor, in dp. */
function getNeighborDistance(character: string, { width, minX, scale }: GlyphViewport): number {
  const visibleWidth = Math.min(NEIGHBOR_VISIBLE_WIDTH, -minX - MIN_GLYPH_GAP);
  return width / 2 + (getGlyph(character).width / 2 - visibleWidth) * scale;
}
