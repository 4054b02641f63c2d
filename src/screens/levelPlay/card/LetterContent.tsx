import type { ReactElement } from 'react';

import type { CardContentProps } from './cardContentProps';
import { PictureDisc } from './PictureDisc';
import { GlyphText } from '../../../components/GlyphText';
import { colors } from '../../../components/theme';
import { applyLetterCase } from '../../../domain/writing/getWritingTarget';

/** Both cases of the letter, then its keyword's picture, then the keyword with the letter marked. */
export function LetterContent({
  level,
  accent,
  letterCase,
  isBouncing,
  width,
  height,
}: CardContentProps): ReactElement {
  const keyword = applyLetterCase(level.keyword ?? '', letterCase);
  const letterIndex = keyword.toUpperCase().indexOf(level.word);
  const discSize = Math.min(width * 0.7, height * 0.41);
  return (
    <>
      <GlyphText
        text={level.word + level.word.toLowerCase()}
        maxWidth={width * 0.8}
        maxHeight={height * 0.3}
        color={accent.fill}
      />
      <PictureDisc
        level={level}
        size={discSize}
        color={accent.background}
        isBouncing={isBouncing}
      />
      <GlyphText
        text={keyword}
        maxWidth={width * 0.8}
        maxHeight={height * 0.11}
        characterColors={[...keyword].map((_, index) =>
          index === letterIndex ? accent.fill : colors.text,
        )}
      />
    </>
  );
}
