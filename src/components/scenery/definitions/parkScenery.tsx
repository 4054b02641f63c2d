import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { palette } from '../palette';
import type { SceneryDefinition } from '../sceneryDefinition';
import { Birds } from '../shapes/Birds';
import { Bush } from '../shapes/Bush';
import { Cloud } from '../shapes/Cloud';
import { Tree } from '../shapes/Tree';

const kite = (
  <G transform="rotate(22)">
    <Path d="M0 24q-10 12 0 22t-2 24" fill="none" stroke={palette.white} strokeWidth={1.8} />
    <Path d="M0 -20L16 -3L0 25L-16 -3Z" fill={palette.yellow} />
    <Path
      d="M0 -20L16 -3H-16L0 25ZM-10 32l10 6v-6l-10 6ZM-1 53l10 6v-6l-10 6Z"
      fill={palette.red}
    />
  </G>
);

const benchAndLamp = (
  <>
    <Path d="M-16 0V-26M16 0V-26M34 0V-58" stroke={palette.slate} strokeWidth={3} />
    <Path d="M-20 -26H20M-20 -19H20M-23 -10H23" stroke={palette.lightWood} strokeWidth={5.5} />
    <Path
      d="M29 -58L27 -70H41L39 -58Z"
      fill={palette.yellow}
      stroke={palette.slate}
      strokeWidth={2}
    />
    <Path d="M24 -70L34 -78L44 -70Z" fill={palette.slate} />
  </>
);

const fountain = (
  <>
    <Path
      d="M0 -40V-66C0 -84 -24 -82 -27 -58M0 -66C0 -84 24 -82 27 -58M-28 -49v3M28 -49v3M-22 -36q-8 4 -9 16M22 -36q8 4 9 16"
      fill="none"
      stroke={palette.blue}
      strokeWidth={4}
    />
    <Ellipse
      cy={-8}
      rx={50}
      ry={13}
      fill={palette.lightBlue}
      stroke={palette.cream}
      strokeWidth={5}
    />
    <Path
      d="M-21 -42H21Q19 -29 5 -28L8 -9H-8L-5 -28Q-19 -29 -21 -42Z"
      fill="#CFC7EE"
      stroke="#CFC7EE"
      strokeWidth={2}
    />
    <Path d="M-36 -12q5 3 12 0q4 9 -5 9q-7 0 -7 -9Z" fill={palette.yellow} />
    <Circle cx={-24} cy={-14} r={4} fill={palette.yellow} />
    <Path d="M-20 -13.5h2" stroke={palette.red} strokeWidth={2.5} />
  </>
);

const mushroom = (
  <>
    <Path d="M0 -2v-7" stroke={palette.cream} strokeWidth={6} />
    <Path d="M-10 -8a10 10 0 0 1 20 0Z" fill={palette.red} />
    <Path d="M-4 -12h0.1M3 -14h0.1" stroke={palette.white} strokeWidth={3} />
  </>
);

export const parkScenery: SceneryDefinition = {
  skyColors: ['#9FE0F5', '#F6FFE6'],
  hillColors: ['#B2E8A8', '#8BD98A', '#6FCB7D'],
  emblem: <G transform="translate(6 -18) scale(0.85)">{kite}</G>,
  skyItems: [
    { shape: <Cloud />, x: 0.04, y: 0.32 },
    { shape: <Birds />, x: 0.955, y: 0.3, isTabletOnly: true },
    { shape: <Cloud />, x: 0.97, y: 0.6, scale: 1.1 },
    { shape: kite, x: 0.05, y: 0.6, scale: 0.7, isTabletOnly: true },
  ],
  groundItems: [
    { shape: <Tree color={palette.lightGreen} />, x: 0.76, y: 30, scale: 0.8 },
    {
      shape: <Tree color={palette.pink} fruitColor={palette.lightPink} />,
      x: 0.07,
      y: 46,
      scale: 1.2,
    },
    { shape: <Tree color={palette.darkGreen} />, x: 0.92, y: 46, scale: 1.25 },
    { shape: benchAndLamp, x: 0.25, y: 46, scale: 0.95 },
    { shape: fountain, x: 0.55, y: 52 },
    { shape: <Bush />, x: 0.78, y: 52, scale: 0.85 },
    { shape: mushroom, x: 0.13, y: 58, scale: 0.8 },
    { shape: mushroom, x: 0.38, y: 86 },
  ],
};
