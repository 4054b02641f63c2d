import { autorun } from 'mobx';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { BUTTON_EDGE_HEIGHT, colors, radii } from '../../../components/theme';
import type { SpeakStageStore } from '../../../stores/levelPlay/SpeakStageStore';

const smoothing = { duration: 120, reduceMotion: ReduceMotion.Never };

interface InputLevelRingProps {
  readonly speak: SpeakStageStore;
  /** The size relative to the parent view, in silence and at full input level. */
  readonly minScale: number;
  readonly maxScale: number;
  readonly opacity: number;
}

/** Grows with the input level, or brightens with reduced motion. A new level renders nothing. */
export function InputLevelRing({
  speak,
  minScale,
  maxScale,
  opacity,
}: InputLevelRingProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const inputLevel = useSharedValue(0);

  useEffect(
    () => autorun(() => inputLevel.set(withTiming(speak.inputLevel, smoothing))),
    [inputLevel, speak],
  );

  const levelStyle = useAnimatedStyle(() => {
    const level = inputLevel.get();
    return isMotionReduced
      ? { opacity: opacity + (1 - opacity) * level, transform: [{ scale: minScale }] }
      : { opacity, transform: [{ scale: minScale + (maxScale - minScale) * level }] };
  });

  return <Animated.View testID="input-level-ring" style={[styles.ring, levelStyle]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    top: BUTTON_EDGE_HEIGHT / 2,
    width: '100%',
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
