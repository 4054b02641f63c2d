import * as fc from 'fast-check';

import { mirrorInk } from '../../../scripts/ink/inkTransforms';
import { assessGlyph } from '../../../src/domain/ink/assessGlyph';
import { getInkBounds } from '../../../src/domain/ink/geometry/getInkBounds';
import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { glyphCharacters } from '../../../src/domain/ink/glyphTable';
import { isStrokeRequired, isSymmetric } from '../../../src/domain/ink/glyphTraits';
import type { Stroke } from '../../../src/domain/ink/stroke';

import {
  arbitraryNumber,
  arbitraryTrace,
  buildStroke,
  buildZigzag,
  SEEDED_RUNS,
} from './inkBuilders';

const CANVAS_BOUNDS = { minX: -50, minY: -20, width: 180, height: 180 };
const GUIDE_HALF_WIDTH = 10;

describe.each(glyphCharacters)('%s', (character) => {
  const guideStrokes = getGuideStrokes(character);
  const requiredIndexes = [...guideStrokes.keys()].filter((index) =>
    isStrokeRequired(character, index),
  );

  function expectAssessments(arbitraryInk: fc.Arbitrary<Stroke[]>, expected: string[]): void {
    fc.assert(
      fc.property(arbitraryInk, (strokes) => {
        expect(expected).toContain(assessGlyph(strokes, character));
      }),
      SEEDED_RUNS,
    );
  }

  test('matches an unsteady trace', () => {
    expectAssessments(arbitraryTrace(guideStrokes), ['matched']);
  });

  if (guideStrokes.length > 1) {
    test.each(requiredIndexes)(
      'reports a trace without stroke %i as incomplete',
      (omittedIndex) => {
        const remainingStrokes = guideStrokes.filter((_, index) => index !== omittedIndex);

        expectAssessments(arbitraryTrace(remainingStrokes), ['incomplete']);
      },
    );
  }

  if (!isSymmetric(character)) {
    test('reports a mirrored trace as mirrored', () => {
      expectAssessments(arbitraryTrace(mirrorInk(guideStrokes)), ['mirrored']);
    });
  }

  test('reports a tiny flick as incomplete', () => {
    const arbitraryFlick = fc
      .tuple(arbitraryNumber(-10, 10), arbitraryNumber(-14, 14))
      .map(([width, height]) => [buildStroke([0, 75], [width, 75 + height])]);

    expectAssessments(arbitraryFlick, ['incomplete']);
  });

  test('refuses a colored-in guide', () => {
    const { minX, minY, width, height } = getInkBounds(guideStrokes);
    const bounds = {
      minX: minX - GUIDE_HALF_WIDTH,
      minY,
      width: width + 2 * GUIDE_HALF_WIDTH,
      height,
    };

    expectAssessments(arbitraryFill(bounds), ['scribble', 'mismatched', 'incomplete']);
  });

  test('reports a colored-in canvas as a scribble', () => {
    expectAssessments(arbitraryFill(CANVAS_BOUNDS), ['scribble']);
  });

  test('reports one point or identical points as incomplete', () => {
    const arbitraryTap = fc
      .tuple(arbitraryNumber(-50, 150), arbitraryNumber(-50, 150), fc.integer({ min: 1, max: 5 }))
      .map(([x, y, length]) => [Array.from({ length }, () => ({ x, y, t: 0 }))]);

    expectAssessments(arbitraryTap, ['incomplete']);
  });
});

function arbitraryFill(bounds: typeof CANVAS_BOUNDS): fc.Arbitrary<Stroke[]> {
  return fc
    .tuple(fc.integer({ min: 10, max: 40 }), fc.constantFrom('x', 'y'))
    .map(([passCount, axis]) => [buildZigzag(bounds, passCount, axis)]);
}
