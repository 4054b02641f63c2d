import { memo, type ReactElement, useId } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { Decoration } from '../Decoration';
import { VerticalGradient } from '../VerticalGradient';

import type { SceneryDefinition } from './sceneryDefinition';
import { SceneryItems } from './SceneryItems';
import { useScenerySize } from './useScenerySize';

/** The sky continues this far below the horizon, to fill the valleys. In scenery units. */
const VALLEY_DEPTH = 40;

interface SkyProps {
  readonly scenery: SceneryDefinition;
  readonly horizonY: number;
  readonly hasItems: boolean;
}

export const Sky = memo(function Sky({ scenery, horizonY, hasItems }: SkyProps): ReactElement {
  const gradientId = useId();
  const { width, scale } = useScenerySize();
  const height = horizonY + VALLEY_DEPTH * scale;
  const [topColor, bottomColor] = scenery.skyColors;
  return (
    <Decoration>
      <Svg width={width} height={height}>
        <VerticalGradient id={gradientId} topColor={topColor} bottomColor={bottomColor} />
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        {hasItems && (
          <G transform={`scale(${scale})`}>
            <SceneryItems items={scenery.skyItems} xUnit={width / scale} yUnit={horizonY / scale} />
          </G>
        )}
      </Svg>
    </Decoration>
  );
});
