import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultScreen } from '../../components/adult/AdultScreen';
import { AdultScrollView } from '../../components/adult/AdultScrollView';
import { AdultText } from '../../components/adult/AdultText';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { SectionTitle } from '../../components/adult/SectionTitle';
import { spacing } from '../../components/theme';
import { pasteStrings } from '../../content/strings/wordListStrings';
import { evaluatePaste, type PasteResult } from '../../domain/wordLists/evaluatePaste';
import { useStores } from '../../stores/useStores';

import { DiscardGuard } from './DiscardGuard';
import { PastePreview } from './PastePreview';
import { TextField } from './TextField';

interface PasteViewProps {
  readonly initialText: string;
  readonly existingWordCount: number;
  readonly onAdd: (entries: readonly string[]) => void;
  readonly onClose: () => void;
}

/** Shows how a pasted text splits into words before they are added. */
export function PasteView({
  initialText,
  existingWordCount,
  onAdd,
  onClose,
}: PasteViewProps): ReactElement {
  const { navigation } = useStores();
  const [text, setText] = useState(initialText);
  const result = evaluatePaste(text, existingWordCount);
  const entries = result.status === 'accepted' ? result.entries : [];
  const errorMessage = getErrorMessage(result);

  const footer = (
    <>
      {errorMessage !== undefined && <NoticeBanner tone="error" message={errorMessage} />}
      <AdultButton
        label={pasteStrings.formatAddLabel(entries.length)}
        isDisabled={entries.length === 0}
        onPress={() => onAdd(entries)}
      />
    </>
  );

  return (
    <AdultScreen
      title={pasteStrings.title}
      backIcon="close"
      onBack={navigation.goBack}
      footer={footer}
    >
      <AdultScrollView>
        <SectionTitle title={pasteStrings.fieldLabel} />
        <TextField
          accessibilityLabel={pasteStrings.fieldLabel}
          placeholder={pasteStrings.placeholder}
          value={text}
          errorMessage={errorMessage}
          multiline
          autoFocus
          autoCapitalize="none"
          textAlignVertical="top"
          onChangeText={setText}
          style={styles.field}
        />
        <AdultText variant="caption" style={styles.help}>
          {pasteStrings.help}
        </AdultText>
        {entries.length > 0 && <PastePreview entries={entries} />}
      </AdultScrollView>
      <DiscardGuard
        hasChanges={text.trim() !== ''}
        message={pasteStrings.discardMessage}
        onClose={onClose}
      />
    </AdultScreen>
  );
}

function getErrorMessage(result: PasteResult): string | undefined {
  switch (result.status) {
    case 'accepted':
      return undefined;
    case 'tooLong':
      return pasteStrings.tooLong;
    case 'tooManyWords':
      return pasteStrings.formatTooManyWords(result.excessCount);
  }
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: spacing.xs },
  field: { height: 140 },
});
