import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';
import type { SceneryDefinition } from '../sceneryDefinition';
import { Bush } from '../shapes/Bush';
import { Cloud } from '../shapes/Cloud';
import { GlyphShape } from '../shapes/GlyphShape';
import { Tree } from '../shapes/Tree';

function drawHotAirBalloon(color: string): ReactElement {
  return (
    <>
      <Path d="M-9 -24L-6 -10M9 -24L6 -10" stroke={palette.wood} strokeWidth={1.4} />
      <Path d="M-10 -23C-48 -56 -32 -92 0 -92C32 -92 48 -56 10 -23Z" fill={color} />
      <Path d="M-6 -23C-30 -56 -20 -92 0 -92C20 -92 30 -56 6 -23Z" fill={palette.cream} />
      <Path d="M-2 -23C-11 -56 -8 -92 0 -92C8 -92 11 -56 2 -23Z" fill={color} />
      <Path d="M-10 -23H10" stroke={palette.gold} strokeWidth={4} />
      <Rect x={-9} y={-12} width={18} height={12} rx={3.5} fill={palette.lightWood} />
    </>
  );
}

/** A balloon centered on `(x, y)`, with a string to the origin. */
function drawPartyBalloon(digit: string, color: string, x: number, y: number): ReactElement {
  return (
    <>
      <Path
        d={`M0 0Q${x} ${y / 3} ${x} ${y}`}
        fill="none"
        stroke={palette.white}
        strokeWidth={1.5}
      />
      <G transform={`translate(${x} ${y})`}>
        <Path d="M-1 18C-22 8 -19 -18 0 -18C19 -18 22 8 1 18L3.5 22H-3.5Z" fill={color} />
        <GlyphShape character={digit} height={15} />
      </G>
    </>
  );
}

const threeBalloons = (
  <>
    {drawPartyBalloon('2', palette.gold, 0, -74)}
    {drawPartyBalloon('1', palette.red, -25, -54)}
    {drawPartyBalloon('3', palette.violet, 25, -52)}
    <Bush />
  </>
);

const twoBalloons = (
  <>
    {drawPartyBalloon('4', palette.teal, -15, -56)}
    {drawPartyBalloon('5', palette.pink, 14, -70)}
    <Bush />
  </>
);

export const balloonsScenery: SceneryDefinition = {
  skyColors: ['#8FD8FF', '#EFFBFF'],
  emblem: <G transform="translate(0 28) scale(0.6)">{drawHotAirBalloon(palette.pink)}</G>,
  skyItems: [
    { shape: <Cloud />, x: 0.05, y: 0.26 },
    { shape: <Cloud />, x: 0.96, y: 0.62, scale: 1.1 },
    {
      shape: drawHotAirBalloon(palette.orange),
      x: 0.968,
      y: 0.38,
      scale: 0.45,
      isTabletOnly: true,
    },
  ],
  groundItems: [
    { shape: <Tree color={palette.lightGreen} />, x: 0.33, y: 26, scale: 0.55 },
    { shape: <Tree />, x: 0.7, y: 32, scale: 0.6 },
    { shape: threeBalloons, x: 0.14, y: 48 },
    { shape: drawHotAirBalloon(palette.red), x: 0.52, y: 50, scale: 1.05 },
    { shape: twoBalloons, x: 0.88, y: 48 },
  ],
};
