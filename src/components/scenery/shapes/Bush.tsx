import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { palette } from '../palette';

export function Bush(): ReactElement {
  return (
    <>
      <Path
        d="M-17 0A9 9 0 0 1 -12 -16A12.5 12.5 0 0 1 12 -16A9 9 0 0 1 17 0Z"
        fill={palette.darkGreen}
      />
      <Path d="M-11 -7h0.1M0 -16h0.1M10 -8h0.1" stroke={palette.lightPink} strokeWidth={4.5} />
    </>
  );
}
