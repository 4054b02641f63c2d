import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MascotBanner } from '../../components/adult/MascotBanner';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { SectionTitle } from '../../components/adult/SectionTitle';
import { spacing } from '../../components/theme';
import { adultStrings } from '../../content/strings/adultStrings';
import { parentsCornerStrings } from '../../content/strings/parentsCornerStrings';
import { useStores } from '../../stores/useStores';

import { PracticeCard } from './PracticeCard';
import { Shortcuts } from './Shortcuts';

/** Everything above the progress rows. */
export const Overview = observer(function Overview(): ReactElement {
  const { catalog, records } = useStores();
  return (
    <View style={styles.overview}>
      {records.hasFailedWrites && (
        <NoticeBanner
          tone="error"
          {...parentsCornerStrings.failedWrites}
          action={{ label: adultStrings.tryAgain, onPress: records.retryFailedWrites }}
        />
      )}
      <MascotBanner
        title={parentsCornerStrings.formatLevelTotal(catalog.completedLevelCount)}
        message={parentsCornerStrings.formatStarTotal(catalog.totalStarCount)}
      />
      <Shortcuts />
      <SectionTitle title={parentsCornerStrings.practice.title} />
      <PracticeCard />
      <SectionTitle title={parentsCornerStrings.progress} />
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: spacing.sm, paddingBottom: spacing.sm },
});
