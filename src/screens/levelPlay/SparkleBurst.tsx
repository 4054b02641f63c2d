import { MotiView } from 'moti';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, ReduceMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Decoration } from '../../components/Decoration';
import { getAccentByIndex } from '../../components/getAccentByIndex';
import { accents } from '../../components/theme';

const SPARKLE_COUNT = 10;
const LARGE_SPARKLE_TRANSFORM = 'translate(0 -42) scale(0.8)';
const SMALL_SPARKLE_TRANSFORM = 'translate(0 -34) scale(0.5)';

interface SparkleBurstProps {
  /** The diameter that the ring of sparkles grows to, in dp. */
  readonly size: number;
  readonly durationMs: number;
}

/** Plays once, on mount, from the center of the parent view. With reduced motion it only fades. */
export const SparkleBurst = memo(function SparkleBurst({
  size,
  durationMs,
}: SparkleBurstProps): ReactElement {
  return (
    <Decoration style={styles.centered}>
      <MotiView
        testID="sparkles"
        from={{ opacity: 1, scale: 0.3, rotate: '-30deg' }}
        animate={{ opacity: 0, scale: 1, rotate: '0deg' }}
        transition={{
          type: 'timing',
          duration: durationMs,
          easing: Easing.out(Easing.cubic),
          opacity: { type: 'timing', easing: Easing.exp, reduceMotion: ReduceMotion.Never },
        }}
      >
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          {Array.from({ length: SPARKLE_COUNT }, (_, index) => (
            <Sparkle key={index} index={index} />
          ))}
        </Svg>
      </MotiView>
    </Decoration>
  );
});

function Sparkle({ index }: { readonly index: number }): ReactElement {
  const isLarge = index % 2 === 0;
  const angle = (360 * index) / SPARKLE_COUNT;
  return (
    <Path
      d="M0 -10Q2 -2 10 0Q2 2 0 10Q-2 2 -10 0Q-2 -2 0 -10Z"
      transform={`rotate(${angle}) ${isLarge ? LARGE_SPARKLE_TRANSFORM : SMALL_SPARKLE_TRANSFORM}`}
      fill={(isLarge ? accents.amber : getAccentByIndex(index)).fill}
    />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
