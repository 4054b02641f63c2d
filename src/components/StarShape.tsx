import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

const earnedPalette = { face: '#FFD233', edge: '#F29A12' };
const emptyPalette = { face: '#E7E3F6', edge: '#CFC9E6' };

/** The side of the square that one star fills, in SVG units. */
export const STAR_SIDE = 100;

interface StarShapeProps {
  readonly isEarned: boolean;
  readonly offsetX?: number;
}

/** The SVG elements of one star, so that a row of stars needs only one Svg. */
export function StarShape({ isEarned, offsetX = 0 }: StarShapeProps): ReactElement {
  const { face, edge } = isEarned ? earnedPalette : emptyPalette;
  return (
    <G transform={`translate(${offsetX} 0)`} strokeLinejoin="round" strokeLinecap="round">
      <Path
        d="M50 14L62 38L88 42L69 61L73 87L50 75L27 87L31 61L12 42L38 38Z"
        fill={edge}
        stroke={edge}
        strokeWidth={17}
      />
      <Path
        d="M50 10L62 34L88 38L69 57L73 82L50 70L27 82L31 57L12 38L38 34Z"
        fill={face}
        stroke={face}
        strokeWidth={16}
      />
      {isEarned && <Path d="M49 17L41 35L24 39" fill="none" stroke="#FFF3B0" strokeWidth={5} />}
    </G>
  );
}
