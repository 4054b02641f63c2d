import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultScreen } from '../../components/adult/AdultScreen';
import { colors } from '../../components/theme';
import { editorStrings } from '../../content/strings/wordListStrings';
import {
  countWords,
  createListForm,
  type ListForm,
  toListDraft,
} from '../../domain/wordLists/listForm';
import { useStores } from '../../stores/useStores';

import { ListDiscardGuard } from './ListDiscardGuard';
import { PasteView } from './PasteView';
import { SaveFailureNotice } from './SaveFailureNotice';
import { useListEditor } from './useListEditor';
import { WordRowList } from './WordRowList';

interface WordListEditorScreenProps {
  /** Null creates a list. */
  readonly listId: string | null;
}

export function WordListEditorScreen({ listId }: WordListEditorScreenProps): ReactElement {
  const { navigation, wordLists } = useStores();
  const insets = useSafeAreaInsets();
  const [savedForm] = useState(() => createListForm(wordLists.findList(listId)));
  const [otherListNames] = useState(() =>
    wordLists.lists.filter((list) => list.id !== listId).map((list) => list.name),
  );
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const editor = useListEditor(savedForm, otherListNames);
  const { form, pastedText, setPastedText } = editor;

  const saveList = (values: ListForm): void => {
    // Validation is asynchronous, so a second tap can arrive after the first closed the editor.
    if (navigation.currentRoute?.name !== 'WordListEditor') return;
    Keyboard.dismiss();
    if (wordLists.saveList(toListDraft(listId, values))) navigation.closeScreen();
    else setHasSaveFailed(true);
  };

  const footer = (
    <>
      {hasSaveFailed && <SaveFailureNotice />}
      <AdultButton
        label={editorStrings.save}
        onPress={form.handleSubmit(saveList, editor.showFirstError)}
      />
    </>
  );

  return (
    // The keyboard covers the bottom inset, which AdultScreen has already added as padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {pastedText === null ? (
        <AdultScreen
          title={listId === null ? editorStrings.createTitle : editorStrings.editTitle}
          onBack={navigation.goBack}
          footer={footer}
        >
          <WordRowList editor={editor} />
          <ListDiscardGuard control={form.control} savedForm={savedForm} />
        </AdultScreen>
      ) : (
        <PasteView
          initialText={pastedText}
          existingWordCount={countWords(form.getValues('rows'))}
          onAdd={(entries) => {
            editor.rowActions.appendEntries(entries);
            setPastedText(null);
          }}
          onClose={() => setPastedText(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.adultBackground },
});
