import type { UseFieldArrayReturn, UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { editorStrings } from '../../content/strings/wordListStrings';
import { evaluatePaste } from '../../domain/wordLists/evaluatePaste';
import {
  countWords,
  createWordRow,
  isBlankRow,
  type ListForm,
} from '../../domain/wordLists/listForm';
import { MAX_WORD_COUNT } from '../../domain/wordLists/wordListLimits';

import type { TextFieldName } from './focusRequest';
import type { RowScroller } from './RowScroller';

/** The changes to which rows exist and in what order. */
export interface RowActions {
  /** Continues in the blank row at `index`, or in a new row after it. */
  readonly addRowAfter: (index: number) => void;
  readonly submitRow: (index: number) => void;
  readonly deleteRow: (index: number) => void;
  readonly moveRow: (fromIndex: number, toIndex: number) => void;
  readonly pasteIntoRow: (index: number, text: string) => void;
  readonly appendEntries: (entries: readonly string[]) => void;
}

interface RowActionDependencies {
  readonly form: UseFormReturn<ListForm>;
  readonly rowArray: Pick<
    UseFieldArrayReturn<ListForm, 'rows'>,
    'insert' | 'move' | 'remove' | 'replace'
  >;
  readonly scroller: RowScroller;
  readonly requestFocus: (fieldName: TextFieldName) => void;
  /** Receives pasted text that exceeds a limit. */
  readonly onPasteRefused: (text: string) => void;
}

export function createRowActions(dependencies: RowActionDependencies): RowActions {
  const { getFieldState, getValues, trigger } = dependencies.form;
  const { insert, move, remove, replace } = dependencies.rowArray;
  const { scroller, requestFocus, onPasteRefused } = dependencies;

  const isBlankAt = (index: number): boolean => {
    const row = getValues('rows')[index];
    return row !== undefined && isBlankRow(row);
  };

  const addRowAfter = (index: number): void => {
    const targetIndex = isBlankAt(index) ? index : index + 1;
    if (!isBlankAt(targetIndex)) {
      if (countWords(getValues('rows')) >= MAX_WORD_COUNT) return Keyboard.dismiss();
      insert(targetIndex, createWordRow(''), { shouldFocus: false });
    }
    requestFocus(`rows.${targetIndex}.text`);
  };

  /** Replaces the row at `index`, if there is one, and drops every blank row. */
  const insertEntries = async (index: number, entries: readonly string[]): Promise<void> => {
    const rows = getValues('rows');
    const rowsBefore = rows.slice(0, index).filter((row) => !isBlankRow(row));
    const rowsAfter = rows.slice(index + 1).filter((row) => !isBlankRow(row));
    // A paste after a word and a separator leaves that word its hint and its progress.
    const newRows = entries.map((text, offset) =>
      offset === 0 && rows[index]?.text === text ? rows[index] : createWordRow(text),
    );
    scroller.clearTarget();
    replace([...rowsBefore, ...newRows, ...rowsAfter]);

    await trigger('rows');
    const newIndexes = newRows.map((_, offset) => rowsBefore.length + offset);
    const invalidIndex = newIndexes.find((newIndex) => getFieldState(`rows.${newIndex}`).invalid);
    scroller.scrollToNewRow(invalidIndex ?? rowsBefore.length);
  };

  return {
    addRowAfter,
    submitRow: (index) => (isBlankAt(index) ? Keyboard.dismiss() : addRowAfter(index)),
    deleteRow: (index) => {
      scroller.clearTarget();
      if (getValues('rows').length === 1) replace([createWordRow('')]);
      else remove(index);
    },
    moveRow: (fromIndex, toIndex) => {
      if (toIndex === fromIndex || toIndex < 0 || toIndex >= getValues('rows').length) return;
      scroller.clearTarget();
      move(fromIndex, toIndex);
      AccessibilityInfo.announceForAccessibility(editorStrings.formatMoveAnnouncement(toIndex + 1));
    },
    pasteIntoRow: (index, text) => {
      const otherRows = getValues('rows').filter((_, rowIndex) => rowIndex !== index);
      const result = evaluatePaste(text, countWords(otherRows));
      if (result.status !== 'accepted') onPasteRefused(text);
      else if (result.entries.length > 0) void insertEntries(index, result.entries);
    },
    appendEntries: (entries) => void insertEntries(getValues('rows').length, entries),
  };
}
