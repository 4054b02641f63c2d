import { useController, type UseFormReturn } from 'react-hook-form';

import { classifyTextChange } from '../../domain/wordLists/classifyTextChange';
import type { ListForm } from '../../domain/wordLists/listForm';
import { getComparisonKey, normalizeWord } from '../../domain/wordLists/normalizeWord';

import type { RowActions } from './createRowActions';

interface WordField {
  readonly text: string;
  readonly errorMessage: string | undefined;
  readonly changeText: (text: string) => void;
  /** Replaces the text, and keeps the original as the spoken hint unless there is one. */
  readonly applySpelling: (spelling: string) => void;
}

export function useWordField(
  form: UseFormReturn<ListForm>,
  index: number,
  rowActions: RowActions,
): WordField {
  const { field, fieldState } = useController({
    control: form.control,
    name: `rows.${index}.text`,
  });

  const setText = (text: string): void => {
    const affectedKeys = [field.value, text].map(getComparisonKey);
    field.onChange(text);
    // The form revalidates only the changed field, but another row can start or stop repeating it.
    for (const [otherIndex, row] of form.getValues('rows').entries()) {
      if (otherIndex !== index && affectedKeys.includes(getComparisonKey(row.text))) {
        void form.trigger(`rows.${otherIndex}.text`);
      }
    }
  };

  return {
    text: field.value,
    errorMessage: fieldState.error?.message,
    changeText: (text) => {
      switch (classifyTextChange(field.value, text)) {
        case 'typing':
          return setText(text);
        case 'return':
          return rowActions.submitRow(index);
        case 'listPaste':
          return rowActions.pasteIntoRow(index, text);
      }
    },
    applySpelling: (spelling) => {
      const hintName = `rows.${index}.hint` as const;
      if (normalizeWord(form.getValues(hintName)) === '') {
        form.setValue(hintName, normalizeWord(field.value));
      }
      setText(spelling);
    },
  };
}
