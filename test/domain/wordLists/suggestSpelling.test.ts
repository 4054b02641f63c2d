import { suggestSpelling } from '../../../src/domain/wordLists/suggestSpelling';

test.each([
  ['Zoë', 'Zoe'],
  ['Mary-Jane', 'Mary Jane'],
  ['O’Neil', 'ONeil'],
  ['Søren', 'Soren'],
  ['Mrs. Lee', 'Mrs Lee'],
])('respells %s as %s', (text, expectedSpelling) => {
  expect(suggestSpelling(text)).toBe(expectedSpelling);
});

test.each([
  ['a valid word', ' ice  cream'],
  ['a word with a digit', 'Sam2'],
  ['a word that would still be too long', 'Anne-Charlotte'],
  ['a word in another script', 'мама'],
  ['punctuation alone', '-'],
])('has no suggestion for %s', (_description, text) => {
  expect(suggestSpelling(text)).toBeNull();
});
