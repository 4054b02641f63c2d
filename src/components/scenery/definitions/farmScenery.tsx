import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import type { SceneryDefinition } from '../sceneryDefinition';
import { Birds } from '../shapes/Birds';
import { Cloud } from '../shapes/Cloud';
import { Fence } from '../shapes/Fence';
import { SunBehindCloud } from '../shapes/SunBehindCloud';
import { Tree } from '../shapes/Tree';

const barn = (
  <>
    <Rect x={32} y={-68} width={28} height={68} fill="#DCD6EE" />
    <Path d="M30 -67a16 16 0 0 1 32 0Z" fill={palette.blue} />
    <Path d="M36 -50H59M36 -34H59M36 -18H59" stroke={palette.white} strokeWidth={2} />
    <Path d="M-38 0V-46L-26 -69L0 -81L26 -69L38 -46V0Z" fill={palette.red} />
    <Path
      d="M-41 -43L-27 -70L0 -82L27 -70L41 -43"
      fill="none"
      stroke={palette.darkRed}
      strokeWidth={7}
    />
    <Path
      d="M-17 -1V-35H17V-1ZM-17 -35L17 -1M17 -35L-17 -1"
      fill={palette.darkRed}
      stroke={palette.cream}
      strokeWidth={3}
    />
    <Circle cy={-56} r={8} fill={palette.yellow} stroke={palette.cream} strokeWidth={3} />
  </>
);

const windmill = (
  <>
    <Path d="M-19 0L-11 -56H11L19 0Z" fill={palette.lightWood} />
    <Path d="M-14 -55a14 15 0 0 1 28 0Z" fill={palette.darkRed} />
    <Path d="M-6 0V-12a6 6 0 0 1 12 0V0Z" fill={palette.wood} />
    <G transform="translate(0 -58) rotate(38)">
      <Path
        d="M0 0V-35H10V-11H0ZM0 0H35V10H11V0ZM0 0V35H-10V11H0ZM0 0H-35V-10H-11V0Z"
        fill={palette.cream}
        stroke={palette.wood}
        strokeWidth={2}
      />
      <Circle r={4} fill={palette.wood} />
    </G>
  </>
);

const haystack = (
  <>
    <Path d="M-20 0C-20 -36 20 -36 20 0Z" fill={palette.yellow} />
    <Path d="M-10 -6l2 -7M1 -13v-7M10 -5l-2 -7" stroke={palette.gold} strokeWidth={2} />
  </>
);

const sheep = (
  <>
    <Path d="M-7 0v-8M6 0v-8" stroke={palette.slate} strokeWidth={3} />
    <Path
      d="M-9 -13h0.1M-4 -18h0.1M4 -18h0.1M8 -13h0.1M0 -11h0.1"
      stroke={palette.white}
      strokeWidth={13}
    />
    <Path d="M14 -19l2 3" stroke={palette.slate} strokeWidth={10} />
    <Path d="M16 -19h0.1" stroke={palette.white} strokeWidth={2} />
    <Circle cx={12} cy={-24} r={3.5} fill={palette.white} />
  </>
);

export const farmScenery: SceneryDefinition = {
  skyColors: ['#FFCF87', '#FFF7E0'],
  hillColors: ['#D9EC9C', '#AEDF7F', '#8FD272'],
  emblem: <SunBehindCloud />,
  skyItems: [
    { shape: <Cloud opacity={0.6} />, x: 0.05, y: 0.28 },
    { shape: <Cloud opacity={0.6} />, x: 0.96, y: 0.42, scale: 1.2 },
    { shape: <Birds />, x: 0.05, y: 0.66, isTabletOnly: true },
  ],
  groundItems: [
    { shape: <Tree fruitColor={palette.red} />, x: 0.92, y: 38, scale: 0.95 },
    { shape: <Tree />, x: 0.24, y: 22, scale: 0.6, isTabletOnly: true },
    { shape: windmill, x: 0.1, y: 46 },
    { shape: <Fence />, x: 0.32, y: 40 },
    { shape: barn, x: 0.52, y: 50 },
    { shape: haystack, x: 0.75, y: 46 },
    { shape: sheep, x: 0.2, y: 58, scale: 0.9 },
    { shape: sheep, x: 0.84, y: 58, scale: 0.75 },
  ],
};
