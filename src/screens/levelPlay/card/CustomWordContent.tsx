import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAccentByIndex } from '../../../components/getAccentByIndex';
import { GlyphText } from '../../../components/GlyphText';
import { colors } from '../../../components/theme';
import { ToyBlock } from '../../../components/ToyBlock';
import { WordPlate } from '../../../components/WordPlate';
import { applyLetterCase } from '../../../domain/writing/getWritingTarget';
import { Bounce } from '../Bounce';

import type { CardContentProps } from './cardContentProps';

const MAX_BLOCK_ASPECT_RATIO = 1.5;
/** Fractions of the card's width and height. */
const BLOCK_WIDTH_RATIO = 0.84;
const BLOCK_HEIGHT_RATIO = 0.78;
/** Fractions of the block's height. */
const INITIAL_HEIGHT_RATIO = 0.38;
const PLATE_HEIGHT_RATIO = 0.32;
const PLATE_MARGIN_RATIO = 0.05;
const PLATE_RADIUS_RATIO = 0.11;

/** A custom word has no picture, so it is one large letter tile: the initial above the word. */
export function CustomWordContent({
  level,
  letterCase,
  isBouncing,
  width,
  height,
}: CardContentProps): ReactElement {
  const blockHeight = height * BLOCK_HEIGHT_RATIO;
  const blockWidth = Math.min(width * BLOCK_WIDTH_RATIO, blockHeight * MAX_BLOCK_ASPECT_RATIO);
  return (
    <View style={styles.tilted}>
      <Bounce isPlaying={isBouncing}>
        <ToyBlock accent={getAccentByIndex(level.order)} width={blockWidth} height={blockHeight}>
          <GlyphText
            text={level.word.charAt(0).toUpperCase()}
            maxWidth={blockWidth}
            maxHeight={blockHeight * INITIAL_HEIGHT_RATIO}
            color={colors.onAccent}
            weight="bold"
          />
          <WordPlate
            text={applyLetterCase(level.word, letterCase)}
            width={blockWidth - 2 * blockHeight * PLATE_MARGIN_RATIO}
            height={blockHeight * PLATE_HEIGHT_RATIO}
            borderRadius={blockHeight * PLATE_RADIUS_RATIO}
          />
        </ToyBlock>
      </Bounce>
    </View>
  );
}

const styles = StyleSheet.create({
  tilted: { transform: [{ rotate: '-3deg' }] },
});
