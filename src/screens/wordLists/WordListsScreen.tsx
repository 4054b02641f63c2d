import { observer } from 'mobx-react-lite';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultScreen } from '../../components/adult/AdultScreen';
import { AdultScrollView } from '../../components/adult/AdultScrollView';
import { AdultText } from '../../components/adult/AdultText';
import { columnStyle } from '../../components/adult/columnStyle';
import { ConfirmationDialog } from '../../components/adult/ConfirmationDialog';
import { Headline } from '../../components/adult/Headline';
import { MascotScene } from '../../components/adult/MascotScene';
import { virtualizationProps } from '../../components/adult/virtualizationProps';
import { spacing } from '../../components/theme';
import { wordListsStrings } from '../../content/strings/wordListStrings';
import type { LevelCollection } from '../../domain/levels/levelCollection';
import { useStores } from '../../stores/useStores';

import { WordListCard } from './WordListCard';

const sampleTiles = [...wordListsStrings.emptySampleWord].map((name, order) => ({
  name,
  order,
  iconAsset: null,
}));

export const WordListsScreen = observer(function WordListsScreen(): ReactElement {
  const { catalog, navigation, wordLists } = useStores();
  const [listToDelete, setListToDelete] = useState<LevelCollection | null>(null);

  return (
    <AdultScreen
      title={wordListsStrings.title}
      onBack={navigation.goBack}
      footer={
        <AdultButton
          label={wordListsStrings.create}
          icon={PlusIcon}
          onPress={() => navigation.openAdultScreen({ name: 'WordListEditor', listId: null })}
        />
      }
    >
      {catalog.lists.length === 0 ? (
        <AdultScrollView isCentered>
          <MascotScene pose="writing" collections={sampleTiles} />
          <Headline title={wordListsStrings.emptyTitle} message={wordListsStrings.emptyMessage} />
        </AdultScrollView>
      ) : (
        <FlatList
          {...virtualizationProps}
          // Newest first, so that a list is in view as soon as it is created.
          data={[...catalog.lists].reverse()}
          keyExtractor={(list) => list.content.id}
          contentContainerStyle={[columnStyle, styles.content]}
          ListHeaderComponent={
            <AdultText variant="caption" style={styles.introduction}>
              {wordListsStrings.introduction}
            </AdultText>
          }
          renderItem={({ item }) => <WordListCard list={item} onDelete={setListToDelete} />}
        />
      )}
      {listToDelete !== null && (
        <ConfirmationDialog
          title={wordListsStrings.formatDeleteTitle(listToDelete.name)}
          message={wordListsStrings.deleteMessage}
          confirmLabel={wordListsStrings.deleteConfirm}
          onConfirm={() => {
            wordLists.deleteList(listToDelete.id);
            setListToDelete(null);
          }}
          onCancel={() => setListToDelete(null)}
        />
      )}
    </AdultScreen>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  introduction: { paddingHorizontal: spacing.xs },
});
