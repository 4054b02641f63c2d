import type { Level } from '../../src/domain/levels/level';

import { getPhonemeDistance } from './getPhonemeDistance';
import { listChildPronunciations } from './listChildPronunciations';
import { getPronunciations, type Pronunciation, pronunciationsByWord } from './pronunciations';
import { multiplesOfTen } from './transcriptOverrides';

/** Allows one change of voicing or place, one neighboring vowel, or one added weak consonant. */
const MAX_PHONEME_DISTANCE = 0.5;

/** A near homophone must be this much farther from every other answer, or it is ambiguous. */
const AMBIGUITY_MARGIN = 0.5;

function getWordPronunciations(level: Level): readonly Pronunciation[] {
  // The dictionary also lists the article "a", which sounds like the hesitation "uh".
  return level.word === 'A' ? ['EY'] : getPronunciations(level.word);
}

function getAnswerPronunciations(level: Level): Pronunciation[] {
  const keywordPronunciations = level.keyword === null ? [] : getPronunciations(level.keyword);
  return [...getWordPronunciations(level), ...keywordPronunciations];
}

function getMinDistance(
  sources: readonly Pronunciation[],
  targets: readonly Pronunciation[],
): number {
  return Math.min(
    ...sources.flatMap((source) => targets.map((target) => getPhonemeDistance(source, target))),
  );
}

/** Returns the dictionary words that sound like an answer to `level` and to no `otherLevels`. */
export function deriveTranscripts(level: Level, otherLevels: readonly Level[]): string[] {
  const wordPronunciations = getWordPronunciations(level);
  const answerPronunciations = getAnswerPronunciations(level);
  const acceptedPronunciations = new Set([
    ...answerPronunciations,
    ...answerPronunciations.flatMap(listChildPronunciations),
  ]);
  const competingPronunciations = [
    ...otherLevels.flatMap(getAnswerPronunciations),
    ...multiplesOfTen.flatMap(getPronunciations),
  ];
  // A recognizer has the least context for these, and the spelling rule allows them no edit.
  const acceptsNearHomophones = level.kind === 'letter' || level.kind === 'number';

  function isAccepted(pronunciations: readonly Pronunciation[]): boolean {
    if (pronunciations.some((pronunciation) => acceptedPronunciations.has(pronunciation))) {
      return getMinDistance(pronunciations, competingPronunciations) > 0;
    }
    if (!acceptsNearHomophones) return false;

    const distance = getMinDistance(pronunciations, wordPronunciations);
    return (
      distance <= MAX_PHONEME_DISTANCE &&
      distance + AMBIGUITY_MARGIN < getMinDistance(pronunciations, competingPronunciations)
    );
  }

  return [...pronunciationsByWord]
    .filter(([, pronunciations]) => isAccepted(pronunciations))
    .map(([word]) => word);
}
