import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import { GlyphPath } from '../../../components/GlyphPath';
import { LoopAnimation } from '../../../components/LoopAnimation';
import { accents } from '../../../components/theme';

import type { CanvasLayerProps } from './canvasLayerProps';
import { canvasColors, INK_WIDTH } from './canvasStyle';
import { InkStrokes } from './InkStrokes';
import { MirrorFlip } from './MirrorFlip';
import { ViewportSvg } from './ViewportSvg';

const BLINK_DURATION_MS = 1400;
const ERASE_DURATION_MS = 700;
/** Long enough for the spoken hint. The child then writes the whole glyph on an empty canvas. */
export const COMPARISON_DURATION_MS = 5000;

const blink: CSSAnimationKeyframes = { '50%': { opacity: 0.35 } };
const fadeOut: CSSAnimationKeyframes = { '0%': { opacity: 1 }, '75%': { opacity: 1 } };

/** Shows on the guide what to fix after a miss. */
export const HintLayer = observer(function HintLayer({
  write,
  viewport,
}: CanvasLayerProps): ReactElement | null {
  const { hint, currentGlyph, rejectedStrokes } = write.canvas;
  if (hint === null) return null;

  const highlight = (
    <ViewportSvg viewport={viewport}>
      <GlyphPath
        character={currentGlyph.character}
        stroke={accents.amber.fill}
        strokeWidth={INK_WIDTH * 0.8}
      />
    </ViewportSvg>
  );
  if (hint === 'mirrored') return <MirrorFlip>{highlight}</MirrorFlip>;

  const blinkingHighlight = (
    <LoopAnimation keyframes={blink} durationMs={BLINK_DURATION_MS} style={StyleSheet.absoluteFill}>
      {highlight}
    </LoopAnimation>
  );
  if (hint === 'missingGlyphs') return blinkingHighlight;

  // The ink of an unfinished glyph covers the highlight, except for the part that was left out.
  const isIncomplete = hint === 'incomplete';
  const animationDuration = isIncomplete ? COMPARISON_DURATION_MS : ERASE_DURATION_MS;
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { opacity: 0, animationName: fadeOut, animationDuration }]}
    >
      {isIncomplete && blinkingHighlight}
      <ViewportSvg viewport={viewport}>
        <InkStrokes strokes={rejectedStrokes} color={canvasColors.rejectedInk} />
      </ViewportSvg>
    </Animated.View>
  );
});
