import type { ReactElement } from 'react';

import { getGlyph, RULED_LINES } from '../../../domain/ink/glyphTable';
import { GlyphPath } from '../../GlyphPath';
import { palette } from '../palette';

interface GlyphShapeProps {
  readonly character: string;
  readonly height: number;
}

/** A white capital or digit, centered on the origin. */
export function GlyphShape({ character, height }: GlyphShapeProps): ReactElement {
  const { width } = getGlyph(character);
  return (
    <GlyphPath
      character={character}
      transform={`scale(${height / RULED_LINES.baseline}) translate(${-width / 2} ${-RULED_LINES.midline})`}
      stroke={palette.white}
      strokeWidth={21}
    />
  );
}
