import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '../../components/theme';
import { getGlyph } from '../../domain/ink/glyphTable';

const { width, strokePaths } = getGlyph('A');

/** The first stroke of an A on ruled lines, with or without the guide under it. */
export function GuidePreview({ hasGuide }: { readonly hasGuide: boolean }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-80 -30 160 160">
      <Path d="M-80 0h160M-80 100h160" stroke={colors.border} strokeWidth={3} />
      <G
        transform={`translate(${-width / 2} 0)`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {hasGuide && <Path d={strokePaths.join('')} stroke={colors.surfaceEdge} strokeWidth={18} />}
        <Path d={strokePaths[0]} stroke={colors.ink} strokeWidth={12} />
      </G>
    </Svg>
  );
}
