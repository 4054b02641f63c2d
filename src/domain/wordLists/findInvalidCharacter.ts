/** Returns the first character of `word` that is not a letter from A to Z or a space. */
export function findInvalidCharacter(word: string): string | undefined {
  return /[^A-Za-z ]/u.exec(word)?.[0];
}
