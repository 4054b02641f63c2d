import { memo, type ReactElement, useId } from 'react';
import { Path } from 'react-native-svg';

import { VerticalGradient } from '../VerticalGradient';

import { MascotLayer } from './MascotLayer';
import { waving } from './mascotMotion';

interface MascotWingProps {
  readonly scale: number;
  readonly angle: number;
  readonly isWaving: boolean;
}

/** The left wing, which rotates about the shoulder. The right wing is its mirror image. */
export const MascotWing = memo(function MascotWing({
  scale,
  angle,
  isWaving,
}: MascotWingProps): ReactElement {
  const gradientId = useId();
  return (
    <MascotLayer
      bounds={[37, 109, 50, 75]}
      scale={scale}
      transform={[{ rotate: `${angle}deg` }]}
      transformOrigin="50% 20%"
      loop={{ ...waving, isPlaying: isWaving }}
    >
      <VerticalGradient id={gradientId} topColor="#17AFA0" bottomColor="#2F7FE8" />
      <Path
        transform="translate(62 124)"
        d="M4 -8C-16 -8 -25 16 -20 40C-18 50 -11 50 -9 43C-7 55 2 55 3 44C7 50 13 47 13 38C16 16 18 -8 4 -8Z"
        fill={`url(#${gradientId})`}
      />
    </MascotLayer>
  );
});
