import { getGlyph } from '../../../src/domain/ink/glyphTable';
import type { Drawing } from '../../../src/domain/worksheets/drawing';
import { drawTracingLines } from '../../../src/domain/worksheets/drawTracingLines';
import { worksheetPalette } from '../../../src/domain/worksheets/worksheetPalette';

function getPaths(drawing: Drawing, colorName: keyof typeof worksheetPalette) {
  return drawing.paths.filter((path) => path.stroke === worksheetPalette[colorName]);
}

test('draws each letter from the glyph table and skips spaces', () => {
  const expectedPaths = [...'MaryJane'].map((character) =>
    getGlyph(character).strokePaths.join(''),
  );

  expect(getPaths(drawTracingLines('Mary Jane'), 'dots').map(({ d }) => d)).toEqual(expectedPaths);
});

test('repeats a short word along the line', () => {
  expect(getPaths(drawTracingLines('red'), 'dots')).toHaveLength(9);
});

test('gives every letter a start marker', () => {
  expect(getPaths(drawTracingLines('elephant'), 'startMarker')).toHaveLength(8);
});

test('rules a second line for writing without a guide', () => {
  expect(getPaths(drawTracingLines('A'), 'baseline')).toHaveLength(2);
});

test('keeps the last letter of the widest word inside the drawing', () => {
  const drawing = drawTracingLines('W'.repeat(12));

  const [lastLetterX] = getPaths(drawing, 'dots')[11].transform.match(/[\d.]+/);

  expect(Number(lastLetterX) + getGlyph('W').width).toBeLessThan(drawing.width);
});
