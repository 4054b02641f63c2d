import type { DeviceOptions } from '../app/createDevice';

import { buildWritingSample } from './buildWritingSample';

const writtenWordsByLevelId = {
  ...Object.fromEntries([...'ABCDEFGHI'].map((word) => [`alphabet-${word.toLowerCase()}`, word])),
  'numbers-1': '1',
  'numbers-2': '2',
  'animals-cat': 'cat',
  'animals-dog': 'dog',
  'animals-pig': 'pig',
  'animals-cow': 'cow',
  'animals-elephant': 'elephant',
  'list-family-mia': 'Mia',
  'list-family-hippopotamus': 'hippopotamus',
};

/** A purchased app after some weeks of play, with three levels that need practice. */
export const playedDevice: DeviceOptions = {
  isOwned: true,
  wordLists: [
    { name: 'Family', words: ['Mia', 'hippopotamus', 'Mary Jane', 'WOMANWOMANWO', 'Dad'] },
    { name: 'Wednesday Morning Summer Words', words: ['sun', 'sand'] },
  ],
  progress: {
    ...Object.fromEntries(Object.keys(writtenWordsByLevelId).map((levelId) => [levelId, {}])),
    'alphabet-g': { stars: 2, writeAttempts: 4 },
    'numbers-3': { stars: 1, speakOutcome: 'fallback', writeOutcome: 'skipped', writeAttempts: 4 },
    'animals-dog': { speakAttempts: 2, writeAttempts: 2, mirroredCharacters: ['d'] },
  },
  writingSamples: Object.fromEntries(
    Object.entries(writtenWordsByLevelId).map(([levelId, word]) => [
      levelId,
      {
        first: buildWritingSample(word, { writtenAt: '2026-01-28T12:00:00.000Z', deviation: 5 }),
        latest: buildWritingSample(word, { deviation: 1.5 }),
      },
    ]),
  ),
};
