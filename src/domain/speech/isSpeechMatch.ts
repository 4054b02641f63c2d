import type { Level } from '../levels/level';

import { fillers, keywordConnectors, trailingFillers } from './fillers';
import { isSpellingMatch } from './isSpellingMatch';
import { listHomophones } from './listHomophones';
import { listPlurals } from './listPlurals';
import { normalizeTranscript } from './normalizeTranscript';

type PhrasePredicate = (normalizedPhrase: string) => boolean;

/** Bounds the search for a phrase inside a transcript, so that matching takes linear time. */
const MAX_PHRASE_TOKEN_COUNT = 4;

/**
 * A letter's sentence whose letter was heard as a word: "ace for apple", "he is for egg". The group
 * is the keyword. A first token of one character is another letter, so the pattern excludes it.
 */
const MISHEARD_SENTENCE_PATTERN = /^[a-z]{2,} (?:is )?(?:for|4|in) ([a-z]+)$/;

function createAnswerPredicate(level: Level): PhrasePredicate {
  const exactAnswers = [level.word, level.spokenAs, level.keyword]
    .filter((text) => text !== null)
    .filter((text) => normalizeTranscript(text) !== '')
    .flatMap((text) => [text, ...listPlurals(text)])
    .map(normalizeTranscript);
  const alternativeAnswers =
    level.kind === 'custom'
      ? listHomophones(normalizeTranscript(level.word))
      : level.acceptedTranscripts;

  return (phrase) =>
    isSpellingMatch(phrase, level.word) ||
    exactAnswers.includes(phrase) ||
    alternativeAnswers.includes(phrase);
}

function createFillerPredicate(level: Level): PhrasePredicate {
  return (phrase) =>
    fillers.has(phrase) || (level.keyword !== null && keywordConnectors.has(phrase));
}

function isMisheardSentence(normalizedText: string, level: Level): boolean {
  return MISHEARD_SENTENCE_PATTERN.exec(normalizedText)?.[1] === level.keyword;
}

/** "A B" starts the alphabet. Only its case shows that "a B" is an article and the letter. */
function isAlphabetPrefix(transcript: string): boolean {
  return normalizeTranscript(transcript) === 'a b' && !transcript.includes('a B');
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

  return transcripts.some((transcript) => {
    const normalizedText = normalizeTranscript(transcript);
    if (isAnswer(normalizedText) || isMisheardSentence(normalizedText, level)) return true;
    if (isAlphabetPrefix(transcript)) return false;

    const phrases = splitIntoPhrases(normalizedText, isKnownPhrase);
    const finalPhrase = phrases
      .filter((phrase) => isAnswer(phrase) || !trailingFillers.has(phrase))
      .pop();
    return finalPhrase !== undefined && isAnswer(finalPhrase);
  });
}
