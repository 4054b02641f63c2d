import { assessGlyph, type GlyphAssessment } from '../../src/domain/ink/assessGlyph';
import { classifyGlyph } from '../../src/domain/ink/classifyGlyph';
import { glyphCharacters } from '../../src/domain/ink/glyphTable';
import { isSymmetric } from '../../src/domain/ink/glyphTraits';
import type { Stroke } from '../../src/domain/ink/stroke';

import { fitToGuide, mirrorInk, truncateInk } from './inkTransforms';
import type { Measurement } from './measurement';
import type { InkSample } from './readInkSamples';

const CHARACTER_GROUPS = [
  { name: 'lower case', pattern: /[a-z]/, minAccuracy: 88 },
  { name: 'upper case', pattern: /[A-Z]/, minAccuracy: 93 },
  { name: 'digits', pattern: /\d/, minAccuracy: 97 },
];
const HOMOGLYPH_GROUPS = ['Oo0', 'Il1'];
const PARTIAL_FRACTION = 0.6;

export function measureClassification(samples: readonly InkSample[]): Measurement[] {
  return CHARACTER_GROUPS.map(({ name, pattern, minAccuracy }) => {
    const characters = glyphCharacters.filter((character) => pattern.test(character));
    const results = samples
      .filter(({ label }) => characters.includes(label))
      .map(({ label, strokes }) => classifyGlyph(strokes, characters)[0]?.character === label);
    return { name: `Top-1 accuracy, ${name}`, ...getRate(results, true), min: minAccuracy };
  });
}

export function measureAssessment(samples: readonly InkSample[]): Measurement[] {
  const glyphs = samples
    .filter(({ label }) => label !== '')
    .map(({ label, strokes }) => ({ label, strokes: fitToGuide(strokes, label) }));
  const partialGlyphs = glyphs.map(({ label, strokes }) => ({
    label,
    strokes: truncateInk(strokes, PARTIAL_FRACTION),
  }));

  const correct = glyphs.map(({ label, strokes }) => assessGlyph(strokes, label));
  const other = glyphs.flatMap(({ label, strokes }) =>
    assessAsEach(strokes, getOtherCharacters(label)),
  );
  const mirrored = glyphs
    .filter(({ label }) => !isSymmetric(label))
    .map(({ label, strokes }) => assessGlyph(mirrorInk(strokes), label));
  const partial = partialGlyphs.map(({ label, strokes }) => assessGlyph(strokes, label));
  const enlargedPartial = partialGlyphs.flatMap(({ label, strokes }) =>
    assessAsEach(strokes, [label]),
  );
  const drawings = samples
    .filter(({ label }) => label === '')
    .flatMap(({ strokes }) => assessAsEach(strokes, glyphCharacters));

  return [
    { name: 'Right character is matched', ...getRate(correct, 'matched'), min: 92 },
    { name: 'Other character is matched', ...getRate(other, 'matched'), max: 2 },
    { name: 'Mirror image is matched', ...getRate(mirrored, 'matched'), max: 2 },
    { name: 'Mirror image is reported mirrored', ...getRate(mirrored, 'mirrored'), min: 80 },
    { name: 'First 60% is matched', ...getRate(partial, 'matched'), max: 10 },
    {
      name: 'First 60%, refitted to the guide, is matched',
      ...getRate(enlargedPartial, 'matched'),
      max: 10,
    },
    { name: 'Scribble or doodle is matched', ...getRate(drawings, 'matched'), max: 2.5 },
    { name: 'Right character is reported scribble', ...getRate(correct, 'scribble'), max: 0.3 },
  ];
}

function assessAsEach(
  strokes: readonly Stroke[],
  characters: readonly string[],
): GlyphAssessment[] {
  return characters.map((character) => assessGlyph(fitToGuide(strokes, character), character));
}

/** Excludes both cases of `label` and its homoglyphs. */
function getOtherCharacters(label: string): string[] {
  const homoglyphs = HOMOGLYPH_GROUPS.find((group) => group.includes(label)) ?? '';
  return glyphCharacters.filter(
    (character) =>
      character.toLowerCase() !== label.toLowerCase() && !homoglyphs.includes(character),
  );
}

function getRate<Result>(
  results: readonly Result[],
  expected: NoInfer<Result>,
): Pick<Measurement, 'value' | 'unit' | 'trialCount'> {
  const expectedCount = results.filter((result) => result === expected).length;
  return { value: (100 * expectedCount) / results.length, unit: '%', trialCount: results.length };
}
