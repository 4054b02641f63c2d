import * as fc from 'fast-check';

import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { getNextStrokeStart } from '../../../src/domain/ink/getNextStrokeStart';
import { glyphCharacters } from '../../../src/domain/ink/glyphTable';
import { createStrokeStart } from '../../../src/domain/ink/strokeStart';

import { arbitraryTrace, buildStroke, moveInk, SEEDED_RUNS } from './inkBuilders';

describe.each(glyphCharacters)('%s', (character) => {
  test.each([
    [0, 0],
    [6, -5],
  ])('visits each stroke start, then none, for a trace offset by (%i, %i)', (offsetX, offsetY) => {
    const strokes = moveInk(getGuideStrokes(character), offsetX, offsetY);

    const starts = Array.from({ length: strokes.length + 1 }, (_, strokeCount) =>
      getNextStrokeStart(strokes.slice(0, strokeCount), character),
    );

    expect(starts).toEqual([...getGuideStrokes(character).map(createStrokeStart), null]);
  });

  test('returns null after an unsteady trace', () => {
    fc.assert(
      fc.property(arbitraryTrace(getGuideStrokes(character)), (strokes) => {
        expect(getNextStrokeStart(strokes, character)).toBeNull();
      }),
      SEEDED_RUNS,
    );
  });
});

test('resumes where the finger lifted in the middle of a stroke', () => {
  const start = getNextStrokeStart([buildStroke([0, 0], [0, 100], [21, 100])], 'L');

  expect(start).toEqual({ x: expect.closeTo(20), y: 100, angleDegrees: 0 });
});

test('returns to the first stroke when a later one was written first', () => {
  expect(getNextStrokeStart(getGuideStrokes('T').slice(1), 'T')).toMatchObject({ x: 35, y: 0 });
});

test('ignores ink away from the guide', () => {
  expect(getNextStrokeStart([buildStroke([60, 0], [60, 100])], 'l')).toMatchObject({ x: 0, y: 0 });
});

test('counts a tap as the dot of i', () => {
  expect(
    getNextStrokeStart([buildStroke([0, 50], [0, 100]), buildStroke([4, 20])], 'i'),
  ).toBeNull();
});
