import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';

import { Entrance } from './Entrance';
import { LoopAnimation } from './LoopAnimation';
import { Picture } from './Picture';
import { useDeviceSizes } from './useDeviceSizes';

const TAP_DURATION_MS = 1000;

const phoneSizes = { hand: 62 };
const tabletSizes = { hand: 92 };

const tap: CSSAnimationKeyframes = {
  '0%': { transform: [{ translateY: 10 }, { scale: 1.05 }] },
  '50%': { transform: [{ translateY: -4 }, { scale: 0.92 }] },
  '100%': { transform: [{ translateY: 10 }, { scale: 1.05 }] },
};

/** A hand that taps its parent view just below the center. It takes no touches. */
export function PointingHand(): ReactElement {
  const size = useDeviceSizes(phoneSizes, tabletSizes).hand;
  return (
    <View testID="pointing-hand" style={[styles.hand, { width: size, height: size }]}>
      <Entrance>
        <LoopAnimation keyframes={tap} durationMs={TAP_DURATION_MS}>
          <Picture name="backhand-index-pointing-up" size={size} />
        </LoopAnimation>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  hand: {
    position: 'absolute',
    left: '50%',
    top: '56%',
    transform: [{ rotate: '-24deg' }],
    pointerEvents: 'none',
  },
});
