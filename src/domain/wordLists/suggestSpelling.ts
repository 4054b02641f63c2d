import { isValidWord } from './isValidWord';
import { normalizeWord } from './normalizeWord';

const COMBINING_ACCENT_PATTERN = /[\u0300-\u036F]/g;
const HYPHEN_PATTERN = /[-\u2010-\u2015]/g;
const SILENT_PUNCTUATION_PATTERN = /['‘’ʻʼ`´.]/g;

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
// prettier-ignore
const transliterations: Readonly<Record<string, string>> = {
  Æ: 'Ae', æ: 'ae', Œ: 'Oe', œ: 'oe', Ø: 'O', ø: 'o', Ł: 'L', ł: 'l',
  Đ: 'D', đ: 'd', Ð: 'D', ð: 'd', Þ: 'Th', þ: 'th', ß: 'ss', ı: 'i',
};

/** Returns a valid spelling of a word such as "Zoë", or null if it is valid or has none. */
export function suggestSpelling(text: string): string | null {
  const word = normalizeWord(text);
  const spelling = normalizeWord(
    word
      .normalize('NFD')
      .replace(COMBINING_ACCENT_PATTERN, '')
      .replace(HYPHEN_PATTERN, ' ')
      .replace(SILENT_PUNCTUATION_PATTERN, '')
      .replace(/./g, (character) => transliterations[character] ?? character),
  );
  return isValidWord(spelling) && spelling !== word ? spelling : null;
}
