import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

import { fadeIn, overshootEasing } from './motion';

const DURATION_MS = 380;
const STAGGER_MS = 35;

const springIn: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ scale: 0.7 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
};

interface EntranceProps {
  /** Position in a group that enters one by one. */
  readonly staggerIndex?: number;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Springs `children` in on mount, or fades them in with reduced motion. */
export function Entrance({ staggerIndex = 0, style, children }: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        {
          animationName: isMotionReduced ? fadeIn : springIn,
          animationDuration: DURATION_MS,
          animationDelay: staggerIndex * STAGGER_MS,
          animationTimingFunction: overshootEasing,
          animationFillMode: 'backwards',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
