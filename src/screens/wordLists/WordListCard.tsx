import { observer } from 'mobx-react-lite';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultCard } from '../../components/adult/AdultCard';
import { AdultText } from '../../components/adult/AdultText';
import { IconButton } from '../../components/adult/IconButton';
import { CollectionIcon } from '../../components/CollectionIcon';
import { colors, spacing } from '../../components/theme';
import { wordListsStrings } from '../../content/strings/wordListStrings';
import type { LevelCollection } from '../../domain/levels/levelCollection';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

interface WordListCardProps {
  readonly list: CollectionStore;
  readonly onDelete: (list: LevelCollection) => void;
}

export const WordListCard = observer(function WordListCard({
  list,
  onDelete,
}: WordListCardProps): ReactElement {
  const { navigation } = useStores();
  const { id: listId, name, levels } = list.content;
  return (
    <AdultCard style={styles.card}>
      <View style={styles.row}>
        <CollectionIcon collection={list.content} size={52} />
        <View style={styles.texts}>
          <AdultText variant="heading" role="heading">
            {name}
          </AdultText>
          <AdultText variant="caption">
            {wordListsStrings.formatSummary(list.completedLevelCount, levels.length)}
          </AdultText>
        </View>
      </View>
      <AdultText numberOfLines={2}>{levels.map((level) => level.word).join(', ')}</AdultText>
      <View style={styles.row}>
        <View style={styles.buttons}>
          <AdultButton
            variant="secondary"
            icon={PencilSimpleIcon}
            label={wordListsStrings.edit}
            accessibilityLabel={wordListsStrings.formatEditLabel(name)}
            onPress={() => navigation.openAdultScreen({ name: 'WordListEditor', listId })}
          />
          <AdultButton
            variant="secondary"
            icon={PrinterIcon}
            label={wordListsStrings.print}
            accessibilityLabel={wordListsStrings.formatPrintLabel(name)}
            onPress={() => navigation.openAdultScreen({ name: 'Worksheet', collection: list })}
          />
        </View>
        <IconButton
          icon={TrashIcon}
          color={colors.secondaryText}
          accessibilityLabel={wordListsStrings.formatDeleteLabel(name)}
          onPress={() => onDelete(list.content)}
        />
      </View>
    </AdultCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
