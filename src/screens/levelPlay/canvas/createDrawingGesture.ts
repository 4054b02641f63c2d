import { Gesture, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Stroke } from '../../../domain/ink/stroke';
import {
  addPointer,
  cancelPointer,
  hasActivePointer,
  movePointer,
  type PointerReducer,
  releasePointer,
  type TrackedPointer,
} from '../../../domain/touch/pointerTracking';

interface DrawingGestureOptions {
  readonly pointers: SharedValue<readonly TrackedPointer[]>;
  /** Each finished stroke is appended, in the same frame in which it leaves `pointers`. */
  readonly pendingStrokes: SharedValue<readonly Stroke[]>;
  readonly onTouchBegin: () => void;
  /** `stroke` is in dp, or null if the touch left no ink. */
  readonly onTouchEnd: (stroke: Stroke | null) => void;
}

/**
 * Tracks pointers on the UI thread and calls the JavaScript thread only as a touch begins or ends.
 * The gesture never activates, because activation cancels React Native's own touch events.
 */
export function createDrawingGesture({
  pointers,
  pendingStrokes,
  onTouchBegin,
  onTouchEnd,
}: DrawingGestureOptions): ManualGesture {
  const applyEvent = (event: GestureTouchEvent, reducePointers: PointerReducer): void => {
    'worklet';
    for (const { id, x, y } of event.changedTouches) {
      const wasTouched = hasActivePointer(pointers.get());
      const update = reducePointers(pointers.get(), id, { x, y, t: Date.now() });
      const isTouched = hasActivePointer(update.pointers);
      pointers.set(update.pointers);

      if (update.finishedStroke !== null) {
        pendingStrokes.set([...pendingStrokes.get(), update.finishedStroke]);
        scheduleOnRN(onTouchEnd, update.finishedStroke);
        // A split stroke continues.
        if (isTouched) scheduleOnRN(onTouchBegin);
      } else if (isTouched && !wasTouched) {
        scheduleOnRN(onTouchBegin);
      } else if (wasTouched && !isTouched) {
        scheduleOnRN(onTouchEnd, null);
      }
    }
  };

  return Gesture.Manual()
    .withTestId('drawing')
    .shouldCancelWhenOutside(false)
    .onTouchesDown((event) => applyEvent(event, addPointer))
    .onTouchesMove((event) => applyEvent(event, movePointer))
    .onTouchesUp((event, stateManager) => {
      applyEvent(event, movePointer);
      applyEvent(event, releasePointer);
      // Neither Android nor iOS finishes a manual gesture when its last pointer lifts.
      if (event.numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled((event) => applyEvent(event, cancelPointer));
}
