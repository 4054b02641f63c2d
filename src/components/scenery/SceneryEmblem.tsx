import { memo, type ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { sceneries, type SceneryName } from './sceneries';

interface SceneryEmblemProps {
  readonly scenery: SceneryName;
  readonly size: number;
}

export const SceneryEmblem = memo(function SceneryEmblem({
  scenery,
  size,
}: SceneryEmblemProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-40 -40 80 80">
      <G strokeLinecap="round" strokeLinejoin="round">
        {sceneries[scenery].emblem}
      </G>
    </Svg>
  );
});
