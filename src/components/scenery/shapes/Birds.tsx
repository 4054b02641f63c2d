import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { palette } from '../palette';

export function Birds(): ReactElement {
  return (
    <Path
      d="M-22 4q7 -7 12 1q5 -8 12 -1M6 -9q5 -5 9 1q4 -6 9 -1"
      fill="none"
      stroke={palette.white}
      strokeWidth={2.8}
    />
  );
}
