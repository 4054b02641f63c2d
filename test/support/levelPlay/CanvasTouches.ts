import { act } from '@testing-library/react-native';
import type { GestureTouchEvent, ManualGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../../../src/domain/ink/stroke';

type TouchCallbackName = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp' | 'onTouchesCancelled';

/** Sends the canvas the touch events of Gesture Handler's native code. Positions are in dp. */
export class CanvasTouches {
  readonly stateManager = {
    handlerTag: 0,
    begin: jest.fn(),
    activate: jest.fn(),
    end: jest.fn(),
    fail: jest.fn(),
  };
  private readonly positionsById = new Map<number, Point>();

  pressPointer(id: number, position: Point): Promise<void> {
    return dispatchEvents(() => this.sendEvent('onTouchesDown', id, position));
  }

  movePointer(id: number, positions: readonly Point[]): Promise<void> {
    return dispatchEvents(() => {
      for (const position of positions) this.sendEvent('onTouchesMove', id, position);
    });
  }

  /** Presses the pointer at the first of `positions` and moves it through the others. */
  async startStroke(id: number, [start, ...others]: readonly Point[]): Promise<void> {
    if (start === undefined) throw new RangeError('positions must not be empty');
    await this.pressPointer(id, start);
    await this.movePointer(id, others);
  }

  liftPointer(id: number): Promise<void> {
    return dispatchEvents(() => this.sendEvent('onTouchesUp', id));
  }

  cancelPointer(id: number): Promise<void> {
    return dispatchEvents(() => this.sendEvent('onTouchesCancelled', id));
  }

  private sendEvent(callbackName: TouchCallbackName, id: number, newPosition?: Point): void {
    const position = newPosition ?? this.positionsById.get(id);
    if (newPosition) this.positionsById.set(id, newPosition);
    else this.positionsById.delete(id);

    const event = {
      changedTouches: [{ id, ...position }],
      numberOfTouches: this.positionsById.size,
    };
    const gesture = getByGestureTestId('drawing') as ManualGesture;
    gesture.handlers[callbackName]?.(event as GestureTouchEvent, this.stateManager);
  }
}

/** `scheduleOnRN` queues its call on the fake clock. */
function dispatchEvents(sendEvents: () => void): Promise<void> {
  return act(async () => {
    sendEvents();
    await jest.advanceTimersByTimeAsync(0);
  });
}
