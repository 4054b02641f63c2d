import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import type { SceneryDefinition } from '../sceneryDefinition';
import { Birds } from '../shapes/Birds';
import { Bush } from '../shapes/Bush';
import { Cloud } from '../shapes/Cloud';
import { Fence } from '../shapes/Fence';
import { SunBehindCloud } from '../shapes/SunBehindCloud';
import { Tree } from '../shapes/Tree';

const cottage = (
  <>
    <Rect x={19} y={-84} width={12} height={26} rx={2} fill={palette.red} />
    <Circle cx={29} cy={-92} r={4} fill={palette.white} />
    <Path d="M-40 0V-46L0 -80L40 -46V0Z" fill="#FFE7B8" />
    <Path d="M-46 -43L0 -81L46 -43" fill="none" stroke={palette.darkViolet} strokeWidth={10} />
    <Path d="M0 -46C-15 -55 -7 -66 0 -59C7 -66 15 -55 0 -46Z" fill={palette.pink} />
    <Path d="M-28 0V-24a11 11 0 0 1 22 0V0Z" fill={palette.red} />
    <Circle cx={-11} cy={-15} r={1.8} fill={palette.cream} />
    <Path
      d="M7 -34h22v20h-22ZM18 -34v20M7 -24h22"
      fill={palette.lightBlue}
      stroke={palette.white}
      strokeWidth={2.4}
    />
    <Path d="M6 -11H30" stroke={palette.lightWood} strokeWidth={5} />
    <Path d="M-23 7h12M-20 17h15M-26 28h18" stroke={palette.cream} strokeWidth={5.5} />
  </>
);

const clothesline = (
  <>
    <Path d="M-36 -46Q0 -38 36 -46" fill="none" stroke={palette.slate} strokeWidth={1.2} />
    <Path d="M-36 0V-49M36 0V-49" stroke={palette.lightWood} strokeWidth={4} />
    <Path
      d="M-23 -43H-9L-3 -36L-8 -33V-21H-24V-33L-29 -36Z"
      fill={palette.red}
      stroke={palette.red}
      strokeWidth={2}
    />
    <Path
      d="M3 -42H17L18 -22H13L10 -34L7 -22H2Z"
      fill={palette.blue}
      stroke={palette.blue}
      strokeWidth={2}
    />
    <Path d="M25 -41v9l4 2" fill="none" stroke={palette.gold} strokeWidth={5} />
  </>
);

export const houseScenery: SceneryDefinition = {
  skyColors: ['#B4C2FF', '#FFEDE4'],
  emblem: <SunBehindCloud />,
  skyItems: [
    { shape: <Cloud opacity={0.55} />, x: 0.04, y: 0.3 },
    { shape: <Cloud opacity={0.55} />, x: 0.95, y: 0.56, scale: 1.2 },
    { shape: <Birds />, x: 0.07, y: 0.8, isTabletOnly: true },
  ],
  groundItems: [
    { shape: <Tree color={palette.lightGreen} />, x: 0.3, y: 26, scale: 0.7, isTabletOnly: true },
    { shape: <Tree fruitColor={palette.orange} />, x: 0.9, y: 44, scale: 1.2 },
    { shape: clothesline, x: 0.14, y: 46 },
    { shape: <Fence />, x: 0.71, y: 50 },
    { shape: cottage, x: 0.52, y: 50 },
    { shape: <Bush />, x: 0.38, y: 50 },
  ],
};
