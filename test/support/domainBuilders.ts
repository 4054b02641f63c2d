import { builtInLevels } from '../../src/content/levels';

import { createScribble } from './levelPlay/sampleInk';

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

/** `createScribble` with timestamps, as the stores receive it. */
export function buildScribbleStrokes() {
  return createScribble().map((stroke) =>
    stroke.map((point, index) => ({ ...point, t: index * 40 })),
  );
}
