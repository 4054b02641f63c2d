import { getGlyph } from '../../../src/domain/ink/glyphTable';
import { createCustomLevel } from '../../../src/domain/wordLists/createCustomLevel';
import { createWorksheetRow } from '../../../src/domain/worksheets/createWorksheetRow';
import { findLevel } from '../../support/domainBuilders';

test.each([
  ['B', 'automatic', 'B'],
  ['B', 'lower', 'b'],
  ['dog', 'upper', 'DOG'],
] as const)('traces %s in the letter case %s as %s', (word, letterCase, expectedText) => {
  expect(createWorksheetRow(findLevel(word), letterCase).text).toBe(expectedText);
});

test.each([
  ['B', 'ball'],
  ['12', 'twelve'],
  ['dog', 'dog'],
])('captions %s with "%s"', (word, expectedCaption) => {
  expect(createWorksheetRow(findLevel(word), 'automatic').caption).toBe(expectedCaption);
});

test('pictures a number as that many objects', () => {
  expect(createWorksheetRow(findLevel('17'), 'automatic').picture.imageFrames).toHaveLength(17);
});

test('pictures a color in that color', () => {
  const level = findLevel('red');

  const { picture } = createWorksheetRow(level, 'automatic');

  expect(picture.paths.map(({ fill }) => fill)).toContain(level.pictureAsset);
});

test('pictures a custom word as its capital initial', () => {
  const level = createCustomLevel({ id: 'w', listId: 'l', text: 'mia', spokenAs: null, order: 0 });

  const { picture } = createWorksheetRow(level, 'automatic');

  expect(picture.paths.map(({ d }) => d)).toContain(getGlyph('M').strokePaths.join(''));
});
