import { extractFeatures, type Features } from '../../src/domain/ink/features/extractFeatures';
import { extractSkeleton } from '../../src/domain/ink/features/extractSkeleton';
import type { GlyphModel } from '../../src/domain/ink/features/glyphModel';
import {
  encodeTemplate,
  getBestSimilarity,
  type Template,
} from '../../src/domain/ink/features/template';
import { glyphCharacters } from '../../src/domain/ink/glyphTable';
import type { Stroke } from '../../src/domain/ink/stroke';

import { findCentroids, getCentroid } from './findCentroids';
import {
  getCompleteGuides,
  getGuidesWithoutOneStroke,
  getLongStemmedForms,
  getTruncatedGuides,
} from './guideVariants';
import { fitToGuide, rotateInk, truncateInk } from './inkTransforms';
import type { InkSample } from './readInkSamples';
import { simulateTraces } from './simulateTraces';

const COMPLETE_CENTROID_COUNT = 8;
const LONG_STEMMED_CENTROID_COUNT = 3;
const PARTIAL_CENTROID_COUNT = 3;
const CONFUSABLE_CHARACTER_COUNT = 20;

/** Rotated copies of each sample stand in for writers who tilt the screen. */
const ROTATIONS_RADIANS = [0, -0.15, 0.15];
/** The fraction of a sample's length that its partial version keeps. */
const PARTIAL_SAMPLE_FRACTION = 0.6;
/** A part that is more similar than this to the whole guide, such as half of l, is no evidence. */
const MAX_PARTIAL_SIMILARITY = 0.94;

/** Characters that handwriting tells apart only by size, position or context. */
const SAME_SHAPE_GROUPS = 'Oo0 Il1 Cc Jj Kk Pp Ss Uu Vv Ww Xx Yy Zz'.split(' ');

interface GlyphClass {
  readonly character: string;
  readonly inks: readonly (readonly Stroke[])[];
  readonly guideVectors: readonly Features[];
  readonly completeVectors: readonly Features[];
}

export function fitGlyphModels(samples: readonly InkSample[]): Record<string, GlyphModel> {
  const classes = glyphCharacters.map((character) => createGlyphClass(character, samples));
  return Object.fromEntries(
    classes.map((glyphClass) => [glyphClass.character, fitGlyphModel(glyphClass, classes)]),
  );
}

function createGlyphClass(character: string, samples: readonly InkSample[]): GlyphClass {
  const guides = getCompleteGuides(character);
  const guideVectors = [...guides.map(getFeatures), ...guides.map(getTraceCentroid)];
  const inks = samples
    .filter(({ label }) => label === character)
    .map(({ strokes }) => fitToGuide(strokes, character));
  const rotatedInks = inks.flatMap((strokes) =>
    ROTATIONS_RADIANS.map((angle) => rotateInk(strokes, angle)),
  );
  const longStemmedInks = inks.flatMap((strokes) => getLongStemmedForms(strokes, character));
  const completeVectors = [
    ...guideVectors,
    ...findCentroids(rotatedInks.map(getFeatures), COMPLETE_CENTROID_COUNT),
    ...findCentroids(longStemmedInks.map(getFeatures), LONG_STEMMED_CENTROID_COUNT),
  ];
  return { character, inks, guideVectors, completeVectors };
}

function fitGlyphModel(glyphClass: GlyphClass, classes: readonly GlyphClass[]): GlyphModel {
  const { character, inks, guideVectors, completeVectors } = glyphClass;
  const completeTemplates = completeVectors.map(encodeTemplate);
  const differsFromGuide = (vector: Features): boolean =>
    getBestSimilarity(vector, guideVectors.map(encodeTemplate)) <= MAX_PARTIAL_SIMILARITY;
  const partialInks = inks.map((strokes) => truncateInk(strokes, PARTIAL_SAMPLE_FRACTION));
  return {
    completeTemplates,
    partialGuideTemplates: [
      ...getGuidesWithoutOneStroke(character).map(getTraceCentroid),
      ...getTruncatedGuides(character).map(getTraceCentroid).filter(differsFromGuide),
    ].map(encodeTemplate),
    partialSampleTemplates: findCentroids(partialInks.map(getFeatures), PARTIAL_CENTROID_COUNT)
      .filter(differsFromGuide)
      .map(encodeTemplate),
    confusableCharacters: findMostSimilarCharacters(
      completeTemplates,
      classes.filter((other) => !haveSameShape(character, other.character)),
    ),
  };
}

function findMostSimilarCharacters(
  templates: readonly Template[],
  classes: readonly GlyphClass[],
): string[] {
  return classes
    .map(({ character, completeVectors }) => ({
      character,
      similarity: Math.max(
        ...completeVectors.map((vector) => getBestSimilarity(vector, templates)),
      ),
    }))
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, CONFUSABLE_CHARACTER_COUNT)
    .map(({ character }) => character);
}

/** The dot of i has its own check, so resembling l does not count against an i. */
function haveSameShape(character: string, other: string): boolean {
  const shape = character === 'i' ? 'l' : character;
  return (
    other === character ||
    SAME_SHAPE_GROUPS.some((group) => group.includes(shape) && group.includes(other))
  );
}

function getTraceCentroid(guideStrokes: readonly Stroke[]): Features {
  return getCentroid(simulateTraces(guideStrokes).map(getFeatures));
}

function getFeatures(strokes: readonly Stroke[]): Features {
  return extractFeatures(extractSkeleton(strokes).segments);
}
