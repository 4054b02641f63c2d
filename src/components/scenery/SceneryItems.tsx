import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { useSafeAreaSize } from '../useSafeAreaSize';

import type { SceneryItem } from './sceneryDefinition';

interface SceneryItemsProps {
  readonly items: readonly SceneryItem[];
  /** The scenery units that an `x` of 1 and a `y` of 1 stand for. */
  readonly xUnit: number;
  readonly yUnit: number;
}

export function SceneryItems({ items, xUnit, yUnit }: SceneryItemsProps): ReactElement[] {
  const { isTablet } = useSafeAreaSize();
  return items
    .filter(({ isTabletOnly }) => isTablet || !isTabletOnly)
    .map(({ shape, x, y, scale = 1 }, index) => (
      <G
        key={index}
        transform={`translate(${x * xUnit} ${y * yUnit}) scale(${scale})`}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {shape}
      </G>
    ));
}
