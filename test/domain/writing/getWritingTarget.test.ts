import { getWritingTarget } from '../../../src/domain/writing/getWritingTarget';
import { findLevel } from '../../support/domainBuilders';

test.each([
  ['dog', 'wholeWord', 'automatic', 'dog'],
  ['dog', 'firstLetter', 'automatic', 'd'],
  ['dog', 'wholeWord', 'upper', 'DOG'],
  ['B', 'wholeWord', 'automatic', 'B'],
  ['B', 'wholeWord', 'lower', 'b'],
])('writes "%s" in %s mode and %s case as "%s"', (word, writingMode, letterCase, expectedText) => {
  expect(getWritingTarget(findLevel(word), { writingMode, letterCase }).text).toBe(expectedText);
});

test('writes a number in full in firstLetter mode', () => {
  const settings = { writingMode: 'firstLetter', letterCase: 'automatic' };

  expect(getWritingTarget(findLevel('12'), settings)).toEqual({ text: '12', mode: 'wholeWord' });
});
