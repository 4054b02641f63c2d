import { getSpokenWord } from '../../../src/domain/levels/getSpokenWord';

test.each([
  ['MIA', 'Mia'],
  ['MARY JANE', 'Mary Jane'],
  ['dog', 'dog'],
  ['B', 'B'],
])('speaks "%s" as "%s"', (word, expectedText) => {
  expect(getSpokenWord({ word, spokenAs: null })).toBe(expectedText);
});

test('prefers spokenAs', () => {
  expect(getSpokenWord({ word: 'Niamh', spokenAs: 'neev' })).toBe('neev');
});
