import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAccentByIndex } from '../../components/getAccentByIndex';
import { GlyphText } from '../../components/GlyphText';
import { LevelPicture } from '../../components/LevelPicture';
import type { Level } from '../../domain/levels/level';

interface LevelPreviewProps {
  readonly level: Level;
  /** The size of the enclosing bubble. */
  readonly width: number;
  readonly height: number;
}

/** The content of a level's bubble: its picture, with the text where the picture alone says too little. */
export function LevelPreview({ level, width, height }: LevelPreviewProps): ReactElement {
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
        <View style={[styles.row, { width, paddingHorizontal: height * 0.13 }]}>
          <LevelPicture level={level} size={height * 0.5} />
          <View style={styles.word}>
            <GlyphText
              text={level.word}
              maxWidth={width * 0.9 - height * 0.68}
              maxHeight={height * 0.5}
              maxCapitalHeight={height * 0.27}
            />
          </View>
        </View>
      );
    case 'color':
    case 'word':
      return <LevelPicture level={level} size={height * 0.68} />;
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  word: { flex: 1, alignItems: 'center' },
});
