import type { ReactElement } from 'react';

import type { CardContentProps } from './cardContentProps';
import { CardRowOrColumn } from './CardRowOrColumn';
import { PictureDisc } from './PictureDisc';
import { GlyphText } from '../../../components/GlyphText';
import { applyLetterCase } from '../../../domain/writing/getWritingTarget';

export function WordContent({
  level,
  accent,
  letterCase,
  isBouncing,
  width,
  height,
}: CardContentProps): ReactElement {
  const discSize = Math.min(width * 0.82, height * 0.62);
  return (
    <CardRowOrColumn isRow={false}>
      <PictureDisc
        level={level}
        size={discSize}
        color={accent.background}
        isBouncing={isBouncing}
      />
      <GlyphText
        text={applyLetterCase(level.word, letterCase)}
        maxWidth={width * 0.86}
        maxHeight={height * (level.word.includes(' ') ? 0.27 : 0.2)}
      />
    </CardRowOrColumn>
  );
}
