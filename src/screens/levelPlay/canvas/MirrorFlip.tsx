import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

const FLIP_DURATION_MS = 3000;
const FLIP_COUNT = 2;
export const MIRROR_FLIP_TOTAL_MS = FLIP_DURATION_MS * FLIP_COUNT;

const mirrored = [{ scaleX: -1 }];
const unmirrored = [{ scaleX: 1 }];

const flip: CSSAnimationKeyframes = {
  '0%': { opacity: 0, transform: mirrored },
  '8%': { opacity: 1, transform: mirrored },
  '30%': { opacity: 1, transform: mirrored },
  '60%': { opacity: 1, transform: unmirrored },
  '90%': { opacity: 1, transform: unmirrored },
  '100%': { opacity: 0, transform: unmirrored },
};

/** The glyph turns while it is invisible. */
const crossFade: CSSAnimationKeyframes = {
  ...flip,
  '44%': { opacity: 0, transform: mirrored },
  '46%': { opacity: 0, transform: unmirrored },
};

/** Shows a layer of the canvas mirrored, then turns it to face the right way. */
export function MirrorFlip({ children }: { readonly children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      testID="mirror-flip"
      style={[
        StyleSheet.absoluteFill,
        {
          opacity: 0,
          animationName: isMotionReduced ? crossFade : flip,
          animationDuration: FLIP_DURATION_MS,
          animationIterationCount: FLIP_COUNT,
          animationTimingFunction: 'ease-in-out',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
