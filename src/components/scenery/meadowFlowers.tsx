import { Path } from 'react-native-svg';

import { palette } from './palette';
import type { SceneryItem } from './sceneryDefinition';
import { Flower } from './shapes/Flower';

const grassTuft = (
  <Path
    d="M-4 0l-3 -6M0 0v-9M4 0l3 -6"
    stroke={palette.darkGreen}
    strokeOpacity={0.6}
    strokeWidth={2.2}
  />
);

/** The foreground of every scenery. */
export const meadowFlowers: readonly SceneryItem[] = [
  { shape: <Flower />, x: 0.05, y: 82, scale: 0.7 },
  { shape: <Flower color={palette.lightPink} />, x: 0.95, y: 76, scale: 0.7 },
  { shape: grassTuft, x: 0.17, y: 96 },
  { shape: grassTuft, x: 0.84, y: 98 },
  { shape: <Flower color={palette.lightPink} />, x: 0.95, y: 196 },
  { shape: <Flower />, x: 0.07, y: 172 },
  { shape: grassTuft, x: 0.34, y: 186 },
  { shape: <Flower />, x: 0.86, y: 184 },
];
