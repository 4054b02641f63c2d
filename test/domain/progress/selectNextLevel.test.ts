import * as fc from 'fast-check';

import { builtInLevels } from '../../../src/content/levels';
import { selectNextLevel } from '../../../src/domain/progress/selectNextLevel';
import { buildRun, findLevel } from '../../support/domainBuilders';

/** `completedWords` is in the order of play. */
function selectLevel({ completedWords = [], practiceWords = [], ...overrides }) {
  const progressEntries = completedWords.map((word, index) => {
    const levelId = findLevel(word).id;
    const run = buildRun({ writeAttempts: practiceWords.includes(word) ? 3 : 1 });
    return [levelId, { ...run, levelId, stars: 2, completedAt: new Date(index).toISOString() }];
  });
  return selectNextLevel({
    levels: builtInLevels,
    progressByLevelId: new Map(progressEntries),
    hasFullUnlock: false,
    previousLevelId: null,
    selectionCount: 0,
    nowMs: completedWords.length,
    ...overrides,
  });
}

test('starts with the first level', () => {
  expect(selectLevel({}).word).toBe('A');
});

test('selects the first unfinished level', () => {
  expect(selectLevel({ completedWords: ['A', 'C'] }).word).toBe('B');
});

test('alternates between practice and a new level', () => {
  const history = { completedWords: ['A', 'B'], practiceWords: ['A'] };

  const words = [0, 1].map((selectionCount) => selectLevel({ ...history, selectionCount }).word);

  expect(words).toEqual(['A', 'C']);
});

test('does not repeat the last completed level after a restart', () => {
  expect(selectLevel({ completedWords: ['A'], practiceWords: ['A'] }).word).toBe('B');
});

test('selects the least recently played level once every playable level is complete', () => {
  expect(selectLevel({ completedWords: [...'CABDEFGHIJKLMNOP'] }).word).toBe('C');
});

describe('for any history', () => {
  const words = fc.shuffledSubarray(builtInLevels.map((level) => level.word));
  const history = fc.record({
    completedWords: words,
    practiceWords: words,
    previousLevelId: fc.constantFrom(...builtInLevels.slice(0, 20).map((level) => level.id)),
    selectionCount: fc.nat(),
  });

  test('selects a free level without the full unlock', () => {
    const property = fc.property(history, (input) => {
      expect(selectLevel(input).isFree).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });

  test('never selects the previous level', () => {
    const property = fc.property(history, (input) => {
      expect(selectLevel(input).id).not.toBe(input.previousLevelId);
    });
    fc.assert(property, { seed: 1 });
  });
});
