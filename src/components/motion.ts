import { type CSSAnimationKeyframes, cubicBezier } from 'react-native-reanimated';

/** Passes the end value and settles back, like a spring. */
export const overshootEasing = cubicBezier(0.34, 1.56, 0.64, 1);

export const fullRotation: CSSAnimationKeyframes = {
  from: { transform: [{ rotate: '0deg' }] },
  to: { transform: [{ rotate: '360deg' }] },
};

/** Draws the eye to the one thing to tap next. */
export const pulsing = {
  durationMs: 1600,
  keyframes: {
    '0%': { transform: [{ scale: 1 }] },
    '50%': { transform: [{ scale: 1.07 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
};

export const fadeIn: CSSAnimationKeyframes = { from: { opacity: 0 } };
