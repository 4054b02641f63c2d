import { excludedWords } from '../../scripts/speech/transcriptOverrides';
import generatedTranscripts from '../../src/content/acceptedTranscripts.generated.json';
import { builtInLevels } from '../../src/content/levels';
import type { Level } from '../../src/domain/levels/level';
import { isSpeechMatch } from '../../src/domain/speech/isSpeechMatch';
import { isSpellingMatch } from '../../src/domain/speech/isSpellingMatch';
import { normalizeTranscript } from '../../src/domain/speech/normalizeTranscript';

const allTranscripts = builtInLevels.flatMap((level) => level.acceptedTranscripts);

function listAnswersOfOtherLevels(level: Level): string[] {
  return builtInLevels
    .filter(({ id, categoryId }) => categoryId === level.categoryId && id !== level.id)
    .flatMap(({ word, spokenAs, keyword, acceptedTranscripts }) => [
      word,
      spokenAs,
      keyword,
      ...acceptedTranscripts,
    ])
    .filter((answer) => answer !== null);
}

test('the generated file has an entry for each level', () => {
  expect(Object.keys(generatedTranscripts)).toEqual(builtInLevels.map((level) => level.id));
});

test('every accepted transcript is normalized', () => {
  expect(allTranscripts.map(normalizeTranscript)).toEqual(allTranscripts);
});

test('no accepted transcript is an excluded word', () => {
  expect(allTranscripts.filter((transcript) => excludedWords.has(transcript))).toEqual([]);
});

test.each(builtInLevels)(
  '$id accepts no other level of its category, except by spelling',
  (level) => {
    const acceptedAnswers = listAnswersOfOtherLevels(level)
      .filter((answer) => !isSpellingMatch(normalizeTranscript(answer), level.word))
      .filter((answer) => isSpeechMatch([answer], level));

    expect(acceptedAnswers).toEqual([]);
  },
);
