import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { palette } from '../palette';

export function Fence(): ReactElement {
  return (
    <>
      <Path d="M-32 -15H32M-32 -7H32" stroke={palette.cream} strokeWidth={3} />
      <Path
        d="M-26 -2v-18M-13 -2v-18M0 -2v-18M13 -2v-18M26 -2v-18"
        stroke={palette.white}
        strokeWidth={5}
      />
    </>
  );
}
