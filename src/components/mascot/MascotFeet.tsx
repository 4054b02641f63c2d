import { memo, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { MascotLayer } from './MascotLayer';

const FOOT_COLOR = '#F7902F';

export const MascotFeet = memo(function MascotFeet({
  scale,
}: {
  readonly scale: number;
}): ReactElement {
  return (
    <MascotLayer bounds={[84, 184, 72, 18]} scale={scale}>
      <Rect x={86} y={186} width={28} height={15} rx={7.5} fill={FOOT_COLOR} />
      <Rect x={126} y={186} width={28} height={15} rx={7.5} fill={FOOT_COLOR} />
    </MascotLayer>
  );
});
