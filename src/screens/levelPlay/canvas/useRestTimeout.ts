import { reaction } from 'mobx';
import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  hasActivePointer,
  markPointersResting,
  type TrackedPointer,
} from '../../../domain/touch/pointerTracking';
import { RestartableTimer } from '../../../stores/async/RestartableTimer';
import type { CanvasStore } from '../../../stores/levelPlay/CanvasStore';

const REST_TIMEOUT_MS = 4000;

/** Ends a touch that draws nothing, so that a palm cannot hold back the slide or the idle prompt. */
export function useRestTimeout(
  canvas: CanvasStore,
  pointers: SharedValue<readonly TrackedPointer[]>,
): void {
  useEffect(() => {
    const endTouch = (): void => canvas.endTouch(null);
    const endRestingTouch = (): void => {
      'worklet';
      pointers.set(markPointersResting(pointers.get()));
      if (!hasActivePointer(pointers.get())) scheduleOnRN(endTouch);
    };

    const timer = new RestartableTimer();
    const disposeReaction = reaction(
      () => canvas.isTouched,
      (isTouched) => {
        if (isTouched) timer.restart(REST_TIMEOUT_MS, () => scheduleOnUI(endRestingTouch));
        else timer.cancel();
      },
    );
    return () => {
      disposeReaction();
      timer.cancel();
    };
  }, [canvas, pointers]);
}
