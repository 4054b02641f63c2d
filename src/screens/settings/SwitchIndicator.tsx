import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radii } from '../../components/theme';

const THUMB_TRAVEL = 18;
const SLIDE_DURATION_MS = 140;

export function SwitchIndicator({ isOn }: { readonly isOn: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onAccent : colors.secondaryText,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }, { scale: isOn ? 1 : 0.75 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    borderRadius: radii.pill,
    backgroundColor: colors.adultBackground,
  },
  trackOn: { borderColor: colors.adultPrimary, backgroundColor: colors.adultPrimary },
  thumb: { width: 22, height: 22, marginRight: THUMB_TRAVEL, borderRadius: radii.pill },
});
