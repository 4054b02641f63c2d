import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultCard } from '../../components/adult/AdultCard';
import { AdultScreen } from '../../components/adult/AdultScreen';
import { columnStyle } from '../../components/adult/columnStyle';
import { PurchaseResultNotice } from '../../components/adult/PurchaseResultNotice';
import { virtualizationProps } from '../../components/adult/virtualizationProps';
import { spacing } from '../../components/theme';
import { parentsCornerStrings } from '../../content/strings/parentsCornerStrings';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

import { CollectionRow } from './CollectionRow';
import { Overview } from './Overview';
import { ParentsMenu } from './ParentsMenu';

const COLLAPSED_ROW_COUNT = 3;
const INITIAL_ROW_COUNT = 8;

/** One virtualized list. Its items are the rows of the progress card, which its footer closes. */
export const ParentsCornerScreen = observer(function ParentsCornerScreen(): ReactElement {
  const { catalog, navigation, restore } = useStores();
  const [isExpanded, setIsExpanded] = useState(false);
  const restoreNotice =
    restore.status === 'idle' || restore.status === 'restoring' ? undefined : (
      <PurchaseResultNotice result={restore.status} />
    );
  return (
    <AdultScreen
      title={parentsCornerStrings.title}
      onBack={navigation.goBack}
      footer={restoreNotice}
    >
      <FlatList
        {...virtualizationProps}
        initialNumToRender={INITIAL_ROW_COUNT}
        data={isExpanded ? catalog.collections : selectCollapsedRows(catalog.collections)}
        keyExtractor={({ content }) => content.id}
        renderItem={({ item, index }) => <CollectionRow collection={item} isFirst={index === 0} />}
        contentContainerStyle={columnStyle}
        ListHeaderComponent={<Overview />}
        ListFooterComponent={
          <View style={styles.footer}>
            <AdultCard style={styles.cardEnd}>
              <AdultButton
                variant="text"
                label={isExpanded ? parentsCornerStrings.showFewer : parentsCornerStrings.showAll}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            </AdultCard>
            <ParentsMenu />
          </View>
        }
      />
    </AdultScreen>
  );
});

/** Prefers the collections that the child has started. */
function selectCollapsedRows(collections: readonly CollectionStore[]): CollectionStore[] {
  return [
    ...collections.filter(({ completedLevelCount }) => completedLevelCount > 0),
    ...collections.filter(({ completedLevelCount }) => completedLevelCount === 0),
  ].slice(0, COLLAPSED_ROW_COUNT);
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingBottom: spacing.lg },
  cardEnd: {
    paddingTop: 0,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
