import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelPicture } from '../../../components/LevelPicture';
import { BUTTON_EDGE_HEIGHT, colors, radii, shadows, spacing } from '../../../components/theme';
import { Bounce } from '../Bounce';
import type { LevelPlayProps } from '../levelPlayProps';
import { ReplayButton } from '../ReplayButton';
import { usePlayLayout } from '../usePlayLayout';

import { MaskedWord } from './MaskedWord';
import { WordProgress } from './WordProgress';

/** With less width for each character, in dp, the word takes the room of the picture. */
const MIN_CHARACTER_WIDTH = 18;
/** Fractions of the bar's height. */
const PICTURE_SIZE_RATIO = 0.58;
const WORD_HEIGHT_RATIO = 0.68;

export const WordBar = observer(function WordBar({ levelPlay }: LevelPlayProps): ReactElement {
  const { level, write } = levelPlay;
  const { buttonSize, gap, wordBarWidth: width, wordBarHeight: height } = usePlayLayout('write');
  const isFromMemory = write.guideStyle === 'hidden';

  const pictureSize = height * PICTURE_SIZE_RATIO;
  const fullWidth = width - buttonSize - 2 * spacing.sm - 2 * gap;
  const widthBesidePicture = fullWidth - pictureSize - spacing.md;
  // The picture of a custom word is its first letter, which would read as part of the word.
  const hasPicture =
    level.kind !== 'custom' && widthBesidePicture / write.target.text.length >= MIN_CHARACTER_WIDTH;
  const Word = isFromMemory ? MaskedWord : WordProgress;
  return (
    <View style={[styles.bar, { width, height }]}>
      <View style={styles.replayButton}>
        <ReplayButton size={buttonSize} onPress={levelPlay.replayWord} />
      </View>
      <View style={styles.word}>
        {hasPicture && (
          <Bounce isPlaying={levelPlay.isSpeakingWord}>
            <LevelPicture level={level} size={pictureSize} />
          </Bounce>
        )}
        <Word
          canvas={write.canvas}
          maxWidth={hasPicture ? widthBesidePicture : fullWidth}
          maxHeight={height * WORD_HEIGHT_RATIO}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.badge,
  },
  replayButton: { marginBottom: BUTTON_EDGE_HEIGHT },
  word: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
