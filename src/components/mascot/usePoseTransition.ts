import { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';

import { overshootEasing } from '../motion';

const poseTransition: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: 420,
  transitionTimingFunction: overshootEasing,
};

/** Returns the style that animates a change of pose. With reduced motion the pose changes at once. */
export function usePoseTransition(): CSSTransitionProperties | undefined {
  return useReducedMotion() ? undefined : poseTransition;
}
