import { memo, type ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import { colors } from '../theme';

import { MascotLayer } from './MascotLayer';

export const MascotShadow = memo(function MascotShadow({
  scale,
}: {
  readonly scale: number;
}): ReactElement {
  return (
    <MascotLayer bounds={[66, 193, 108, 16]} scale={scale}>
      <Ellipse cx={120} cy={201} rx={52} ry={7} fill={colors.text} fillOpacity={0.13} />
    </MascotLayer>
  );
});
