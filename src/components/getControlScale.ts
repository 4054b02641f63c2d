import type { SafeAreaSize } from './useSafeAreaSize';

/** The safe area of a 360x640 phone with a status bar and a three-button navigation bar, in dp. */
const MIN_FULL_SIZE_WIDTH = 360;
const MIN_FULL_SIZE_HEIGHT = 568;

/** Returns 1, or less in a window too small for full-size controls, such as a split screen. */
export function getControlScale({ width, height, isTablet }: SafeAreaSize): number {
  if (isTablet) return 1;
  return Math.min(1, width / MIN_FULL_SIZE_WIDTH, height / MIN_FULL_SIZE_HEIGHT);
}
