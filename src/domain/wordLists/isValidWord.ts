import { findInvalidCharacter } from './findInvalidCharacter';
import { MAX_WORD_LENGTH } from './wordListLimits';

/** `word` must be normalized. */
export function isValidWord(word: string): boolean {
  return word !== '' && word.length <= MAX_WORD_LENGTH && findInvalidCharacter(word) === undefined;
}
