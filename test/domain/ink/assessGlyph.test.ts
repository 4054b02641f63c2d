import {
  fitToGuide,
  lengthenStems,
  mapPoints,
  truncateInk,
} from '../../../scripts/ink/inkTransforms';
import { assessGlyph } from '../../../src/domain/ink/assessGlyph';
import { getGuideStrokes } from '../../../src/domain/ink/getGuideStrokes';
import { glyphCharacters } from '../../../src/domain/ink/glyphTable';
import { isStrokeRequired } from '../../../src/domain/ink/glyphTraits';
import type { Point, Stroke } from '../../../src/domain/ink/stroke';

import { buildStroke, moveInk } from './inkBuilders';

const STEM_OF_I = buildStroke([0, 50], [0, 100]);

function findCharactersNotAssessedAs(
  expected: string,
  buildInk: (character: string) => Stroke[],
): string[] {
  return glyphCharacters.filter(
    (character) => assessGlyph(buildInk(character), character) !== expected,
  );
}

test.each([[[]], [[[]]]])('reports %j as empty', (strokes) => {
  expect(assessGlyph(strokes, 'a')).toBe('empty');
});

describe('matched', () => {
  test.each<[string, (point: Point) => Point]>([
    ['at 60% of its size beside the guide', ({ x, y }) => ({ x: 0.6 * x - 30, y: 0.6 * y })],
    ['at 150% of its size', ({ x, y }) => ({ x: 1.5 * x - 15, y: 1.5 * y - 30 })],
    ['leaning right', ({ x, y }) => ({ x: x - 0.25 * (y - 75), y })],
    ['leaning left', ({ x, y }) => ({ x: x + 0.25 * (y - 75), y })],
    [
      'with jitter',
      ({ x, y }) => ({ x: x + 3 * Math.sin(97 * (x + y)), y: y + 3 * Math.sin(89 * (x - y)) }),
    ],
  ])('matches every glyph written %s', (_, mapPoint) => {
    const buildInk = (character: string) => mapPoints(getGuideStrokes(character), mapPoint);

    expect(findCharactersNotAssessedAs('matched', buildInk)).toEqual([]);
  });

  test.each([...'bdghpq'])('matches %s with a long stem and a small bowl', (character) => {
    const strokes = fitToGuide(lengthenStems(getGuideStrokes(character), 2.4), character);

    expect(assessGlyph(strokes, character)).toBe('matched');
  });

  test.each([...'IJu'])('matches %s without its optional strokes', (character) => {
    expect(assessGlyph(getGuideStrokes(character).slice(0, 1), character)).toBe('matched');
  });

  test.each([
    ['a tap', buildStroke([0, 25])],
    ['a tap to one side', buildStroke([14, 30])],
    ['a dash', buildStroke([-6, 25], [6, 25])],
    ['a ring', buildStroke([0, 15], [9, 24], [0, 33], [-9, 24], [0, 15])],
  ])('accepts %s as the dot of i', (_, dot) => {
    expect(assessGlyph([STEM_OF_I, dot], 'i')).toBe('matched');
  });

  test.each([
    ['tap', buildStroke([-45, 155])],
    ['tap that slid', buildStroke([-45, 155], [-42, 157])],
  ])('ignores an accidental %s beside any glyph', (_, tap) => {
    const buildInk = (character: string) => [tap, ...getGuideStrokes(character)];

    expect(findCharactersNotAssessedAs('matched', buildInk)).toEqual([]);
  });
});

describe('incomplete', () => {
  test.each([0.2, 0.4, 0.6])('reports the first %d of every guide as incomplete', (fraction) => {
    const buildInk = (character: string) =>
      truncateInk(
        getGuideStrokes(character).filter((_, index) => isStrokeRequired(character, index)),
        fraction,
      );

    expect(findCharactersNotAssessedAs('incomplete', buildInk)).toEqual([]);
  });

  test.each(
    ['lb', 'PB', 'PR', 'FE', 'OQ', 'CG', 'nm', 'rn', 'oa', 'co', 'vw'].map((pair) => [...pair]),
  )('reports %s on the way to %s as incomplete', (written, expected) => {
    expect(assessGlyph(getGuideStrokes(written), expected)).toBe('incomplete');
  });

  test('reports F beside the guide of E as incomplete', () => {
    expect(assessGlyph(moveInk(getGuideStrokes('F'), 40, 20), 'E')).toBe('incomplete');
  });

  test('does not take a tap below the stem for the dot of i', () => {
    expect(assessGlyph([STEM_OF_I, buildStroke([0, 125])], 'i')).toBe('incomplete');
  });
});

describe('another character', () => {
  test.each(['bd', 'db', 'qp'].map((pair) => [...pair]))(
    'reports %s for %s as mirrored',
    (written, expected) => {
      expect(assessGlyph(getGuideStrokes(written), expected)).toBe('mirrored');
    },
  );

  test.each(
    ['XA', 'OA', 'VA', 'HA', 'TB', 'WM', 'ZN', 'xo', 'pb', 'un', 'td', 'kg', '69', '71', '4u'].map(
      (pair) => [...pair],
    ),
  )('reports %s for %s as mismatched', (written, expected) => {
    const strokes = fitToGuide(getGuideStrokes(written), expected);

    expect(assessGlyph(strokes, expected)).toBe('mismatched');
  });
});

describe('scribble', () => {
  test('reports ten laps of O as a scribble', () => {
    const strokes = Array.from({ length: 10 }, () => getGuideStrokes('O')).flat();

    expect(assessGlyph(strokes, 'O')).toBe('scribble');
  });

  test('reports a spiral that fills O as a scribble', () => {
    const spiral = Array.from({ length: 100 }, (_, index) => ({
      x: 47 + (index / 2) * Math.cos(index / 4),
      y: 50 + (index / 2) * Math.sin(index / 4),
      t: index,
    }));

    expect(assessGlyph([spiral], 'O')).toBe('scribble');
  });
});
