import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { MAX_STAR_COUNT } from '../domain/progress/progress';

import { STAR_SIDE, StarShape } from './StarShape';

interface StarRowProps {
  readonly starCount: number;
  readonly starSize: number;
}

/** Three stars, of which the first `starCount` are gold. The view around it has the label. */
export function StarRow({ starCount, starSize }: StarRowProps): ReactElement {
  return (
    <Svg
      width={starSize * MAX_STAR_COUNT}
      height={starSize}
      viewBox={`0 0 ${STAR_SIDE * MAX_STAR_COUNT} ${STAR_SIDE}`}
    >
      {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
        <StarShape key={index} isEarned={index < starCount} offsetX={index * STAR_SIDE} />
      ))}
    </Svg>
  );
}
