import { memo, type ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { MascotLayer } from './MascotLayer';

const CRAYON_COLOR = '#7C5CFA';

export const MascotCrayon = memo(function MascotCrayon({
  scale,
}: {
  readonly scale: number;
}): ReactElement {
  return (
    <MascotLayer bounds={[198, 78, 38, 82]} scale={scale}>
      <G transform="translate(216 128) rotate(14)" fill={CRAYON_COLOR}>
        <Rect x={-7} y={-30} width={14} height={58} rx={4} />
        <Path
          d="M-6 -30L0 -47L6 -30Z"
          stroke={CRAYON_COLOR}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Rect x={-7} y={-22} width={14} height={5} fill="#D9CEFF" />
      </G>
    </MascotLayer>
  );
});
