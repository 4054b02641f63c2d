import { getCharacterEntry } from '../getCharacterEntry';

import modelsByCharacter from './glyphModels.generated.json';
import type { Template } from './template';

/** What `npm run generate:centroids` computes for one character. */
export interface GlyphModel {
  /** The guide, and centroids of handwritten samples. */
  readonly completeTemplates: readonly Template[];
  /** The guide with a stroke or an end missing. */
  readonly partialGuideTemplates: readonly Template[];
  /** Centroids of handwritten samples with their end missing. */
  readonly partialSampleTemplates: readonly Template[];
  /** The other characters that are most easily taken for this one. */
  readonly confusableCharacters: readonly string[];
}

const glyphModels: Readonly<Record<string, GlyphModel>> = modelsByCharacter;

export function getGlyphModel(character: string): GlyphModel {
  return getCharacterEntry(glyphModels, character);
}
