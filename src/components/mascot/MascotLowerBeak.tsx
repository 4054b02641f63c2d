import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import { MascotLayer } from './MascotLayer';
import { talking } from './mascotMotion';

interface MascotLowerBeakProps {
  readonly scale: number;
  readonly isOpen: boolean;
  readonly isMoving: boolean;
}

export function MascotLowerBeak({ scale, isOpen, isMoving }: MascotLowerBeakProps): ReactElement {
  return (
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
  );
}
