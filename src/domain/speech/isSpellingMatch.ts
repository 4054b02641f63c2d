import { distance as getEditDistance } from 'fastest-levenshtein';

/** One edit to a shorter word usually gives an unrelated word: cat, hat, car. */
const MIN_FUZZY_MATCH_LENGTH = 4;

/** Returns whether `normalizedText` is `word`, or one edit from a `word` of 4 or more letters. */
export function isSpellingMatch(normalizedText: string, word: string): boolean {
  const maxEditDistance = word.length >= MIN_FUZZY_MATCH_LENGTH ? 1 : 0;
  return (
    Math.abs(normalizedText.length - word.length) <= maxEditDistance &&
    getEditDistance(normalizedText, word.toLowerCase()) <= maxEditDistance
  );
}
