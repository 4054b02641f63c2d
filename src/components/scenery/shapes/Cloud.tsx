import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { palette } from '../palette';

export function Cloud({ opacity = 0.7 }: { readonly opacity?: number }): ReactElement {
  return (
    <Path
      d="M-34 22A18 18 0 0 1 -30 -13A26 26 0 0 1 18 -16A20 20 0 0 1 36 22Z"
      fill={palette.white}
      fillOpacity={opacity}
    />
  );
}
