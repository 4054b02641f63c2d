import { memo, type ReactElement, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Decoration } from '../Decoration';

import { meadowFlowers } from './meadowFlowers';
import type { SceneryDefinition } from './sceneryDefinition';
import { SceneryItems } from './SceneryItems';
import { useScenerySize } from './useScenerySize';

/** In scenery units. */
const HILL_PATH_WIDTH = 390;
const MAX_HEIGHT_ABOVE_HORIZON = 90;
const HAZE_HEIGHT = 124;

const DISTANT_LANDMARK_SCALE = 0.66;

const grassColors = ['#BDEBA6', '#94DC82', '#78CF74'];

/** The start and the width of the strip that holds the landmarks, as fractions of the screen. */
const landmarkAreas = {
  full: { x: 0, width: 1 },
  left: { x: 0.02, width: 0.74 },
  right: { x: 0.24, width: 0.74 },
  none: null,
};

export type LandmarkArea = keyof typeof landmarkAreas;

interface GroundProps {
  readonly scenery: SceneryDefinition;
  readonly horizonY: number;
  /** In front of the content, a haze separates the landmarks from it. Behind, they are smaller. */
  readonly isInFront: boolean;
  readonly landmarkArea: LandmarkArea;
}

/** The hills, which stretch to the screen's width, and the items on them, which do not. */
export const Ground = memo(function Ground({
  scenery,
  horizonY,
  isInFront,
  landmarkArea,
}: GroundProps): ReactElement {
  const hazeId = useId();
  const { width, height, scale } = useScenerySize();
  const landmarkScale = isInFront ? 1 : DISTANT_LANDMARK_SCALE;
  const area = landmarkAreas[landmarkArea];
  const sceneryWidth = width / scale;
  const top = Math.floor(horizonY - MAX_HEIGHT_ABOVE_HORIZON * scale);
  const [, hazeColor] = scenery.skyColors;
  const [farColor, middleColor, nearColor] = scenery.hillColors ?? grassColors;
  return (
    <Decoration style={{ top }}>
      <Svg width={width} height={height - top}>
        <Defs>
          <LinearGradient id={hazeId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.05} stopColor={hazeColor} stopOpacity={0} />
            <Stop offset={0.5} stopColor={hazeColor} />
          </LinearGradient>
        </Defs>
        {isInFront && <Rect width={width} height={HAZE_HEIGHT * scale} fill={`url(#${hazeId})`} />}
        <G transform={`scale(${scale}) translate(0 ${MAX_HEIGHT_ABOVE_HORIZON})`}>
          <G transform={`scale(${sceneryWidth / HILL_PATH_WIDTH} 1)`}>
            <Path
              d="M0 30C70 -14 140 -6 210 30C270 0 340 -14 390 10V150H0Z"
              transform={`scale(1 ${landmarkScale})`}
              fill={farColor}
            />
            <Path d={`M0 62C110 24 250 84 390 44V${height}H0Z`} fill={middleColor} />
            <Path d={`M0 142C130 172 260 104 390 132V${height}H0Z`} fill={nearColor} />
          </G>
          {area && (
            <G transform={`translate(${area.x * sceneryWidth} 0) scale(${landmarkScale})`}>
              <SceneryItems
                items={scenery.groundItems}
                xUnit={(area.width * sceneryWidth) / landmarkScale}
                yUnit={1}
              />
            </G>
          )}
          {area && <SceneryItems items={meadowFlowers} xUnit={sceneryWidth} yUnit={1} />}
        </G>
      </Svg>
    </Decoration>
  );
});
