import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from './theme';

const BLOT_PATH =
  'M47 9C56 7 57 21 64 22C70 23 76 13 83 19C90 26 78 34 80 41C82 47 95 46 95 56C95 65 82 62 78 68' +
  'C75 74 82 83 74 88C66 92 62 80 55 80C48 80 46 94 36 91C27 88 33 77 28 72C23 68 11 74 7 65' +
  'C4 56 18 54 19 47C20 41 9 36 14 28C19 20 28 29 35 26C41 23 39 11 47 9Z';
const DROPLETS_PATH =
  'M20 12a4 4 0 1 0 8 0a4 4 0 1 0 -8 0ZM86 77a4 4 0 1 0 8 0a4 4 0 1 0 -8 0ZM14 84a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z';

interface PaintBlotProps {
  readonly color: string;
  readonly size: number;
}

export function PaintBlot({ color, size }: PaintBlotProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={BLOT_PATH} transform="translate(0 3)" fill={colors.text} fillOpacity={0.14} />
      {/* The outline keeps a white blot visible on a white card. */}
      <Path
        d={BLOT_PATH + DROPLETS_PATH}
        fill={color}
        stroke={colors.text}
        strokeOpacity={0.3}
        strokeWidth={1.6}
      />
      <Path
        d="M30 49Q31 38 42 35M31 57v0.5"
        fill="none"
        stroke={colors.surface}
        strokeOpacity={0.55}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
