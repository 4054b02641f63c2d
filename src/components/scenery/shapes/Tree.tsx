import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../palette';

interface TreeProps {
  readonly color?: string;
  readonly fruitColor?: string;
}

export function Tree({ color = palette.green, fruitColor }: TreeProps): ReactElement {
  return (
    <>
      <Rect x={-4} y={-32} width={8} height={32} rx={3} fill={palette.wood} />
      <Circle cy={-52} r={21} fill={color} />
      <Rect x={-31} y={-51} width={62} height={32} rx={16} fill={color} />
      <Circle cx={-7} cy={-59} r={7} fill={palette.white} fillOpacity={0.2} />
      {fruitColor !== undefined && (
        <Path
          d="M-18 -35h0.1M8 -58h0.1M-3 -44h0.1M19 -38h0.1M4 -28h0.1"
          stroke={fruitColor}
          strokeWidth={6.5}
        />
      )}
    </>
  );
}
