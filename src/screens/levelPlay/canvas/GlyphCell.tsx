import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { fadeIn } from '../../../components/motion';
import { accents, colors } from '../../../components/theme';
import type { GlyphViewport } from '../../../domain/touch/glyphViewport';
import type { GlyphInk } from '../../../domain/writing/glyphInk';
import type { GuideStyle } from '../../../domain/writing/writeHelp';

import { SLIDE_DURATION_MS } from './canvasStyle';
import { GlyphGuide } from './GlyphGuide';
import { InkStrokes } from './InkStrokes';
import { ViewportSvg } from './ViewportSvg';

const NEIGHBOR_OPACITY = 0.6;

interface GlyphCellProps {
  readonly glyph: GlyphInk;
  readonly viewport: GlyphViewport;
  readonly guideStyle: GuideStyle;
  readonly isCurrent: boolean;
}

/** A guide and its ink. A neighbor's ink fades out, because it can reach into the current glyph. */
export const GlyphCell = memo(function GlyphCell({
  glyph,
  viewport,
  guideStyle,
  isCurrent,
}: GlyphCellProps): ReactElement {
  const isMatched = glyph.assessment === 'matched';
  const unmatchedVariant = isCurrent || guideStyle === 'hidden' ? guideStyle : 'faint';
  return (
    <>
      <Animated.View
        style={[styles.layer, styles.fadeIn, { opacity: isCurrent ? 1 : NEIGHBOR_OPACITY }]}
      >
        <ViewportSvg viewport={viewport} testID={isCurrent ? 'current-glyph' : undefined}>
          <GlyphGuide
            character={glyph.character}
            variant={isMatched ? 'matched' : unmatchedVariant}
          />
        </ViewportSvg>
      </Animated.View>
      {glyph.strokes.length > 0 && (
        <Animated.View style={[styles.layer, { opacity: isCurrent ? 1 : 0 }]}>
          <ViewportSvg viewport={viewport}>
            <InkStrokes
              testID={isCurrent ? 'ink-stroke' : undefined}
              strokes={glyph.strokes}
              color={isMatched ? accents.green.fill : colors.ink}
            />
          </ViewportSvg>
        </Animated.View>
      )}
    </>
  );
});

const styles = css.create({
  layer: {
    ...StyleSheet.absoluteFill,
    transitionProperty: 'opacity',
    transitionDuration: SLIDE_DURATION_MS,
  },
  fadeIn: { animationName: fadeIn, animationDuration: SLIDE_DURATION_MS },
});
