import { extractFeatures } from './features/extractFeatures';
import { extractSkeleton } from './features/extractSkeleton';
import { getGlyphModel } from './features/glyphModel';
import { getBestSimilarity } from './features/template';
import type { Stroke } from './stroke';

interface GlyphCandidate {
  readonly character: string;
  /** Cosine similarity to the character's nearest template, from 0 to about 1. */
  readonly score: number;
}

/**
 * Ranks `characters` by how much `strokes` resemble them, best first, at any position and size.
 * The preview and the benchmark call it. The app uses the same templates through `assessGlyph`.
 */
export function classifyGlyph(
  strokes: readonly Stroke[],
  characters: readonly string[],
): GlyphCandidate[] {
  const features = extractFeatures(extractSkeleton(strokes).segments);
  return characters
    .map((character) => ({
      character,
      score: getBestSimilarity(features, getGlyphModel(character).completeTemplates),
    }))
    .sort((first, second) => second.score - first.score);
}
