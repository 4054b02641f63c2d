import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { AdultScreen } from '../../components/adult/AdultScreen';
import { columnStyle } from '../../components/adult/columnStyle';
import { spacing } from '../../components/theme';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

import { CELL_GAP, getSampleGridLayout } from './getSampleGridLayout';
import { ReportHeader } from './ReportHeader';
import { SampleCell } from './SampleCell';

const INITIAL_ROW_COUNT = 6;
/** In screen heights. Each mounted cell reads a writing sample from storage. */
const WINDOW_SIZE = 3;

interface CollectionReportScreenProps {
  readonly collection: CollectionStore;
}

export function CollectionReportScreen({ collection }: CollectionReportScreenProps): ReactElement {
  const { navigation } = useStores();
  const { name, levels } = collection.content;
  const { width } = useSafeAreaSize();
  const { fontScale } = useWindowDimensions();
  const { columnCount, cellWidth } = getSampleGridLayout(levels, width, fontScale);
  return (
    <AdultScreen title={name} onBack={navigation.goBack}>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        data={levels}
        numColumns={columnCount}
        renderItem={({ item }) => (
          <SampleCell level={item} collection={collection} width={cellWidth} />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={[columnStyle, styles.content]}
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        ListHeaderComponent={<ReportHeader collection={collection} />}
      />
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  row: { gap: CELL_GAP },
});
