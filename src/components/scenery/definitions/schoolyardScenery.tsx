import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import type { SceneryDefinition } from '../sceneryDefinition';
import { Cloud } from '../shapes/Cloud';
import { Tree } from '../shapes/Tree';

const schoolhouse = (
  <>
    <Rect x={-58} y={-40} width={116} height={40} fill={palette.orange} />
    <Path
      d="M-62 -40L-52 -55H52L62 -40Z"
      fill={palette.darkRed}
      stroke={palette.darkRed}
      strokeWidth={4}
    />
    <Path d="M0 -84V-101" stroke={palette.wood} strokeWidth={2} />
    <Path d="M1 -102L16 -97L1 -91Z" fill={palette.blue} />
    <Path d="M-21 0V-64L0 -82L21 -64V0Z" fill={palette.yellow} />
    <Path d="M-25 -62L0 -83L25 -62" fill="none" stroke={palette.darkRed} strokeWidth={6} />
    <Circle cy={-54} r={11} fill={palette.white} />
    <Path d="M0 -61V-54L5 -51" fill="none" stroke={palette.slate} strokeWidth={2} />
    <Path d="M-11 0V-20a11 11 0 0 1 22 0V0Z" fill={palette.darkViolet} />
    <Path
      d="M-50 -30h20v18h-20ZM30 -30h20v18h-20ZM-40 -30v18M40 -30v18"
      fill={palette.lightBlue}
      stroke={palette.white}
      strokeWidth={2.4}
    />
  </>
);

const swing = (
  <>
    <Path d="M-8 -56L-6 -17M8 -56L10 -17" stroke={palette.slate} strokeWidth={1.5} />
    <Path d="M-8 -16H12" stroke={palette.red} strokeWidth={5} />
    <Path d="M-32 0L-22 -56M32 0L22 -56" stroke={palette.blue} strokeWidth={5} />
    <Path d="M-27 -57H27" stroke={palette.gold} strokeWidth={6} />
  </>
);

const slide = (
  <>
    <Path
      d="M10 0V-58M28 0V-58M10 -10H28M10 -21H28M10 -32H28"
      stroke={palette.violet}
      strokeWidth={3.5}
    />
    <Path d="M6 -58L19 -72L32 -58Z" fill={palette.teal} stroke={palette.teal} strokeWidth={4} />
    <Path d="M28 -41H10C-10 -41 -10 -4 -34 -4" fill="none" stroke={palette.red} strokeWidth={7} />
  </>
);

const paperPlane = (
  <>
    <Path
      d="M-16 10q-12 12 -30 6"
      fill="none"
      stroke={palette.white}
      strokeWidth={2}
      strokeDasharray={[2, 6]}
    />
    <Path d="M-20 -3L20 -14L4 14L-5 6L-11 11L-12 2Z" fill={palette.white} />
    <Path d="M-12 2L20 -14L-5 6L-11 11Z" fill={palette.lightBlue} />
  </>
);

export const schoolyardScenery: SceneryDefinition = {
  skyColors: ['#FFBFDF', '#FFF5EE'],
  emblem: <G transform="translate(10 0)">{paperPlane}</G>,
  skyItems: [
    { shape: <Cloud opacity={0.55} />, x: 0.04, y: 0.3 },
    { shape: <Cloud opacity={0.55} />, x: 0.97, y: 0.46, scale: 1.2 },
    { shape: paperPlane, x: 0.06, y: 0.62, scale: 0.8, isTabletOnly: true },
  ],
  groundItems: [
    { shape: <Tree color={palette.lightGreen} />, x: 0.3, y: 28, scale: 0.7 },
    { shape: <Tree />, x: 0.72, y: 32, scale: 0.7 },
    { shape: swing, x: 0.12, y: 48 },
    { shape: schoolhouse, x: 0.51, y: 52 },
    { shape: slide, x: 0.88, y: 48 },
  ],
};
