import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionCard } from '../../components/adult/ActionCard';
import { AdultCard } from '../../components/adult/AdultCard';
import { BuyCard } from '../../components/adult/BuyCard';
import { CollectionProgress } from '../../components/adult/CollectionProgress';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { SectionTitle } from '../../components/adult/SectionTitle';
import { spacing } from '../../components/theme';
import { reportStrings } from '../../content/strings/reportStrings';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

export const ReportHeader = observer(function ReportHeader({
  collection,
}: {
  readonly collection: CollectionStore;
}): ReactElement {
  const { navigation } = useStores();
  const { content, completedLevelCount, starCount, isLocked } = collection;
  const summary = reportStrings.formatProgress(
    completedLevelCount,
    content.levels.length,
    starCount,
  );
  return (
    <View style={styles.header}>
      <AdultCard accessible accessibilityLabel={summary} style={styles.summary}>
        <CollectionProgress
          title={reportStrings.levelsDone}
          collection={content}
          completedLevelCount={completedLevelCount}
          starCount={starCount}
          isLocked={isLocked}
        />
      </AdultCard>
      {isLocked ? (
        <BuyCard onPress={() => navigation.openGatedScreen('Purchase')} />
      ) : (
        <ActionCard
          pictureName="printer"
          label={reportStrings.printSheets}
          detail={reportStrings.printSheetsDetail}
          onPress={() => navigation.openAdultScreen({ name: 'Worksheet', collection })}
        />
      )}
      <SectionTitle title={reportStrings.writingTitle} />
      {completedLevelCount === 0 && (
        <NoticeBanner
          tone="info"
          message={isLocked ? reportStrings.lockedCollection : reportStrings.noWriting}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  summary: { flexDirection: 'row' },
});
