import { observer } from 'mobx-react-lite';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultText } from '../../components/adult/AdultText';
import { PressableCard } from '../../components/adult/PressableCard';
import { SamplePaper } from '../../components/adult/SamplePaper';
import { StarRow } from '../../components/StarRow';
import { colors, spacing } from '../../components/theme';
import { reportStrings } from '../../content/strings/reportStrings';
import type { Level } from '../../domain/levels/level';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

interface SampleCellProps {
  readonly level: Level;
  readonly collection: CollectionStore;
}

/** A level's most recent writing and its stars. It opens the level's report. */
export const SampleCell = observer(function SampleCell({
  level,
  collection,
}: SampleCellProps): ReactElement {
  const { navigation, progress } = useStores();
  const isLocked = !collection.isPlayable(level);
  const starCount = progress.getStarCount(level.id);
  const sample = progress.readPreviewSample(level.id);
  return (
    <PressableCard
      accessibilityLabel={`${reportStrings.formatLevelName(level)}, ${describeStatus(starCount, isLocked)}`}
      onPress={() => navigation.openAdultScreen({ name: 'LevelReport', level })}
      style={styles.cell}
    >
      <SamplePaper sample={sample} word={level.word} height={80} />
      <View style={styles.caption}>
        <AdultText variant="label" numberOfLines={1} style={styles.word}>
          {level.word}
        </AdultText>
        {isLocked ? (
          <LockKeyIcon size={16} weight="fill" color={colors.secondaryText} />
        ) : (
          <StarRow starCount={starCount} starSize={15} />
        )}
      </View>
    </PressableCard>
  );
});

function describeStatus(starCount: number, isLocked: boolean): string {
  if (isLocked) return reportStrings.locked;
  return starCount === 0 ? reportStrings.notPlayed : reportStrings.formatStarCount(starCount);
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: 6 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    padding: 6,
  },
  word: { flexShrink: 1, fontSize: 14 },
});
