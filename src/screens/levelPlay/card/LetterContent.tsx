import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlyphText } from '../../../components/GlyphText';
import { colors } from '../../../components/theme';
import { applyLetterCase } from '../../../domain/writing/getWritingTarget';

import type { CardContentProps } from './cardContentProps';
import { CardRowOrColumn } from './CardRowOrColumn';
import { PictureDisc } from './PictureDisc';

/** Fractions of the card's width and height. */
const columnRatios = { width: 0.8, letterHeight: 0.32, discHeight: 0.37, keywordHeight: 0.13 };
const rowRatios = { width: 0.4, letterHeight: 0.64, discHeight: 0.62, keywordHeight: 0.2 };
/** The share of a text's height that a capital takes. A descender uses the rest. */
const CAPITAL_HEIGHT_RATIO = 0.7;

/** Both cases of the letter, then its keyword's picture, then the keyword with the letter marked. */
export function LetterContent({
  level,
  accent,
  letterCase,
  isBouncing,
  isWide,
  width,
  height,
}: CardContentProps): ReactElement {
  const keyword = applyLetterCase(level.keyword ?? '', letterCase);
  const letterIndex = keyword.toUpperCase().indexOf(level.word);
  const ratios = isWide ? rowRatios : columnRatios;
  const maxWidth = width * ratios.width;
  return (
    <CardRowOrColumn isRow={isWide}>
      <GlyphText
        text={level.word + level.word.toLowerCase()}
        maxWidth={maxWidth}
        maxHeight={height * ratios.letterHeight}
        maxCapitalHeight={height * ratios.letterHeight * CAPITAL_HEIGHT_RATIO}
        color={accent.fill}
      />
      <View style={{ alignItems: 'center', gap: height * 0.025 }}>
        <PictureDisc
          level={level}
          size={Math.min(maxWidth, height * ratios.discHeight)}
          color={accent.background}
          isBouncing={isBouncing}
        />
        <GlyphText
          text={keyword}
          maxWidth={maxWidth}
          maxHeight={height * ratios.keywordHeight}
          maxCapitalHeight={height * ratios.keywordHeight * CAPITAL_HEIGHT_RATIO}
          characterColors={[...keyword].map((_, index) =>
            index === letterIndex ? accent.fill : colors.text,
          )}
        />
      </View>
    </CardRowOrColumn>
  );
}
