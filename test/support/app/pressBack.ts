import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime } from './advanceTime';

const backListeners = new Set<() => boolean | null | undefined>();

/** Collects the listeners that `pressBack` calls. `BackHandler` discards them on iOS. */
export function recordBackListeners(): void {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
}

/** Presses Android's back button, on either preset. The newest listener receives it first. */
export async function pressBack(): Promise<void> {
  act(() => {
    [...backListeners].reverse().some((listener) => listener());
  });
  await advanceTime(0);
}
