import type { Level } from '../levels/level';
import type { LetterCase, Settings, WritingMode } from '../settings/settings';

export interface WritingTarget {
  /** The characters to write, in the case of the guide. */
  readonly text: string;
  readonly mode: WritingMode;
}

export function applyLetterCase(word: string, letterCase: LetterCase): string {
  switch (letterCase) {
    case 'automatic':
      return word;
    case 'upper':
      return word.toUpperCase();
    case 'lower':
      return word.toLowerCase();
  }
}

/** A number is written in full in both writing modes. */
export function getWritingTarget(
  level: Level,
  settings: Pick<Settings, 'writingMode' | 'letterCase'>,
): WritingTarget {
  const word = applyLetterCase(level.word, settings.letterCase);
  const mode = level.kind === 'number' ? 'wholeWord' : settings.writingMode;
  return { text: mode === 'firstLetter' ? word.charAt(0) : word, mode };
}
