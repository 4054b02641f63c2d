import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PointingHand } from './PointingHand';
import { BUTTON_EDGE_HEIGHT, shadows } from './theme';

/** How far the finger may move between touch-down and release, in dp. */
const MAX_DRIFT = 96;
/** A tap gesture always has a time limit, so this one is longer than any press. */
const MAX_HOLD_MS = 24 * 60 * 60 * 1000;
const RELEASE_DURATION_MS = 120;

const accessibilityActions = [{ name: 'activate' }];

interface ChildPressableProps {
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
  /** The size of the face. The edge extends `BUTTON_EDGE_HEIGHT` below it. */
  readonly width: number;
  readonly height: number;
  readonly borderRadius: number;
  readonly faceColor: string;
  readonly edgeColor: string;
  readonly isPointedAt?: boolean;
  /** For screen readers. */
  readonly isSelected?: boolean;
  /** Leaves vertical drags to the enclosing scroll view, and omits the shadow that it would clip. */
  readonly isInScrollView?: boolean;
  readonly children: ReactNode;
}

/**
 * A raised face that sinks at touch-down and calls `onPress` at release.
 *
 * Gesture Handler assigns each pointer to the view where it went down. React Native's `Pressable`
 * would not respond on Android while a palm rests on another view.
 */
export function ChildPressable({
  accessibilityLabel,
  onPress,
  width,
  height,
  borderRadius,
  faceColor,
  edgeColor,
  isPointedAt = false,
  isSelected,
  isInScrollView = false,
  children,
}: ChildPressableProps): ReactElement {
  const faceOffset = useSharedValue(0);
  const faceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: faceOffset.get() }] }));

  const tapGesture = Gesture.Tap()
    .withTestId(accessibilityLabel)
    .maxDuration(MAX_HOLD_MS)
    .maxDistance(MAX_DRIFT)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      faceOffset.set(BUTTON_EDGE_HEIGHT);
    })
    .onEnd((_event, isSuccessful) => {
      if (isSuccessful) {
        scheduleOnRN(onPress);
      }
    })
    .onFinalize(() => {
      faceOffset.set(withTiming(0, { duration: RELEASE_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction={isInScrollView ? 'pan-y' : 'none'}>
      <View
        accessible
        role="button"
        aria-label={accessibilityLabel}
        aria-selected={isSelected}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={() => onPress()}
        // A zIndex for the hand would reinsert the native view during the touch that hides the hand.
        style={{ width, height }}
      >
        <View
          style={[
            styles.edge,
            !isInScrollView && styles.shadow,
            { borderRadius, backgroundColor: edgeColor },
          ]}
        />
        <Animated.View
          style={[styles.face, { borderRadius, backgroundColor: faceColor }, faceStyle]}
        >
          {children}
        </Animated.View>
        {isPointedAt && <PointingHand />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    top: BUTTON_EDGE_HEIGHT,
    width: '100%',
    height: '100%',
  },
  shadow: { boxShadow: shadows.button },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
