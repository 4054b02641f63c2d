import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getGlyph, RULED_LINES } from '../../../domain/ink/glyphTable';
import { palette } from '../palette';

interface GlyphShapeProps {
  readonly character: string;
  readonly height: number;
}

/** A white capital or digit, centered on the origin. */
export function GlyphShape({ character, height }: GlyphShapeProps): ReactElement {
  const { width, strokePaths } = getGlyph(character);
  return (
    <Path
      d={strokePaths.join('')}
      transform={`scale(${height / RULED_LINES.baseline}) translate(${-width / 2} ${-RULED_LINES.midline})`}
      fill="none"
      stroke={palette.white}
      strokeWidth={21}
    />
  );
}
