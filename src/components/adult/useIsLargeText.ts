import { useWindowDimensions } from 'react-native';

const MAX_ROW_FONT_SCALE = 1.2;

/** True when text needs a phone's whole width, so that a row has to become a column. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
}
