import { type CSSAnimationKeyframes, cubicBezier } from 'react-native-reanimated';

/** Passes the end value and settles back, like a spring. */
export const overshootEasing = cubicBezier(0.34, 1.56, 0.64, 1);

export const fullRotation: CSSAnimationKeyframes = {
  from: { transform: [{ rotate: '0deg' }] },
  to: { transform: [{ rotate: '360deg' }] },
};
