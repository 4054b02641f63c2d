import { categories } from '../../src/content/categories';
import { builtInLevels } from '../../src/content/levels';
import type { CategoryId, Level } from '../../src/domain/levels/level';
import { normalizeTranscript } from '../../src/domain/speech/normalizeTranscript';

function listLevels(categoryId: CategoryId): Level[] {
  return builtInLevels.filter((level) => level.categoryId === categoryId);
}

test('each category has its full number of levels', () => {
  const levelCounts = Object.fromEntries(categories.map(({ id }) => [id, listLevels(id).length]));

  expect(levelCounts).toEqual({
    alphabet: 26,
    numbers: 20,
    colors: 11,
    animals: 15,
    outdoors: 12,
    hospital: 10,
    school: 14,
  });
});

test('level ids are unique', () => {
  expect(new Set(builtInLevels.map((level) => level.id)).size).toBe(builtInLevels.length);
});

test('only the letters A to P are free', () => {
  const freeWords = builtInLevels.filter((level) => level.isFree).map((level) => level.word);

  expect(freeWords).toEqual([...'ABCDEFGHIJKLMNOP']);
});

test.each(categories)('the levels of $id are ordered from 0', ({ id }) => {
  const orders = listLevels(id).map((level) => level.order);

  expect(orders).toEqual([...orders.keys()]);
});

test.each(listLevels('alphabet'))('the keyword of $word contains that letter', (level) => {
  expect(level.keyword).toContain(level.word.toLowerCase());
});

test.each(listLevels('numbers'))('$word is spoken as its number word', (level) => {
  expect(normalizeTranscript(level.spokenAs ?? '')).toBe(level.word);
});

test.each(listLevels('colors'))('the picture of $word is a hex color', (level) => {
  expect(level.pictureAsset).toMatch(/^#[0-9A-F]{6}$/);
});
