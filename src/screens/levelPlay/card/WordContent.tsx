import type { ReactElement } from 'react';

import { GlyphText } from '../../../components/GlyphText';
import { applyLetterCase } from '../../../domain/writing/getWritingTarget';

import type { CardContentProps } from './cardContentProps';
import { CardRowOrColumn } from './CardRowOrColumn';
import { PictureDisc } from './PictureDisc';

/** Fractions of the card's width and height. */
const columnRatios = { discWidth: 0.82, discHeight: 0.6, textWidth: 0.84, textHeight: 0.25 };
const rowRatios = { discWidth: 0.4, discHeight: 0.8, textWidth: 0.43, textHeight: 0.46 };
/** The share of the text's height that a capital takes, so that a descender does not shrink it. */
const CAPITAL_HEIGHT_RATIO = 0.6;

export function WordContent({
  level,
  accent,
  letterCase,
  isBouncing,
  isWide,
  width,
  height,
}: CardContentProps): ReactElement {
  const ratios = isWide ? rowRatios : columnRatios;
  return (
    <CardRowOrColumn isRow={isWide}>
      <PictureDisc
        level={level}
        size={Math.min(width * ratios.discWidth, height * ratios.discHeight)}
        color={accent.background}
        isBouncing={isBouncing}
      />
      <GlyphText
        text={applyLetterCase(level.word, letterCase)}
        maxWidth={width * ratios.textWidth}
        maxHeight={height * ratios.textHeight}
        maxCapitalHeight={height * ratios.textHeight * CAPITAL_HEIGHT_RATIO}
      />
    </CardRowOrColumn>
  );
}
