import { Path } from 'react-native-svg';

import { palette } from '../palette';
import type { SceneryDefinition } from '../sceneryDefinition';
import { Cloud } from '../shapes/Cloud';

import { dayScenery } from './dayScenery';

const eveningStar = (
  <Path d="M0 -8Q1 -1 8 0Q1 1 0 8Q-1 1 -8 0Q-1 -1 0 -8Z" fill={palette.white} fillOpacity={0.7} />
);

export const duskScenery: SceneryDefinition = {
  skyColors: ['#6E4FF0', '#FFB9D6'],
  skyItems: [
    { shape: eveningStar, x: 0.1, y: 0.12 },
    { shape: eveningStar, x: 0.27, y: 0.08, scale: 0.6 },
    { shape: eveningStar, x: 0.78, y: 0.1, scale: 0.7 },
    { shape: eveningStar, x: 0.93, y: 0.17 },
    { shape: eveningStar, x: 0.08, y: 0.78, scale: 0.8 },
    { shape: <Cloud opacity={0.2} />, x: 0.06, y: 0.28, isTabletOnly: true },
    { shape: <Cloud opacity={0.2} />, x: 0.94, y: 0.36, scale: 1.2, isTabletOnly: true },
    { shape: <Cloud opacity={0.6} />, x: 0.8, y: 0.88, scale: 0.7 },
  ],
  groundItems: dayScenery.groundItems,
};
