import { existsSync } from 'node:fs';

import { categories } from '../../src/content/categories';
import { builtInLevels } from '../../src/content/levels';
import { getPicture } from '../../src/content/pictures';
import { getGlyphIconText } from '../../src/domain/levels/glyphIcon';

// Plain Node cannot import the WebP files.
jest.mock('../../src/content/pictures.generated', () => ({ pictures: new Map([['cat', 7]]) }));

function isPictureMissing(name: string): boolean {
  return !existsSync(`${__dirname}/../../assets/pictures/${name}.webp`);
}

test('every level other than a color has a picture file', () => {
  const names = builtInLevels
    .filter(({ kind }) => kind !== 'color')
    .map((level) => level.pictureAsset);

  expect(names.filter(isPictureMissing)).toEqual([]);
});

test('only the category icons drawn from glyphs have no picture file', () => {
  const names = categories.map((category) => category.iconAsset);

  expect(names.filter(isPictureMissing).map(getGlyphIconText)).toEqual(['ABC', '123']);
});

test('getPicture returns the module id for a known name', () => {
  expect(getPicture('cat')).toBe(7);
});

test('getPicture throws for an unknown name', () => {
  expect(() => getPicture('unicorn')).toThrow('Unknown picture name "unicorn"');
});
