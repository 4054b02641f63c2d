import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CardContentProps } from './cardContentProps';
import { CardRowOrColumn } from './CardRowOrColumn';
import { PictureDisc } from './PictureDisc';
import { GlyphText } from '../../../components/GlyphText';
import { colors } from '../../../components/theme';
import { applyLetterCase } from '../../../domain/writing/getWritingTarget';

/** Fractions of the card's width and height. */
const columnRatios = { width: 0.8, letterHeight: 0.29, discHeight: 0.39, keywordHeight: 0.11 };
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
      <GlyphText
        text={level.word + level.word.toLowerCase()}
        maxWidth={maxWidth}
        maxHeight={height * ratios.letterHeight}
        color={accent.fill}
      />
      <View style={{ alignItems: 'center', gap: height * 0.035 }}>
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
          characterColors={[...keyword].map((_, index) =>
            index === letterIndex ? accent.fill : colors.text,
          )}
        />
      </View>
    </CardRowOrColumn>
  );
}
