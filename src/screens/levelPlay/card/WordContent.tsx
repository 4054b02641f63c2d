import type { ReactElement } from 'react';

import type { CardContentProps } from './cardContentProps';
import { CardRowOrColumn } from './CardRowOrColumn';
import { PictureDisc } from './PictureDisc';
import { GlyphText } from '../../../components/GlyphText';
import { layOutGlyphText } from '../../../components/layOutGlyphText';
import { RULED_LINES } from '../../../domain/ink/glyphTable';
import { applyLetterCase } from '../../../domain/writing/getWritingTarget';

export function WordContent({
  level,
  accent,
  letterCase,
  isBouncing,
  width,
  height,
}: CardContentProps): ReactElement {
  const discSize = Math.min(width * 0.82, height * 0.6);
  const text = applyLetterCase(level.word, letterCase);
  const textWidth = width * 0.86;
  const maxTextHeight = height * 0.26;
  // A descender or a second line gets more room, so that most words are printed at one size.
  const lineHeightRatio =
    layOutGlyphText(text, 0, textWidth / maxTextHeight).height / RULED_LINES.baseline;
  return (
    <CardRowOrColumn isRow={false}>
      <PictureDisc
        level={level}
        size={discSize}
        color={accent.background}
        isBouncing={isBouncing}
      />
      <GlyphText
        text={text}
        maxWidth={textWidth}
        maxHeight={Math.min(maxTextHeight, height * 0.18 * lineHeightRatio)}
      />
    </CardRowOrColumn>
  );
}
