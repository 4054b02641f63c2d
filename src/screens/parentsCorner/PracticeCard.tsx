import { observer } from 'mobx-react-lite';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultCard } from '../../components/adult/AdultCard';
import { IconButton } from '../../components/adult/IconButton';
import { MediaRow } from '../../components/adult/MediaRow';
import { SamplePaper } from '../../components/adult/SamplePaper';
import { Picture } from '../../components/Picture';
import { accents, colors, spacing } from '../../components/theme';
import { describePracticeReason } from '../../content/strings/levelRunStrings';
import { parentsCornerStrings } from '../../content/strings/parentsCornerStrings';
import { reportStrings } from '../../content/strings/reportStrings';
import { useStores } from '../../stores/useStores';

const strings = parentsCornerStrings.practice;

export const PracticeCard = observer(function PracticeCard(): ReactElement {
  const { catalog, playFlow, progress } = useStores();
  return (
    <AdultCard style={styles.card}>
      {catalog.practiceLevels.length === 0 && (
        <MediaRow
          media={<Picture name="seedling" size={44} />}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
        />
      )}
      {catalog.practiceLevels.map(({ level, progress: latestRun }) => {
        const levelName = reportStrings.formatLevelName(level);
        const sample = progress.readPreviewSample(level.id);
        return (
          <MediaRow
            key={level.id}
            media={
              <View style={styles.sample}>
                <SamplePaper sample={sample} word={level.word} height={64} />
              </View>
            }
            title={levelName}
            message={describePracticeReason(latestRun)}
            accessory={
              <IconButton
                accessibilityLabel={strings.formatPlayLabel(levelName)}
                icon={PlayIcon}
                iconWeight="fill"
                color={colors.adultPrimary}
                backgroundColor={accents.violet.background}
                onPress={() => playFlow.openLevel(level)}
              />
            }
          />
        );
      })}
    </AdultCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  sample: { width: 68 },
});
