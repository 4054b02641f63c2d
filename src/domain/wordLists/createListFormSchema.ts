import * as z from 'zod/mini';

import { findInvalidCharacter } from './findInvalidCharacter';
import { countWords, isBlankRow, type ListForm, type WordRow } from './listForm';
import { getComparisonKey, normalizeWord } from './normalizeWord';
import {
  MAX_HINT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_WORD_COUNT,
  MAX_WORD_LENGTH,
} from './wordListLimits';

export interface ListFormMessages {
  readonly nameMissing: string;
  readonly formatTooLong: (length: number, maxLength: number) => string;
  readonly nameTaken: string;
  readonly noWords: string;
  readonly tooManyWords: string;
  readonly wordMissing: string;
  readonly wordRepeated: string;
  readonly formatInvalidCharacter: (character: string) => string;
}

/** The rules of a custom list. A field has at most one issue. */
export function createListFormSchema(
  otherListNames: readonly string[],
  messages: ListFormMessages,
): z.ZodMiniType<ListForm, ListForm> {
  const takenNameKeys = new Set(otherListNames.map(getComparisonKey));
  const rowSchema = z.object({
    wordId: z.nullable(z.string()),
    text: z.string(),
    hint: z.string(),
  });

  return z.object({ name: z.string(), rows: z.array(rowSchema) }).check(
    z.superRefine(({ name, rows }, context) => {
      const reportError = (path: (string | number)[], message: string | null): void => {
        if (message !== null) context.addIssue({ code: 'custom', path, message });
      };

      reportError(['name'], findNameError(name, takenNameKeys, messages));
      if (countWords(rows) === 0) reportError(['rows', 0, 'text'], messages.noWords);

      const earlierWordKeys = new Set<string>();
      for (const [index, row] of rows.entries()) {
        if (isBlankRow(row)) continue;
        reportError(['rows', index, 'text'], findWordError(row, earlierWordKeys, messages));
        reportError(['rows', index, 'hint'], findHintError(row, messages));
        earlierWordKeys.add(getComparisonKey(row.text));
      }
    }),
  );
}

function findNameError(
  name: string,
  takenNameKeys: ReadonlySet<string>,
  messages: ListFormMessages,
): string | null {
  const key = getComparisonKey(name);
  const { length } = [...name.trim()];
  if (key === '') return messages.nameMissing;
  if (length > MAX_NAME_LENGTH) return messages.formatTooLong(length, MAX_NAME_LENGTH);
  return takenNameKeys.has(key) ? messages.nameTaken : null;
}

function findWordError(
  row: WordRow,
  earlierWordKeys: ReadonlySet<string>,
  messages: ListFormMessages,
): string | null {
  const word = normalizeWord(row.text);
  const invalidCharacter = findInvalidCharacter(word);
  if (word === '') return messages.wordMissing;
  if (invalidCharacter !== undefined) return messages.formatInvalidCharacter(invalidCharacter);
  if (word.length > MAX_WORD_LENGTH) return messages.formatTooLong(word.length, MAX_WORD_LENGTH);
  if (earlierWordKeys.has(getComparisonKey(word))) return messages.wordRepeated;
  return earlierWordKeys.size >= MAX_WORD_COUNT ? messages.tooManyWords : null;
}

function findHintError(row: WordRow, messages: ListFormMessages): string | null {
  const { length } = [...normalizeWord(row.hint)];
  return length > MAX_HINT_LENGTH ? messages.formatTooLong(length, MAX_HINT_LENGTH) : null;
}
