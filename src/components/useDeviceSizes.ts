import { getControlScale } from './getControlScale';
import { useSafeAreaSize } from './useSafeAreaSize';

/** In dp. A 7-inch tablet in landscape is shorter, and gets the sizes of a phone. */
const MIN_HEIGHT_FOR_TABLET_SIZES = 700;

/** Returns the lengths for this device, in dp, each multiplied by `getControlScale`. */
export function useDeviceSizes<Name extends string>(
  phoneSizes: Readonly<Record<Name, number>>,
  tabletSizes: Readonly<Record<Name, number>>,
): Record<Name, number> {
  const safeAreaSize = useSafeAreaSize();
  const scale = getControlScale(safeAreaSize);
  const hasTabletSizes =
    safeAreaSize.isTablet && safeAreaSize.height >= MIN_HEIGHT_FOR_TABLET_SIZES;
  const sizes: Record<Name, number> = { ...(hasTabletSizes ? tabletSizes : phoneSizes) };
  for (const name in sizes) sizes[name] *= scale;
  return sizes;
}
