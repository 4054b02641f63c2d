import { useWindowDimensions } from 'react-native';

const PHONE_WIDTH = 390;
const MAX_SCALE = 1.5;

/** Returns the dp per scenery unit. */
export function useSceneryScale(): number {
  const { width } = useWindowDimensions();
  return Math.min(width / PHONE_WIDTH, MAX_SCALE);
}
