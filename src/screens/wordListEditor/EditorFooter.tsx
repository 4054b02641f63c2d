import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '../../components/adult/AdultButton';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { accents, radii, spacing } from '../../components/theme';
import { editorStrings, pasteStrings } from '../../content/strings/wordListStrings';
import { countWords, type ListForm } from '../../domain/wordLists/listForm';
import { MAX_WORD_COUNT } from '../../domain/wordLists/wordListLimits';

interface EditorFooterProps {
  readonly control: Control<ListForm>;
  readonly onAddWord: () => void;
  readonly onPasteList: () => void;
}

/** The two ways to add words, below the rows. */
export function EditorFooter({ control, onAddWord, onPasteList }: EditorFooterProps): ReactElement {
  const wordCount = useWatch({ control, name: 'rows', compute: countWords });
  if (wordCount >= MAX_WORD_COUNT) {
    return <NoticeBanner tone="info" message={editorStrings.listFull} />;
  }

  return (
    <View style={styles.footer}>
      <View style={styles.addButton}>
        <View style={[StyleSheet.absoluteFill, styles.outline]} />
        <AdultButton
          variant="text"
          icon={PlusIcon}
          label={editorStrings.addWord}
          onPress={onAddWord}
        />
      </View>
      <AdultButton
        variant="text"
        icon={ClipboardTextIcon}
        label={pasteStrings.title}
        onPress={onPasteList}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs },
  addButton: { padding: 2 },
  outline: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: accents.violet.fill,
    borderRadius: radii.adultCard,
    opacity: 0.5,
  },
});
