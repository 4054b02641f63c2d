import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { palette } from '../palette';

export function Flower({ color = palette.white }: { readonly color?: string }): ReactElement {
  return (
    <>
      <Path
        d="M0 -5.2h0.1M5 -1.6h0.1M3 4.2h0.1M-3 4.2h0.1M-5 -1.6h0.1"
        stroke={color}
        strokeWidth={7}
      />
      <Circle r={3} fill="#FFC23C" />
    </>
  );
}
