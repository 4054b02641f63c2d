import { builtInLevels } from '../../src/content/levels';

export function findLevel(word) {
  return builtInLevels.find((level) => level.word === word);
}

/** A run without a miss, unless `overrides` says otherwise. */
export function buildRun(overrides = {}) {
  return {
    speakOutcome: 'matched',
    speakAttempts: 1,
    writeOutcome: 'matched',
    writeAttempts: 1,
    mirroredCharacters: [],
    ...overrides,
  };
}

export function buildListDraft(name, words) {
  return { id: null, name, words: words.map((text) => ({ id: null, text, spokenAs: null })) };
}

/** A dense zigzag over the whole guide. */
export function buildScribbleStrokes() {
  return [
    Array.from({ length: 40 }, (_, index) => ({
      x: (index % 2) * 80,
      y: index * 3,
      t: index * 40,
    })),
  ];
}
