import { useWindowDimensions } from 'react-native';

import { getSceneryScale } from './getSceneryScale';

interface ScenerySize {
  readonly width: number;
  readonly height: number;
  /** In dp per scenery unit. */
  readonly scale: number;
}

/** Rounds the window up, because `Svg` truncates a size such as 411.4 dp and would leave a gap. */
export function useScenerySize(): ScenerySize {
  const { width, height } = useWindowDimensions();
  return { width: Math.ceil(width), height: Math.ceil(height), scale: getSceneryScale(width) };
}
