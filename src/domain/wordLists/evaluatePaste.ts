import { parseWordList } from './parseWordList';
import { MAX_PASTE_LENGTH, MAX_WORD_COUNT } from './wordListLimits';

export type PasteResult =
  | { readonly status: 'accepted'; readonly entries: readonly string[] }
  | { readonly status: 'tooLong' }
  | { readonly status: 'tooManyWords'; readonly excessCount: number };

/** A paste over a limit is refused whole, so that no entry is dropped unnoticed. */
export function evaluatePaste(text: string, existingWordCount: number): PasteResult {
  if (text.length > MAX_PASTE_LENGTH) return { status: 'tooLong' };
  const entries = parseWordList(text);
  const excessCount = existingWordCount + entries.length - MAX_WORD_COUNT;
  return excessCount > 0
    ? { status: 'tooManyWords', excessCount }
    : { status: 'accepted', entries };
}
