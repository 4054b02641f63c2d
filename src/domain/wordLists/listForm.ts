import type { CustomList, ListDraft, WordDraft } from './customList';
import { normalizeWord } from './normalizeWord';

/** One row of the editor, as typed. */
export interface WordRow {
  /** Null for a word that has not been saved. */
  wordId: string | null;
  text: string;
  /** Empty if the word is spoken as it is written. */
  hint: string;
}

export interface ListForm {
  name: string;
  rows: WordRow[];
}

export function createWordRow(text: string): WordRow {
  return { wordId: null, text, hint: '' };
}

/** A blank row is not a word: it is not counted, validated or saved. */
export function isBlankRow({ text, hint }: WordRow): boolean {
  return normalizeWord(text) === '' && normalizeWord(hint) === '';
}

export function countWords(rows: readonly WordRow[]): number {
  return rows.filter((row) => !isBlankRow(row)).length;
}

/** Without `list`, returns the form of a new list. */
export function createListForm(list: CustomList | undefined): ListForm {
  if (list === undefined) return { name: '', rows: [createWordRow('')] };
  return {
    name: list.name,
    rows: list.words.map(({ id, text, spokenAs }) => ({ wordId: id, text, hint: spokenAs ?? '' })),
  };
}

export function toWordDraft({ wordId, text, hint }: WordRow): WordDraft {
  return { id: wordId, text: normalizeWord(text), spokenAs: normalizeWord(hint) || null };
}

export function toListDraft(listId: string | null, { name, rows }: ListForm): ListDraft {
  const words = rows.filter((row) => !isBlankRow(row)).map(toWordDraft);
  return { id: listId, name: name.trim(), words };
}

/** Ignores what saving would discard: blank rows and extra spaces. */
export function hasUnsavedChanges(form: ListForm, savedForm: ListForm): boolean {
  return JSON.stringify(toListDraft(null, form)) !== JSON.stringify(toListDraft(null, savedForm));
}
