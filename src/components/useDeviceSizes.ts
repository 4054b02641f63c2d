import { getControlScale } from './getControlScale';
import { useSafeAreaSize } from './useSafeAreaSize';

/** Returns the lengths for this device, in dp, each multiplied by `getControlScale`. */
export function useDeviceSizes<Name extends string>(
  phoneSizes: Readonly<Record<Name, number>>,
  tabletSizes: Readonly<Record<Name, number>>,
): Record<Name, number> {
  const safeAreaSize = useSafeAreaSize();
  const scale = getControlScale(safeAreaSize);
  const sizes: Record<Name, number> = { ...(safeAreaSize.isTablet ? tabletSizes : phoneSizes) };
  for (const name in sizes) sizes[name] *= scale;
  return sizes;
}
