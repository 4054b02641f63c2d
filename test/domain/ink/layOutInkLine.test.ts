import { layOutInkLine } from '../../../src/domain/ink/layOutInkLine';

import { buildStroke } from './inkBuilders';

const SLASH = { character: 'l', strokes: [buildStroke([-10, 100], [20, 5])] };

function getXCoordinates(glyphInks: Parameters<typeof layOutInkLine>[0]): number[] {
  return layOutInkLine(glyphInks)
    .flat()
    .map(({ x }) => x);
}

test('separates the glyphs by a gap, from x = 0', () => {
  expect(getXCoordinates([SLASH, SLASH])).toEqual([0, 30, 50, 80]);
});

test('widens the gap at a space', () => {
  expect(getXCoordinates([SLASH, { character: ' ', strokes: [] }, SLASH])).toEqual([
    0, 30, 94, 124,
  ]);
});

test('leaves no room for a glyph without ink', () => {
  expect(getXCoordinates([SLASH, { character: 'a', strokes: [[]] }, SLASH])).toEqual([
    0, 30, 50, 80,
  ]);
});

test('keeps the y coordinates', () => {
  expect(layOutInkLine([SLASH])).toMatchObject([[{ y: 100 }, { y: 5 }]]);
});

test('orders the timestamps when the first glyph was written last', () => {
  const rewrittenStrokes = SLASH.strokes.map((stroke) =>
    stroke.map((point) => ({ ...point, t: point.t + 9000 })),
  );

  const line = layOutInkLine([{ ...SLASH, strokes: rewrittenStrokes }, SLASH]);

  expect(line.flat().map(({ t }) => t)).toEqual([0, 16, 216, 232]);
});
