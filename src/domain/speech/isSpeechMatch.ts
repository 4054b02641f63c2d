import type { Level } from '../levels/level';

import { fillers, keywordConnectors, trailingFillers } from './fillers';
import { isSpellingMatch } from './isSpellingMatch';
import { listPlurals } from './listPlurals';
import { normalizeTranscript } from './normalizeTranscript';

type PhrasePredicate = (normalizedPhrase: string) => boolean;

/** Bounds the search for a phrase inside a transcript, so that matching takes linear time. */
const MAX_PHRASE_TOKEN_COUNT = 4;

/** Would otherwise parse as the article "a" and the letter B. */
const ALPHABET_PREFIX = 'a b';

function createAnswerPredicate(level: Level): PhrasePredicate {
  const exactAnswers = [level.word, level.spokenAs, level.keyword]
    .filter((text) => text !== null)
    .filter((text) => normalizeTranscript(text) !== '')
    .flatMap((text) => [text, ...listPlurals(text)])
    .map(normalizeTranscript);

  return (phrase) =>
    isSpellingMatch(phrase, level.word) ||
    exactAnswers.includes(phrase) ||
    level.acceptedTranscripts.includes(phrase);
}

function createFillerPredicate(level: Level): PhrasePredicate {
  return (phrase) =>
    fillers.has(phrase) || (level.keyword !== null && keywordConnectors.has(phrase));
}

/** Splits `transcript` into the longest known phrases. Returns none if any token is unknown. */
function splitIntoPhrases(transcript: string, isKnownPhrase: PhrasePredicate): string[] {
  const tokens = transcript.split(' ');
  const phrases: string[] = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    const phraseTokens = tokens.slice(startIndex, startIndex + MAX_PHRASE_TOKEN_COUNT);
    while (phraseTokens.length > 0 && !isKnownPhrase(phraseTokens.join(' '))) phraseTokens.pop();
    if (phraseTokens.length === 0) return [];

    phrases.push(phraseTokens.join(' '));
    startIndex += phraseTokens.length;
  }
  return phrases;
}

/**
 * Returns whether any of the recognizer's alternatives in `transcripts` consists of answers to
 * `level` and optional fillers. Any other word rejects that alternative, which is why reciting the
 * alphabet or counting never matches.
 */
export function isSpeechMatch(transcripts: readonly string[], level: Level): boolean {
  const isAnswer = createAnswerPredicate(level);
  const isFiller = createFillerPredicate(level);
  const isKnownPhrase: PhrasePredicate = (phrase) => isAnswer(phrase) || isFiller(phrase);

  return transcripts.map(normalizeTranscript).some((transcript) => {
    if (isAnswer(transcript)) return true;
    if (transcript === ALPHABET_PREFIX) return false;

    const phrases = splitIntoPhrases(transcript, isKnownPhrase);
    const finalPhrase = phrases
      .filter((phrase) => isAnswer(phrase) || !trailingFillers.has(phrase))
      .pop();
    return finalPhrase !== undefined && isAnswer(finalPhrase);
  });
}
