import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Cloud } from './Cloud';
import { Sun } from './Sun';

/** In the header, a sun alone would look like a round button. */
export function SunBehindCloud(): ReactElement {
  return (
    <>
      <G transform="translate(8 -8) scale(0.72)">
        <Sun />
      </G>
      <G transform="translate(-9 18) scale(0.5)">
        <Cloud opacity={0.9} />
      </G>
    </>
  );
}
