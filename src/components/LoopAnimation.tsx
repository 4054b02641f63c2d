import { type ReactElement, type ReactNode, useContext } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

import { ScreenVisibilityContext } from './ScreenVisibilityContext';

interface LoopAnimationProps {
  readonly keyframes: CSSAnimationKeyframes;
  readonly durationMs: number;
  readonly easing?: 'linear' | 'ease-in-out';
  readonly isPlaying?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** Repeats `keyframes` off the JavaScript thread. With reduced motion the view is static. */
export function LoopAnimation({
  keyframes,
  durationMs,
  easing = 'ease-in-out',
  isPlaying = true,
  style,
  children,
}: LoopAnimationProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isScreenVisible = useContext(ScreenVisibilityContext);
  return (
    <Animated.View
      style={[
        style,
        {
          animationName: isPlaying && isScreenVisible && !isMotionReduced ? keyframes : 'none',
          animationDuration: durationMs,
          animationTimingFunction: easing,
          animationIterationCount: 'infinite',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
