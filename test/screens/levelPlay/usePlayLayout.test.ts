import { renderHook } from '@testing-library/react-native';

import { usePlayLayout } from '../../../src/screens/levelPlay/usePlayLayout';
import { setWindowSize } from '../setWindowSize';

test.each([
  [360, 300],
  [390, 400],
  [320, 760],
  [360, 568],
  [844, 390],
  [1180, 820],
])('gives the canvas at least 40%% of the height of a %ix%i window', (width, height) => {
  setWindowSize(width, height);

  const { result } = renderHook(() => usePlayLayout('write'));

  expect(result.current.contentSize.height).toBeGreaterThanOrEqual(0.4 * height);
});
