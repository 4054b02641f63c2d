import { Dimensions } from 'react-native';

/** Call before rendering. The size is in dp, and lasts for the rest of the test file. */
export function setWindowSize(width: number, height: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), width, height } });
}
