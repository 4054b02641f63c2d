import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The shorter side of the smallest tablet, in dp. */
const MIN_TABLET_SIDE = 600;

export interface SafeAreaSize {
  readonly width: number;
  readonly height: number;
  readonly isTablet: boolean;
}

/** Returns the size of the screen inside the safe area, which is known on the first render. */
export function useSafeAreaSize(): SafeAreaSize {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
  };
}
