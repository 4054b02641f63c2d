import { type ReactElement, useId } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { VerticalGradient } from '../VerticalGradient';

import { MascotLayer } from './MascotLayer';
import { talking } from './mascotMotion';

interface MascotBeakProps {
  readonly scale: number;
  readonly isOpen: boolean;
  readonly isMoving: boolean;
}

export function MascotBeak({ scale, isOpen, isMoving }: MascotBeakProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <MascotLayer
        bounds={[104, 114, 32, 34]}
        scale={scale}
        transformOrigin="50% 20%"
        loop={{ ...talking, isPlaying: isMoving }}
      >
        {isOpen ? (
          <>
            <Ellipse cx={120} cy={131} rx={14} ry={16} fill="#E8681F" />
            <Ellipse cx={120} cy={130} rx={10} ry={12} fill="#7A2336" />
            <Ellipse cx={120} cy={138} rx={6} ry={4} fill="#FF7C93" />
          </>
        ) : (
          <Ellipse cx={120} cy={126} rx={11} ry={10} fill="#E8681F" />
        )}
      </MascotLayer>
      <MascotLayer bounds={[102, 102, 36, 34]} scale={scale}>
        <VerticalGradient id={gradientId} topColor="#FFB63D" bottomColor="#F7792B" />
        <Path
          d="M120 103C132 103 138 111 135 118C132 125 125 130 120 134C115 130 108 125 105 118C102 111 108 103 120 103Z"
          fill={`url(#${gradientId})`}
        />
        <Ellipse cx={115} cy={110} rx={4.5} ry={2.6} fill="#FFFFFF" fillOpacity={0.55} />
      </MascotLayer>
    </>
  );
}
