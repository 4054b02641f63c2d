import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import type { SceneryDefinition } from '../sceneryDefinition';
import { Bush } from '../shapes/Bush';
import { Cloud } from '../shapes/Cloud';
import { Tree } from '../shapes/Tree';

const clinic = (
  <>
    <Rect x={-66} y={-46} width={132} height={46} rx={3} fill="#FFEBCF" />
    <Path d="M-67 -47H67" stroke={palette.teal} strokeWidth={7} />
    <Rect x={-30} y={-72} width={60} height={72} fill={palette.cream} />
    <Path d="M-31 -72H31" stroke={palette.teal} strokeWidth={7} />
    <Path
      d="M-55 -32h13v14h-13ZM42 -32h13v14h-13ZM-20 -54h9v9h-9ZM11 -54h9v9h-9Z"
      fill={palette.lightBlue}
      stroke={palette.lightBlue}
      strokeWidth={4}
    />
    <Rect x={-13} y={-28} width={26} height={28} fill={palette.blue} />
    <Path d="M0 -26V-1" stroke={palette.cream} strokeWidth={2} />
    <Path
      d="M-17 -35H17L20 -27a5 5 0 0 1 -10 0a5 5 0 0 1 -10 0a5 5 0 0 1 -10 0a5 5 0 0 1 -10 0Z"
      fill={palette.red}
    />
    <Circle cy={-76} r={15} fill={palette.red} stroke={palette.cream} strokeWidth={3} />
    <Path d="M0 -83v14M-7 -76h14" stroke={palette.white} strokeWidth={5} />
  </>
);

const ambulance = (
  <>
    <Rect x={0} y={-42} width={9} height={8} rx={3} fill={palette.blue} />
    <Path
      d="M-27 -9V-33H14L27 -20V-9Z"
      fill={palette.cream}
      stroke={palette.cream}
      strokeWidth={6}
    />
    <Path d="M7 -31H13L22 -21H7Z" fill={palette.blue} />
    <Rect x={-30} y={-16} width={60} height={4} fill={palette.red} />
    <Path d="M-12 -30v9M-16.5 -25.5h9" stroke={palette.teal} strokeWidth={3.5} />
    <Path d="M-16 -6h0.1M16 -6h0.1" stroke={palette.slate} strokeWidth={13} />
    <Path d="M-16 -6h0.1M16 -6h0.1" stroke={palette.white} strokeWidth={5} />
  </>
);

const heartCloud = (
  <Path d="M0 16C-30 -2 -14 -26 0 -10C14 -26 30 -2 0 16Z" fill={palette.white} fillOpacity={0.65} />
);

export const clinicScenery: SceneryDefinition = {
  skyColors: ['#93E4DD', '#E9FDFA'],
  hillColors: ['#AFE8BC', '#8ADB9F', '#70CE8C'],
  emblem: heartCloud,
  skyItems: [
    { shape: <Cloud opacity={0.6} />, x: 0.04, y: 0.28 },
    { shape: heartCloud, x: 0.96, y: 0.3, scale: 1.2, isTabletOnly: true },
    { shape: heartCloud, x: 0.04, y: 0.64, isTabletOnly: true },
    { shape: <Cloud />, x: 0.97, y: 0.68 },
  ],
  groundItems: [
    { shape: <Tree />, x: 0.07, y: 32, scale: 0.9 },
    { shape: <Tree color={palette.lightGreen} />, x: 0.3, y: 26, scale: 0.6, isTabletOnly: true },
    { shape: <Tree color={palette.lightGreen} />, x: 0.8, y: 28, scale: 0.65 },
    { shape: <Tree color={palette.pink} />, x: 0.92, y: 44, scale: 1.05 },
    { shape: clinic, x: 0.53, y: 50 },
    { shape: <Bush />, x: 0.73, y: 52, scale: 0.8 },
    { shape: ambulance, x: 0.21, y: 54 },
  ],
};
