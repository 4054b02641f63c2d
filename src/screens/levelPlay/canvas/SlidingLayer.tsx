import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SLIDE_DURATION_MS } from './canvasStyle';

interface SlidingLayerProps {
  readonly testID?: string;
  /** The offset from the canvas, in dp. */
  readonly x: number;
  readonly y: number;
  /** Ends a slide at once, so that nothing moves under a finger. */
  readonly isTouched: boolean;
  readonly children: ReactNode;
}

export function SlidingLayer({ x, y, isTouched, ...viewProps }: SlidingLayerProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => {
    const timing = { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) };
    return {
      transform: [
        { translateX: isTouched ? x : withTiming(x, timing) },
        { translateY: isTouched ? y : withTiming(y, timing) },
      ],
    };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]} {...viewProps} />;
}
