import { MotiView } from 'moti';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { Star } from '../../components/Star';
import { getStarCountLabel } from '../../content/strings/childStrings';

/** Sizes are in dp at a `scale` of 1. */
const starSlots = [
  { size: 98, marginTop: 54, rotate: '-14deg' },
  { size: 130, marginTop: 0, rotate: '0deg' },
  { size: 98, marginTop: 54, rotate: '14deg' },
];

const landing = {
  from: { opacity: 0, scale: 2.2 },
  animate: { opacity: 1, scale: 1 },
  transition: {
    type: 'spring',
    mass: 1,
    damping: 16,
    stiffness: 260,
    opacity: { type: 'timing', duration: 120 },
  },
} as const;

const fadingIn = {
  from: { opacity: 0 },
  animate: { opacity: 1 },
  transition: { type: 'timing', duration: 300, reduceMotion: ReduceMotion.Never },
} as const;

interface StarArcProps {
  readonly starCount: number;
  /** How many of the `starCount` stars have landed so far. */
  readonly landedStarCount: number;
  readonly scale: number;
}

export function StarArc({ starCount, landedStarCount, scale }: StarArcProps): ReactElement {
  const animation = useReducedMotion() ? fadingIn : landing;
  return (
    <View accessible role="img" aria-label={getStarCountLabel(starCount)} style={styles.arc}>
      {starSlots.map(({ size, marginTop, rotate }, index) => (
        <View key={index} style={{ marginTop: marginTop * scale, transform: [{ rotate }] }}>
          <View style={styles.emptyStar}>
            <Star size={size * scale} isEarned={false} />
          </View>
          {index < landedStarCount && (
            <MotiView testID="landed-star" {...animation} style={StyleSheet.absoluteFill}>
              <Star size={size * scale} />
            </MotiView>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  arc: { flexDirection: 'row', alignItems: 'flex-start', zIndex: 1 },
  emptyStar: { opacity: 0.35 },
});
