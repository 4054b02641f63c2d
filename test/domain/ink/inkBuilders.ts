import * as fc from 'fast-check';

import { mapPoints } from '../../../scripts/ink/inkTransforms';
import type { InkBounds } from '../../../src/domain/ink/geometry/getInkBounds';
import { resampleStroke } from '../../../src/domain/ink/geometry/resampleStroke';
import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { layOutInkLine } from '../../../src/domain/ink/layOutInkLine';
import type { Stroke } from '../../../src/domain/ink/stroke';

export const SEEDED_RUNS = { seed: 1, numRuns: 20 };

export function buildStroke(...vertices: (readonly [number, number])[]): Stroke {
  return vertices.map(([x, y], index) => ({ x, y, t: 16 * index }));
}

export function moveInk(strokes: readonly Stroke[], offsetX: number, offsetY: number): Stroke[] {
  return mapPoints(strokes, ({ x, y }) => ({ x: x + offsetX, y: y + offsetY }));
}

/** Traces each character of `text` `passCount` times and lays the result out on one line. */
export function buildLine(text: string, passCount = 1): Stroke[] {
  return layOutInkLine(
    [...text].map((character) => ({
      character,
      strokes:
        character === ' '
          ? []
          : Array.from({ length: passCount }, () => getGuideStrokes(character)).flat(),
    })),
  );
}

/** Colors in `bounds` with one zigzag, whose passes run along `axis`. */
export function buildZigzag(
  { minX, minY, width, height }: InkBounds,
  passCount: number,
  axis: 'x' | 'y',
): Stroke {
  const vertices = Array.from({ length: passCount + 1 }, (_, index) => {
    const [along, across] = [index % 2, index / passCount];
    const [fractionX, fractionY] = axis === 'x' ? [along, across] : [across, along];
    return [minX + fractionX * width, minY + fractionY * height] as const;
  });
  return resampleStroke(buildStroke(...vertices), 3);
}

export function arbitraryNumber(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.nat(1000)).map((step) => min + ((max - min) * step) / 1000);
}

/**
 * Traces of `guideStrokes` with wobble, an offset, any order and direction, lifts and up to 3
 * retraces.
 */
export function arbitraryTrace(guideStrokes: readonly Stroke[]): fc.Arbitrary<Stroke[]> {
  const arbitraryPieces = fc
    .tuple(
      ...guideStrokes.map((stroke) =>
        fc.array(arbitraryPass(stroke), { minLength: 1, maxLength: 4 }),
      ),
    )
    .map((passesByStroke) => passesByStroke.flat(2))
    .chain((pieces) => fc.shuffledSubarray(pieces, { minLength: pieces.length }));
  return fc
    .tuple(arbitraryPieces, arbitraryNumber(-10, 10), arbitraryNumber(-10, 10))
    .map(([pieces, offsetX, offsetY]) => moveInk(pieces, offsetX, offsetY));
}

function arbitraryPass(stroke: Stroke): fc.Arbitrary<Stroke[]> {
  return fc
    .record({
      getWobbleX: arbitraryWobble(),
      getWobbleY: arbitraryWobble(),
      isReversed: fc.boolean(),
      liftIndexes: fc.array(fc.nat(stroke.length - 1), { maxLength: 3 }),
    })
    .map(({ getWobbleX, getWobbleY, isReversed, liftIndexes }) => {
      const points = (isReversed ? [...stroke].reverse() : stroke).map(({ x, y }, index) => ({
        x: x + getWobbleX(index),
        y: y + getWobbleY(index),
        t: 16 * index,
      }));
      const startIndexes = [0, ...liftIndexes].sort((first, second) => first - second);
      return startIndexes.map((startIndex, index) =>
        points.slice(startIndex, (startIndexes[index + 1] ?? points.length) + 1),
      );
    });
}

function arbitraryWobble(): fc.Arbitrary<(pointIndex: number) => number> {
  return fc
    .tuple(arbitraryNumber(0, 3), arbitraryNumber(0.05, 0.35), arbitraryNumber(0, 2 * Math.PI))
    .map(
      ([amplitude, frequency, phase]) =>
        (pointIndex) =>
          amplitude * Math.sin(frequency * pointIndex + phase),
    );
}
