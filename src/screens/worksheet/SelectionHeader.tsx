import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultText } from '../../components/adult/AdultText';
import { SectionTitle } from '../../components/adult/SectionTitle';
import { spacing } from '../../components/theme';
import { worksheetStrings } from '../../content/strings/worksheetStrings';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

import type { LevelSelection } from './LevelSelection';
import { RowPreview } from './RowPreview';

interface SelectionHeaderProps {
  readonly collection: CollectionStore;
  readonly selection: LevelSelection;
}

/** The preview of the first selected level, and the count above the checkboxes. */
export const SelectionHeader = observer(function SelectionHeader({
  collection,
  selection,
}: SelectionHeaderProps): ReactElement {
  const { settings } = useStores();
  const { levels, previewLevel, areAllSelected } = selection;
  return (
    <View style={styles.header}>
      <SectionTitle title={collection.content.name} />
      {previewLevel && <RowPreview level={previewLevel} letterCase={settings.values.letterCase} />}
      <View style={styles.countRow}>
        <AdultText variant="heading" role="heading">
          {worksheetStrings.formatSelectedCount(levels.length, collection.playableLevels.length)}
        </AdultText>
        <AdultButton
          variant="text"
          label={areAllSelected ? worksheetStrings.selectNone : worksheetStrings.selectAll}
          onPress={selection.toggleAllLevels}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: spacing.xs,
    marginRight: -spacing.md,
  },
});
