import { palette } from '../palette';
import type { SceneryDefinition } from '../sceneryDefinition';
import { Birds } from '../shapes/Birds';
import { Bush } from '../shapes/Bush';
import { Cloud } from '../shapes/Cloud';
import { Sun } from '../shapes/Sun';
import { Tree } from '../shapes/Tree';

export const dayScenery: SceneryDefinition = {
  skyColors: ['#8FD8FF', '#EFFBFF'],
  skyItems: [
    { shape: <Sun />, x: 0.1, y: 0.3, scale: 0.8, isTabletOnly: true },
    { shape: <Cloud opacity={0.8} />, x: 0.03, y: 0.5, scale: 0.8 },
    { shape: <Cloud />, x: 0.64, y: 0.13, scale: 0.6 },
    { shape: <Cloud />, x: 0.96, y: 0.72, isTabletOnly: true },
    { shape: <Birds />, x: 0.8, y: 0.42, isTabletOnly: true },
  ],
  groundItems: [
    { shape: <Tree />, x: 0.89, y: 30, scale: 1.2 },
    { shape: <Tree color={palette.lightGreen} />, x: 0.96, y: 42, scale: 0.85 },
    { shape: <Tree color={palette.lightGreen} />, x: 0.06, y: 50, scale: 0.9 },
    { shape: <Bush />, x: 0.13, y: 50, scale: 1.2, isTabletOnly: true },
  ],
};
