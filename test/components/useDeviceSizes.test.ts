import { renderHook } from '@testing-library/react-native';

import { useDeviceSizes } from '../../src/components/useDeviceSizes';
import { setWindowSize } from '../screens/setWindowSize';

test.each([
  { device: 'the smallest phone', width: 360, height: 568, expectedSize: 72 },
  { device: 'a tablet', width: 820, height: 1180, expectedSize: 92 },
  { device: 'a 7-inch tablet in landscape', width: 960, height: 600, expectedSize: 72 },
  { device: 'half of the smallest phone', width: 360, height: 284, expectedSize: 36 },
])('gives $device a size of $expectedSize', ({ width, height, expectedSize }) => {
  setWindowSize(width, height);

  const { result } = renderHook(() => useDeviceSizes({ button: 72 }, { button: 92 }));

  expect(result.current.button).toBe(expectedSize);
});
