import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { STAR_SIDE, StarShape } from './StarShape';

interface StarProps {
  readonly size: number;
  readonly isEarned?: boolean;
}

export const Star = memo(function Star({ size, isEarned = true }: StarProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${STAR_SIDE} ${STAR_SIDE}`}>
      <StarShape isEarned={isEarned} />
    </Svg>
  );
});
