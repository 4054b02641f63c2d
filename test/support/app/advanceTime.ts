import { act } from '@testing-library/react-native';

/** React commits only when `act` returns, so effects would lag behind one long step. */
const STEP_MS = 100;

/** Advances the fake clock, with the promises and renders that its timers cause. */
export async function advanceTime(durationMs: number): Promise<void> {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}
