import { memo, type ReactElement, useId } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { VerticalGradient } from '../VerticalGradient';

import { MascotLayer } from './MascotLayer';

export const MascotUpperBeak = memo(function MascotUpperBeak({
  scale,
}: {
  readonly scale: number;
}): ReactElement {
  const gradientId = useId();
  return (
    <MascotLayer bounds={[102, 102, 36, 34]} scale={scale}>
      <VerticalGradient id={gradientId} topColor="#FFB63D" bottomColor="#F7792B" />
      <Path
        d="M120 103C132 103 138 111 135 118C132 125 125 130 120 134C115 130 108 125 105 118C102 111 108 103 120 103Z"
        fill={`url(#${gradientId})`}
      />
      <Ellipse cx={115} cy={110} rx={4.5} ry={2.6} fill="#FFFFFF" fillOpacity={0.55} />
    </MascotLayer>
  );
});
