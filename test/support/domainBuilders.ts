import { builtInLevels } from '../../src/content/levels';
import { getGuideStrokes } from '../../src/domain/ink/getGuideStrokes';
import { getGlyph } from '../../src/domain/ink/glyphTable';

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

export function buildMirroredStrokes(character) {
  const { width } = getGlyph(character);
  return getGuideStrokes(character).map((stroke) =>
    stroke.map((point) => ({ ...point, x: width - point.x })),
  );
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
