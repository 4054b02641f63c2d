import { getSubstitutionCost } from './getSubstitutionCost';
import type { Pronunciation } from './pronunciations';

const WEAK_CONSONANT_COST = 0.5;

/** A breath before a word sounds like H, and an abrupt end sounds like an unreleased T or D. */
function listWeakConsonantVariants(pronunciation: Pronunciation): Pronunciation[] {
  return [`HH ${pronunciation}`, `${pronunciation} T`, `${pronunciation} D`];
}

/**
 * Returns the cost of hearing `spoken` as `heard`, through substitutions or one added weak
 * consonant. Any other difference in length costs Infinity.
 */
export function getPhonemeDistance(heard: Pronunciation, spoken: Pronunciation): number {
  if (listWeakConsonantVariants(spoken).includes(heard)) return WEAK_CONSONANT_COST;

  const heardPhonemes = heard.split(' ');
  const spokenPhonemes = spoken.split(' ');
  if (heardPhonemes.length !== spokenPhonemes.length) return Infinity;
  return heardPhonemes.reduce(
    (distance, phoneme, index) =>
      distance + getSubstitutionCost(phoneme, spokenPhonemes[index] ?? ''),
    0,
  );
}
