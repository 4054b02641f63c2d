import { createEmptyGlyphInk } from '../../../src/domain/writing/glyphInk';
import { isWriteMatch } from '../../../src/domain/writing/isWriteMatch';

function buildGlyphs(text, assessment) {
  return [...text].map((character) => ({
    ...createEmptyGlyphInk(character),
    assessment,
    isAccepted: assessment === 'matched',
  }));
}

function matchCandidates(text, candidateTexts, mode = 'wholeWord') {
  return isWriteMatch({ text, mode }, buildGlyphs(text, 'mismatched'), candidateTexts);
}

test.each([
  ['dog', 'dog'],
  ['DOG', 'dog'],
  [' d og', 'dog'],
  ['icecream', 'ice cream'],
  ['d0g', 'dog'],
  ['lO', '10'],
  ['|', 'I'],
])('accepts the candidate "%s" for "%s"', (candidateText, text) => {
  expect(matchCandidates(text, [candidateText])).toBe(true);
});

test.each([
  ['d', 'dog'],
  ['dogs', 'dog'],
  ['L', 'I'],
  ['I', 'L'],
  ['', 'A'],
])('rejects the candidate "%s" for "%s"', (candidateText, text) => {
  expect(matchCandidates(text, [candidateText])).toBe(false);
});

test('accepts the third candidate', () => {
  expect(matchCandidates('dog', ['clog', 'dig', 'dog'])).toBe(true);
});

test('ignores the fourth candidate', () => {
  expect(matchCandidates('dog', ['clog', 'dig', 'bog', 'dog'])).toBe(false);
});

test('compares only the first character in firstLetter mode', () => {
  expect(matchCandidates('d', [' Do'], 'firstLetter')).toBe(true);
});

test('rejects another first character in firstLetter mode', () => {
  expect(matchCandidates('d', ['od'], 'firstLetter')).toBe(false);
});

test('accepts matched glyphs that the recognizer misreads', () => {
  const target = { text: 'dog', mode: 'wholeWord' };

  expect(isWriteMatch(target, buildGlyphs('dog', 'matched'), ['clog'])).toBe(true);
});

test('rejects a scribble that the recognizer reads as the word', () => {
  const target = { text: 'dog', mode: 'wholeWord' };

  expect(isWriteMatch(target, buildGlyphs('dog', 'scribble'), ['dog'])).toBe(false);
});
