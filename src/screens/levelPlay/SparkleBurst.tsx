import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Decoration } from '../../components/Decoration';
import { getAccentByIndex } from '../../components/getAccentByIndex';
import { accents } from '../../components/theme';

const SPARKLE_COUNT = 10;

interface SparkleBurstProps {
  /** How far the sparkles travel from the center of the parent view, in dp. */
  readonly radius: number;
  readonly durationMs: number;
}

/** Plays once, on mount. With reduced motion the sparkles fade in and out at their end positions. */
export const SparkleBurst = memo(function SparkleBurst({
  radius,
  durationMs,
}: SparkleBurstProps): ReactElement {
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
          <Sparkle index={index} size={radius * (index % 2 === 0 ? 0.36 : 0.24)} />
        </Animated.View>
      ))}
    </Decoration>
  );
});

function Sparkle({ index, size }: { readonly index: number; readonly size: number }): ReactElement {
  const accent = index % 2 === 0 ? accents.amber : getAccentByIndex(index);
  return (
    <Svg width={size} height={size} viewBox="-10 -10 20 20">
      <Path d="M0 -10Q2 -2 10 0Q2 2 0 10Q-2 2 -10 0Q-2 -2 0 -10Z" fill={accent.fill} />
    </Svg>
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
