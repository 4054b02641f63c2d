import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';

import { Entrance } from './Entrance';
import { LoopAnimation } from './LoopAnimation';
import { Picture } from './Picture';

const HAND_SIZE = 60;
const TAP_DURATION_MS = 1000;

const tap: CSSAnimationKeyframes = {
  '0%': { transform: [{ translateY: 10 }, { scale: 1.05 }] },
  '50%': { transform: [{ translateY: -4 }, { scale: 0.92 }] },
  '100%': { transform: [{ translateY: 10 }, { scale: 1.05 }] },
};

/** A hand that taps the center of its parent view. It takes no touches. */
export function PointingHand(): ReactElement {
  return (
    <View testID="pointing-hand" style={styles.hand}>
      <Entrance>
        <LoopAnimation keyframes={tap} durationMs={TAP_DURATION_MS}>
          <Picture name="backhand-index-pointing-up" size={HAND_SIZE} />
        </LoopAnimation>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  hand: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: HAND_SIZE,
    height: HAND_SIZE,
    marginLeft: -4,
    transform: [{ rotate: '-24deg' }],
    pointerEvents: 'none',
  },
});
