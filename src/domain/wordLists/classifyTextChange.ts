import { distance } from 'fastest-levenshtein';

import { normalizeWord } from './normalizeWord';
import { parseWordList } from './parseWordList';
import { MAX_PASTE_LENGTH } from './wordListLimits';

/**
 * React Native has no paste event, so a pasted list is recognized as a change of several
 * characters that leaves list formatting in a word field. A keyboard can also send Return as a
 * line feed instead of a submit event.
 */
export function classifyTextChange(
  previousText: string,
  text: string,
): 'typing' | 'return' | 'listPaste' {
  if (text.length > MAX_PASTE_LENGTH) return 'listPaste';
  // A line feed replaces the whole text if that is selected.
  if (text.includes('\n') && [previousText, ''].includes(text.replace('\n', ''))) return 'return';
  const [firstEntry = ''] = parseWordList(text);
  const isFormatted = firstEntry !== normalizeWord(text) && distance(previousText, text) > 1;
  return isFormatted || /[\n\r\t]/.test(text) ? 'listPaste' : 'typing';
}
