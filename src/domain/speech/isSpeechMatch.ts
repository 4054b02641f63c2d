import { distance as getEditDistance } from 'fastest-levenshtein';

import { normalizeTranscript } from './normalizeTranscript';
import type { Level } from '../levels/level';

const MIN_FUZZY_MATCH_LENGTH = 4;

/** Returns whether any of the recognizer's alternatives counts as saying the word of `level`. */
export function isSpeechMatch(transcripts: readonly string[], level: Level): boolean {
  const word = normalizeTranscript(level.word);
  const answers = [level.word, level.spokenAs, level.keyword, ...level.acceptedTranscripts]
    .filter((answer) => answer !== null)
    .map(normalizeTranscript);
  return transcripts
    .map(normalizeTranscript)
    .some(
      (transcript) =>
        answers.includes(transcript) ||
        (word.length >= MIN_FUZZY_MATCH_LENGTH && getEditDistance(transcript, word) <= 1),
    );
}
