import type { Features } from './extractFeatures';

/**
 * Features stored as one ASCII character each. A string takes a quarter of the bytecode of a number
 * array and is read in place, so nothing is decoded at import or in the first call.
 */
export type Template = string;

const ZERO_CHARACTER_CODE = '#'.charCodeAt(0);
const QUANTIZATION_SCALE = 150;

export function encodeTemplate(features: Features): Template {
  return String.fromCharCode(
    ...features.map((value) => ZERO_CHARACTER_CODE + Math.round(value * QUANTIZATION_SCALE)),
  );
}

/**
 * Returns the highest cosine similarity, from 0 to about 1, of `features` to one of `templates`.
 */
export function getBestSimilarity(features: Features, templates: readonly Template[]): number {
  const featureCount = features.length;
  let bestProduct = 0;
  for (const template of templates) {
    let product = 0;
    for (let index = 0; index < featureCount; index++) {
      const value = features[index];
      if (value) {
        product += value * (template.charCodeAt(index) - ZERO_CHARACTER_CODE);
      }
    }
    bestProduct = Math.max(bestProduct, product);
  }
  return bestProduct / QUANTIZATION_SCALE;
}
