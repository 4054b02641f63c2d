import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { palette } from '../palette';

export function Sun(): ReactElement {
  return (
    <>
      <Circle r={40} fill={palette.cream} fillOpacity={0.25} />
      <Circle r={32} fill={palette.cream} fillOpacity={0.45} />
      <Circle r={25} fill="#FFE680" />
      <Path
        d="M-13 -3q4 -5 8 0M5 -3q4 -5 8 0M-6 7q6 6 12 0"
        fill="none"
        stroke={palette.gold}
        strokeWidth={2.4}
      />
    </>
  );
}
