import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChildCard } from '../../../components/ChildCard';
import { Entrance } from '../../../components/Entrance';
import { getCollectionTheme } from '../../../components/getCollectionTheme';
import { useStores } from '../../../stores/useStores';
import type { LevelPlayProps } from '../levelPlayProps';
import { SpeakPraise } from '../speak/SpeakPraise';
import { usePlayLayout } from '../usePlayLayout';

import { CustomWordContent } from './CustomWordContent';
import { LetterContent } from './LetterContent';
import { NumberContent } from './NumberContent';
import { WordContent } from './WordContent';

const MIN_WIDE_ASPECT_RATIO = 1.3;

const contentByKind = {
  letter: LetterContent,
  number: NumberContent,
  color: WordContent,
  word: WordContent,
  custom: CustomWordContent,
};

/** The picture and the printed word of Listen and Speak. */
export const LevelCard = observer(function LevelCard({ levelPlay }: LevelPlayProps): ReactElement {
  const { settings } = useStores();
  const { level, stage, speak, isSpeakingWord } = levelPlay;
  const { contentSize } = usePlayLayout(stage);
  const isPraising = speak.outcome === 'matched';
  const Content = contentByKind[level.kind];
  return (
    <Entrance style={contentSize}>
      <ChildCard accessible role="img" aria-label={level.word} style={styles.card}>
        <Content
          {...contentSize}
          isWide={contentSize.width / contentSize.height >= MIN_WIDE_ASPECT_RATIO}
          level={level}
          accent={getCollectionTheme(level.categoryId).accent}
          letterCase={settings.values.letterCase}
          isBouncing={isSpeakingWord || isPraising}
        />
      </ChildCard>
      {isPraising && <SpeakPraise cardSize={contentSize} />}
    </Entrance>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
});
