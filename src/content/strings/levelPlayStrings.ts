import type { WriteHint } from '../../domain/writing/writeHelp';

const hints: Readonly<Record<WriteHint, string>> = {
  missingGlyphs: 'This one is missing',
  incomplete: 'This one isn’t finished yet',
  mirrored: 'This one faces the other way',
  scribble: 'Nice and slow',
  mismatched: 'Watch how to write it',
};

/** Displayed text and accessibility labels of Level Play. */
export const levelPlayStrings = {
  replay: 'Hear it again',
  forward: 'Continue',
  microphone: 'Say the word',
  listening: 'Listening',
  clear: 'Clear',
  nextGlyph: 'Next letter',
  done: 'Done',
  skip: 'Skip',
  stages: {
    listen: 'Step 1 of 3: Listen',
    speak: 'Step 2 of 3: Speak',
    write: 'Step 3 of 3: Write',
  },
  hints,
} as const;

export function getCanvasLabel(character: string, glyphIndex: number, glyphCount: number): string {
  return `Write ${character} here, ${glyphIndex + 1} of ${glyphCount}`;
}
