import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { accents, colors } from '../../components/theme';

const buttonCenters = {
  left: { doneX: 17, clearX: 35 },
  right: { doneX: 47, clearX: 29 },
} as const;

interface HandednessPreviewProps {
  readonly isLeftHanded: boolean;
}

/** A small canvas above its Clear and Done buttons. */
export function HandednessPreview({ isLeftHanded }: HandednessPreviewProps): ReactElement {
  const { doneX, clearX } = isLeftHanded ? buttonCenters.left : buttonCenters.right;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 64 64">
      <G fill={colors.surface} stroke={colors.surfaceEdge} strokeWidth={1.5}>
        <Rect x={9} y={7} width={46} height={28} rx={8} />
        <Circle cx={clearX} cy={48} r={6.5} />
      </G>
      <Circle cx={doneX} cy={48} r={9} fill={accents.green.fill} />
      <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M25 29L32 13L39 29M28 24h8" stroke={colors.ink} />
        <Path d={`M${doneX - 4} 48l3 3l5 -6`} stroke={colors.onAccent} />
      </G>
    </Svg>
  );
}
