import type { ReactElement } from 'react';
import type { PathProps } from 'react-native-svg';

import { getGlyph } from '../domain/ink/glyphTable';

import { StrokePath } from './StrokePath';

interface GlyphPathProps extends PathProps {
  readonly character: string;
}

export function GlyphPath({ character, ...pathProps }: GlyphPathProps): ReactElement {
  return <StrokePath d={getGlyph(character).strokePaths.join('')} {...pathProps} />;
}
