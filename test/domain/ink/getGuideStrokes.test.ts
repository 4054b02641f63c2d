import { flattenPath } from '../../../scripts/ink/flattenPath';
import { getDistance } from '../../../src/domain/ink/geometry/getDistance';
import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { getGlyph, glyphCharacters } from '../../../src/domain/ink/glyphTable';
import guidePolylines from '../../../src/domain/ink/guidePolylines.generated.json';

test('has generated polylines that agree with the glyph table', () => {
  const entries = glyphCharacters.map((character) => [
    character,
    getGlyph(character).strokePaths.map(flattenPath),
  ]);

  expect(JSON.stringify(guidePolylines)).toBe(JSON.stringify(Object.fromEntries(entries)));
});

test('returns the strokes in writing order and direction', () => {
  const ends = getGuideStrokes('T').map((stroke) => [stroke[0], stroke.at(-1)]);

  expect(ends).toMatchObject([
    [
      { x: 35, y: 0 },
      { x: 35, y: 100 },
    ],
    [
      { x: 0, y: 0 },
      { x: 70, y: 0 },
    ],
  ]);
});

test('spaces the points of a curve evenly', () => {
  const points = getGuideStrokes('S').flat();

  const distances = points
    .slice(1)
    .map((point, index) => getDistance(points[index] ?? point, point));

  expect(Math.max(...distances) - Math.min(...distances)).toBeLessThan(0.05);
});

test('times each stroke after the one before it', () => {
  const timestamps = getGuideStrokes('E')
    .flat()
    .map(({ t }) => t);

  expect(timestamps).toEqual([...new Set(timestamps)].sort((first, second) => first - second));
});
