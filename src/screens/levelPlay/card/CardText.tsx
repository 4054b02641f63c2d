import type { ComponentProps, ReactElement } from 'react';

import { GlyphText } from '../../../components/GlyphText';
import { layOutGlyphText } from '../../../components/layOutGlyphText';
import { RULED_LINES } from '../../../domain/ink/glyphTable';

interface CardTextProps extends ComponentProps<typeof GlyphText> {
  /** The preferred height of a capital letter, in dp. */
  readonly capHeight: number;
}

/** Gives a descender or a second line more room, up to `maxHeight`, so most words have one size. */
export function CardText({ capHeight, maxHeight, ...textProps }: CardTextProps): ReactElement {
  const { height } = layOutGlyphText(textProps.text, 0, textProps.maxWidth / maxHeight);
  const preferredHeight = (capHeight * height) / RULED_LINES.baseline;
  return <GlyphText {...textProps} maxHeight={Math.min(maxHeight, preferredHeight)} />;
}
