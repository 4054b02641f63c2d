import { type ReactElement, useId } from 'react';
import Svg, { Ellipse, G, Rect } from 'react-native-svg';

import { Decoration } from '../Decoration';
import { palette } from '../scenery/palette';
import { sceneries } from '../scenery/sceneries';
import { Cloud } from '../scenery/shapes/Cloud';
import { VerticalGradient } from '../VerticalGradient';

/** `x` and `y` are fractions of the width and height. */
const cloudPlacements = [
  { x: 0.2, y: 0.24, scale: 1 },
  { x: 0.76, y: 0.16, scale: 0.7 },
  { x: 0.9, y: 0.46, scale: 0.5 },
] as const;

/** The height in dp at which a cloud has its `scale`. */
const REFERENCE_HEIGHT = 300;

interface SceneBackgroundProps {
  readonly width: number;
  readonly height: number;
  readonly hasClouds: boolean;
}

export function SceneBackground({ width, height, hasClouds }: SceneBackgroundProps): ReactElement {
  const gradientId = useId();
  const [topColor, bottomColor] = sceneries.day.skyColors;
  return (
    <Decoration>
      <Svg width={width} height={height}>
        <VerticalGradient id={gradientId} topColor={topColor} bottomColor={bottomColor} />
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        <Ellipse
          cx={width / 2}
          cy={height * 1.18}
          rx={width * 0.64}
          ry={height * 0.4}
          fill={palette.lightGreen}
        />
        {hasClouds &&
          cloudPlacements.map(({ x, y, scale }) => (
            <G
              key={x}
              transform={`translate(${x * width} ${y * height}) scale(${(scale * height) / REFERENCE_HEIGHT})`}
            >
              <Cloud />
            </G>
          ))}
      </Svg>
    </Decoration>
  );
}
