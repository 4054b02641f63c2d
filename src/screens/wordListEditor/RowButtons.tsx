import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { IconButton } from '../../components/adult/IconButton';
import { colors } from '../../components/theme';
import { editorStrings } from '../../content/strings/wordListStrings';
import { getSpokenWord } from '../../domain/levels/getSpokenWord';
import { type ListForm, toWordDraft } from '../../domain/wordLists/listForm';
import { useStores } from '../../stores/useStores';

interface RowButtonsProps {
  readonly form: UseFormReturn<ListForm>;
  readonly index: number;
  readonly isBlank: boolean;
  readonly onDelete: (index: number) => void;
}

/** Memoized because validating the whole form re-renders every row. */
export const RowButtons = memo(function RowButtons({
  form,
  index,
  isBlank,
  onDelete,
}: RowButtonsProps): ReactElement {
  const { voice } = useStores();

  const speakWord = (): void => {
    const { text: word, spokenAs } = toWordDraft(form.getValues(`rows.${index}`));
    void voice.speakUtterances([getSpokenWord({ word, spokenAs })]);
  };

  return (
    <>
      <IconButton
        icon={SpeakerHighIcon}
        iconWeight="fill"
        color={colors.adultPrimary}
        accessibilityLabel={editorStrings.formatHearLabel(index + 1)}
        isDisabled={isBlank}
        onPress={speakWord}
      />
      <IconButton
        icon={TrashIcon}
        color={colors.secondaryText}
        accessibilityLabel={editorStrings.formatDeleteLabel(index + 1)}
        onPress={() => onDelete(index)}
      />
    </>
  );
});
