import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import type { SceneryDefinition } from '../sceneryDefinition';
import { Cloud } from '../shapes/Cloud';
import { GlyphShape } from '../shapes/GlyphShape';
import { SunBehindCloud } from '../shapes/SunBehindCloud';
import { Tree } from '../shapes/Tree';

function drawBlock(character: string, color: string, transform = 'translate(0 -16)'): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-16} y={-16} width={32} height={32} rx={6} fill={color} />
      <Rect
        x={-12.5}
        y={-12.5}
        width={25}
        height={25}
        rx={4}
        fill="none"
        stroke={palette.white}
        strokeOpacity={0.4}
        strokeWidth={1.5}
      />
      <GlyphShape character={character} height={14} />
    </G>
  );
}

function drawSkyLetter(character: string, angle: number): ReactElement {
  return (
    <G transform={`rotate(${angle})`} strokeOpacity={0.45}>
      <GlyphShape character={character} height={26} />
    </G>
  );
}

const blockHouse = (
  <>
    {drawBlock('B', palette.blue, 'translate(-17 -16)')}
    {drawBlock('C', palette.gold, 'translate(17 -16)')}
    {drawBlock('A', palette.red, 'translate(0 -48.5)')}
    <Path
      d="M-15 -68L0 -86L15 -68Z"
      fill={palette.violet}
      stroke={palette.violet}
      strokeWidth={6}
    />
  </>
);

const blockTower = (
  <>
    <Path d="M0 -64V-92" stroke={palette.wood} strokeWidth={2.5} />
    <Path d="M2 -91L20 -84L2 -77Z" fill={palette.red} stroke={palette.red} strokeWidth={2} />
    {drawBlock('Z', palette.violet)}
    {drawBlock('Y', palette.teal, 'translate(1 -49) rotate(4)')}
  </>
);

const blockTrain = (
  <>
    <Path d="M-46 -12H46" stroke={palette.lightWood} strokeWidth={6} />
    {drawBlock('D', palette.pink, 'translate(-29 -31)')}
    <Rect x={31} y={-48} width={9} height={18} rx={3} fill={palette.gold} />
    <Rect x={10} y={-36} width={38} height={22} rx={9} fill={palette.blue} />
    <Rect x={-4} y={-50} width={26} height={36} rx={4} fill={palette.red} />
    <Path d="M-5 -51H23" stroke={palette.violet} strokeWidth={6} />
    <Rect x={3} y={-43} width={12} height={12} rx={3} fill={palette.cream} />
    <Path
      d="M-39 -7h0.1M-19 -7h0.1M9 -7h0.1M36 -7h0.1"
      stroke={palette.darkViolet}
      strokeWidth={14}
    />
    <Path d="M-39 -7h0.1M-19 -7h0.1M9 -7h0.1M36 -7h0.1" stroke={palette.cream} strokeWidth={5} />
    <Circle cx={34} cy={-56} r={4} fill={palette.white} />
    <Circle cx={26} cy={-66} r={6} fill={palette.white} />
  </>
);

export const blocksScenery: SceneryDefinition = {
  skyColors: ['#FFB7AE', '#FFF3E4'],
  emblem: <SunBehindCloud />,
  skyItems: [
    { shape: <Cloud opacity={0.55} />, x: 0.04, y: 0.3 },
    { shape: <Cloud opacity={0.55} />, x: 0.97, y: 0.5, scale: 1.2 },
    { shape: drawSkyLetter('A', 12), x: 0.965, y: 0.28, isTabletOnly: true },
    { shape: drawSkyLetter('B', -10), x: 0.04, y: 0.6, isTabletOnly: true },
    { shape: drawSkyLetter('C', 14), x: 0.95, y: 0.78, isTabletOnly: true },
  ],
  groundItems: [
    { shape: <Tree color={palette.lightGreen} />, x: 0.3, y: 24, scale: 0.6 },
    { shape: <Tree />, x: 0.76, y: 28, scale: 0.7 },
    { shape: blockHouse, x: 0.13, y: 48 },
    { shape: blockTrain, x: 0.52, y: 52 },
    { shape: blockTower, x: 0.91, y: 46 },
    { shape: drawBlock('X', palette.orange), x: 0.81, y: 52, scale: 0.85 },
  ],
};
