import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '../../../components/theme';
import { applyLetterCase } from '../../../domain/writing/getWritingTarget';

import type { CardContentProps } from './cardContentProps';
import { CardRowOrColumn } from './CardRowOrColumn';
import { CardText } from './CardText';
import { PictureDisc } from './PictureDisc';

/** Fractions of the card's width and height. */
const columnRatios = { width: 0.8, letterHeight: 0.29, discHeight: 0.38, keywordHeight: 0.1 };
const rowRatios = { width: 0.42, letterHeight: 0.56, discHeight: 0.6, keywordHeight: 0.16 };

/** Both cases of the letter, then its keyword's picture, then the keyword with the letter marked. */
export function LetterContent({
  level,
  accent,
  letterCase,
  isBouncing,
  isLandscape,
  width,
  height,
}: CardContentProps): ReactElement {
  const keyword = applyLetterCase(level.keyword ?? '', letterCase);
  const letterIndex = keyword.toUpperCase().indexOf(level.word);
  const ratios = isLandscape ? rowRatios : columnRatios;
  const maxWidth = width * ratios.width;
  return (
    <CardRowOrColumn isRow={isLandscape}>
      <CardText
        text={level.word + level.word.toLowerCase()}
        maxWidth={maxWidth}
        capHeight={height * ratios.letterHeight}
        maxHeight={height * ratios.letterHeight * 1.22}
        color={accent.fill}
      />
      <View style={{ alignItems: 'center', gap: height * 0.025 }}>
        <PictureDisc
          level={level}
          size={Math.min(maxWidth, height * ratios.discHeight)}
          color={accent.background}
          isBouncing={isBouncing}
        />
        <CardText
          text={keyword}
          maxWidth={maxWidth}
          capHeight={height * ratios.keywordHeight}
          maxHeight={height * ratios.keywordHeight * 1.4}
          characterColors={[...keyword].map((_, index) =>
            index === letterIndex ? accent.fill : colors.text,
          )}
        />
      </View>
    </CardRowOrColumn>
  );
}
