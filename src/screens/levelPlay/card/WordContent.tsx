import type { ReactElement } from 'react';

import { applyLetterCase } from '../../../domain/writing/getWritingTarget';

import type { CardContentProps } from './cardContentProps';
import { CardRowOrColumn } from './CardRowOrColumn';
import { CardText } from './CardText';
import { PictureDisc } from './PictureDisc';

export function WordContent({
  level,
  accent,
  letterCase,
  isBouncing,
  width,
  height,
}: CardContentProps): ReactElement {
  return (
    <CardRowOrColumn isRow={false}>
      <PictureDisc
        level={level}
        size={Math.min(width * 0.82, height * 0.6)}
        color={accent.background}
        isBouncing={isBouncing}
      />
      <CardText
        text={applyLetterCase(level.word, letterCase)}
        capHeight={height * 0.17}
        maxWidth={width * 0.84}
        maxHeight={height * 0.25}
      />
    </CardRowOrColumn>
  );
}
