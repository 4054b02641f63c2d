import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAccentByIndex } from '../../components/getAccentByIndex';
import { GlyphText } from '../../components/GlyphText';
import { LevelPicture } from '../../components/LevelPicture';
import { radii } from '../../components/theme';
import { WordPlate } from '../../components/WordPlate';
import type { Level } from '../../domain/levels/level';

/** The colored face that shows around a custom word, in dp. */
const WORD_FRAME_WIDTH = 10;

interface LevelPreviewProps {
  readonly level: Level;
  /** The size of the enclosing bubble. */
  readonly width: number;
  readonly height: number;
}

/** The content of a level's bubble: its picture, with the text where the picture alone says too little. */
export const LevelPreview = memo(function LevelPreview({
  level,
  width,
  height,
}: LevelPreviewProps): ReactElement {
  switch (level.kind) {
    case 'letter':
    case 'number':
      return (
        <View style={styles.row}>
          <GlyphText
            text={level.word}
            maxWidth={width * 0.44}
            maxHeight={height * 0.46}
            color={getAccentByIndex(level.order).fill}
            weight="bold"
          />
          <LevelPicture level={level} size={height * 0.39} />
        </View>
      );
    case 'custom':
      return (
        <WordPlate
          text={level.word}
          width={width - 2 * WORD_FRAME_WIDTH}
          height={height - 2 * WORD_FRAME_WIDTH}
          borderRadius={radii.childCard - WORD_FRAME_WIDTH}
        />
      );
    case 'color':
    case 'word':
      return <LevelPicture level={level} size={height * 0.68} />;
  }
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
