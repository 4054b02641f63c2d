import type { WritingTarget } from './getWritingTarget';
import type { GlyphInk } from './glyphInk';

const CONSIDERED_CANDIDATE_COUNT = 3;

/** Characters that look the same in handwriting. Case-sensitive, so that L never passes for I. */
const HOMOGLYPH_GROUPS = ['Oo0', 'Il1|'];

/** `candidateTexts` is the recognizer's reading of the ink in `glyphs`, best first. */
export function isWriteMatch(
  target: WritingTarget,
  glyphs: readonly GlyphInk[],
  candidateTexts: readonly string[],
): boolean {
  // The recognizer was trained on adults, so it can misread a word that a child traced well.
  if (glyphs.every((glyph) => glyph.isAccepted)) return true;

  // The recognizer returns candidates for any ink, so a scribble's candidates are ignored.
  if (glyphs.some((glyph) => glyph.assessment === 'scribble')) return false;

  return candidateTexts
    .slice(0, CONSIDERED_CANDIDATE_COUNT)
    .some((candidateText) => isCandidateMatch(candidateText, target));
}

function isCandidateMatch(candidateText: string, target: WritingTarget): boolean {
  const expectedText = removeSpaces(target.text);
  const fullText = removeSpaces(candidateText);
  const actualText = target.mode === 'firstLetter' ? fullText.charAt(0) : fullText;
  return (
    actualText.length === expectedText.length &&
    [...expectedText].every((expected, index) =>
      isSameCharacter(actualText.charAt(index), expected),
    )
  );
}

function isSameCharacter(actual: string, expected: string): boolean {
  return (
    HOMOGLYPH_GROUPS.some((group) => group.includes(actual) && group.includes(expected)) ||
    actual.toLowerCase() === expected.toLowerCase()
  );
}

function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}
