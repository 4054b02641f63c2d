import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { palette } from '../palette';
import type { SceneryDefinition } from '../sceneryDefinition';
import { Cloud } from '../shapes/Cloud';
import { Flower } from '../shapes/Flower';
import { Tree } from '../shapes/Tree';

const OUTER_RADIUS = 80;
const BAND_WIDTH = 7;

const bandColors = [
  palette.red,
  palette.orange,
  palette.yellow,
  palette.green,
  palette.blue,
  palette.violet,
];

function drawButterfly(color: string, angle: number): ReactElement {
  return (
    <G transform={`rotate(${angle})`}>
      <Path
        d="M0 0C-10 -22 -28 -8 -10 1C-20 10 -6 18 0 3C6 18 20 10 10 1C28 -8 10 -22 0 0Z"
        fill={color}
      />
      <Path d="M-11 -6h0.1M11 -6h0.1" stroke={palette.cream} strokeWidth={4.5} />
      <Path d="M0 -5V7" stroke={palette.darkViolet} strokeWidth={3} />
    </G>
  );
}

const rainbowOnClouds = (
  <>
    {bandColors.map((color, index) => {
      const radius = OUTER_RADIUS - index * BAND_WIDTH;
      return (
        <Path
          key={color}
          d={`M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0`}
          fill="none"
          stroke={color}
          strokeWidth={BAND_WIDTH}
        />
      );
    })}
    <G transform="translate(-62 0) scale(0.55)">
      <Cloud opacity={1} />
    </G>
    <G transform="translate(62 0) scale(-0.55 0.55)">
      <Cloud opacity={1} />
    </G>
  </>
);

export const rainbowScenery: SceneryDefinition = {
  skyColors: ['#CDBDFF', '#FBF3FF'],
  emblem: drawButterfly(palette.yellow, 18),
  skyItems: [
    { shape: drawButterfly(palette.pink, -20), x: 0.95, y: 0.3, isTabletOnly: true },
    { shape: drawButterfly(palette.blue, 24), x: 0.05, y: 0.52, isTabletOnly: true },
    { shape: <Cloud opacity={0.55} />, x: 0.05, y: 0.28 },
    { shape: <Cloud opacity={0.55} />, x: 0.02, y: 0.7, scale: 0.8 },
    { shape: <Cloud opacity={0.55} />, x: 0.97, y: 0.5 },
  ],
  groundItems: [
    { shape: <Tree color={palette.orange} />, x: 0.19, y: 30, scale: 0.65 },
    { shape: <Tree color={palette.pink} />, x: 0.08, y: 46 },
    { shape: <Tree color={palette.blue} />, x: 0.82, y: 30, scale: 0.65 },
    { shape: <Tree color={palette.violet} />, x: 0.93, y: 44 },
    { shape: rainbowOnClouds, x: 0.5, y: 38 },
    { shape: <Flower color={palette.red} />, x: 0.33, y: 74, scale: 0.7 },
    { shape: <Flower color={palette.blue} />, x: 0.52, y: 84, scale: 0.7 },
    { shape: <Flower color={palette.violet} />, x: 0.7, y: 74, scale: 0.7 },
  ],
};
