import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

import { Decoration } from '../../components/Decoration';
import { Star } from '../../components/Star';

const SPARKLE_COUNT = 10;

interface SparkleBurstProps {
  /** How far the sparkles travel from the center of the parent view, in dp. */
  readonly radius: number;
  readonly durationMs: number;
}

/** Plays once, on mount. With reduced motion the sparkles fade in and out at their end positions. */
export function SparkleBurst({ radius, durationMs }: SparkleBurstProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animations = useMemo(
    () =>
      Array.from({ length: SPARKLE_COUNT }, (_, index) =>
        createKeyframes(index, radius, isMotionReduced),
      ),
    [radius, isMotionReduced],
  );
  return (
    <Decoration testID="sparkles" style={styles.burst}>
      {animations.map((keyframes, index) => (
        <Animated.View
          key={index}
          style={[
            styles.sparkle,
            {
              animationName: keyframes,
              animationDuration: durationMs,
              animationTimingFunction: 'ease-out',
            },
          ]}
        >
          <Star size={radius * (index % 2 === 0 ? 0.3 : 0.2)} />
        </Animated.View>
      ))}
    </Decoration>
  );
}

function createKeyframes(
  index: number,
  radius: number,
  isMotionReduced: boolean,
): CSSAnimationKeyframes {
  const rotate = `${(360 * index) / SPARKLE_COUNT}deg`;
  const distance = radius * (index % 2 === 0 ? 1 : 0.8);
  const endTransform = [{ rotate }, { translateY: -distance }, { scale: 1 }];
  const startTransform = [{ rotate }, { translateY: -distance / 3 }, { scale: 0.3 }];
  return {
    '0%': { opacity: 0, transform: isMotionReduced ? endTransform : startTransform },
    '20%': { opacity: 1 },
    '70%': { opacity: 1, transform: endTransform },
    '100%': { opacity: 0, transform: endTransform },
  };
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center' },
  sparkle: { position: 'absolute', opacity: 0 },
});
