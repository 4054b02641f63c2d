import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { Decoration } from '../../components/Decoration';
import { Entrance } from '../../components/Entrance';

const PIECE_COUNT = 40;
/** The share of the screen's height that static pieces cover, which leaves the buttons clear. */
const STATIC_HEIGHT_RATIO = 0.7;
/** Clears the tallest status bar, in dp. */
const START_OFFSET = 100;
const MIN_FALL_DURATION_MS = 4800;
const FALL_DURATION_RANGE_MS = 2800;

const pieceColors = ['#FFD052', '#FF8FA3', '#6FE9C4', '#8FD8FF', '#FFFFFF'];

/** Bursts over the screen and keeps falling. With reduced motion the pieces fade in and stay. */
export const Confetti = memo(function Confetti({
  scale,
}: {
  readonly scale: number;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  return (
    <Decoration testID="confetti">
      <Entrance style={StyleSheet.absoluteFill}>
        {Array.from({ length: PIECE_COUNT }, (_, index) => {
          const shape = {
            top: isMotionReduced ? getScatter(index, 2) * height * STATIC_HEIGHT_RATIO : 0,
            left: getScatter(index, 3) * width,
            width: (9 + getScatter(index, 5) * 8) * scale,
            height: 9 * scale,
            borderRadius: 3.5 * scale,
            backgroundColor: pieceColors[index % pieceColors.length],
            transform: [{ rotate: `${Math.round(getScatter(index, 7) * 180)}deg` }],
          };
          const animation = !isMotionReduced && createFall(index, height);
          return <Animated.View key={index} style={[styles.piece, shape, animation]} />;
        })}
      </Entrance>
    </Decoration>
  );
});

/** Returns a value from 0 to 1 that spreads evenly over `index`, differently for each `prime`. */
function getScatter(index: number, prime: number): number {
  return ((index + 1) * Math.sqrt(prime)) % 1;
}

/** The pieces share two sets of keyframes, since Reanimated compiles each distinct set on mount. */
function createFall(index: number, screenHeight: number): CSSAnimationProperties {
  const durationMs = MIN_FALL_DURATION_MS + getScatter(index, 11) * FALL_DURATION_RANGE_MS;
  const endAngle = index % 2 === 0 ? '720deg' : '-540deg';
  return {
    animationName: {
      from: { transform: [{ translateY: -START_OFFSET }, { rotate: '0deg' }] },
      to: { transform: [{ translateY: screenHeight }, { rotate: endAngle }] },
    },
    animationDuration: durationMs,
    // A negative delay starts the fall partway, so the pieces cover the screen at once.
    animationDelay: -getScatter(index, 2) * durationMs,
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
  };
}

const styles = StyleSheet.create({
  piece: { position: 'absolute' },
});
