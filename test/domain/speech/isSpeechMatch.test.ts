import * as fc from 'fast-check';

import { builtInLevels } from '../../../src/content/levels';
import type { Level } from '../../../src/domain/levels/level';
import { isSpeechMatch } from '../../../src/domain/speech/isSpeechMatch';
import { findLevel } from '../../support/domainBuilders';

function buildCustomLevel(word: string, spokenAs: string | null = null): Level {
  return { ...findLevel('cat'), kind: 'custom', word, spokenAs, acceptedTranscripts: [] };
}

/** For each kind of transcript, examples as `{ transcript: word of the level }`. */
type Examples = Record<string, Record<string, string>>;

const acceptedExamples: Examples = {
  'the word in any case and punctuation': { 'Cat!': 'cat', ' b. ': 'B', 'C-A-T': 'cat' },
  'a number as digits or as a word': { 12: '12', Twelve: '12', 'four teen': '14' },
  'one edit from a long word': { dock: 'duck', hose: 'horse', 'mon key': 'monkey', three: 'tree' },
  'a homophone of a letter': {
    be: 'B',
    bee: 'B',
    see: 'C',
    eye: 'I',
    oh: 'O',
    are: 'R',
    you: 'U',
    why: 'Y',
  },
  'another name of a letter': { 'double you': 'W', 'Double-U': 'W', zed: 'Z' },
  'a homophone of a number': { won: '1', to: '2', for: '4', ate: '8' },
  'a homophone of a word': { bare: 'bear', grey: 'gray', son: 'sun', flour: 'flower', B: 'bee' },
  'a child pronunciation': {
    free: '3',
    wed: 'red',
    wabbit: 'rabbit',
    lellow: 'yellow',
    tat: 'cat',
    boo: 'blue',
  },
  'an answer with fillers': {
    'a cat': 'cat',
    'letter a': 'A',
    'letter B': 'B',
    'a B': 'B',
    'big B': 'B',
    'lowercase b': 'B',
    'my little dog': 'dog',
    "Um, it's a B": 'B',
    'I see a wabbit': 'rabbit',
    'red color': 'red',
  },
  'a repeated answer': { 'cat cat': 'cat', 'two, two': '2', BB: 'B', 'double you double you': 'W' },
  'a repeated number written as one number': { 22: '2', '10:10': '10' },
  'a plural': { cats: 'cat', buses: 'bus', leaves: 'leaf', teeth: 'tooth', sixes: '6', "B's": 'B' },
  'the keyword of a letter': { ball: 'B', 'an apple': 'A', son: 'S' },
  'the sentence of a letter': { 'B. B is for ball.': 'B', 'X is in fox': 'X', 'see is 4 cat': 'C' },
  'the sentence of a letter with a misheard start': {
    "A's for apple": 'A',
    'before ball': 'B',
    'he is for egg': 'E',
    'excess in fox': 'X',
  },
};

const rejectedExamples: Examples = {
  'a rhyming letter': { bee: 'P', dee: 'T', pea: 'B', tea: 'D', be: 'V' },
  'the recited alphabet': { 'a b c d': 'C', 'a b c': 'A', 'a b': 'B', 'A B': 'B', ABC: 'C' },
  counting: { 'one two three': '2', 'one two': '12', 'for five': '5' },
  'a similar number': { thirty: '13', sixteen: '6', six: '16', 11: '1', 'twenty one': '20' },
  'a similar word': { hello: 'yellow', people: 'purple', hat: 'cat', caterpillar: 'cat' },
  'another word': { dog: 'cat', 'a cat': 'A', 'B is for cat': 'B', 'D is for ball': 'B' },
  'a list of guesses': { 'dog cat pig': 'cat', 'red blue': 'blue' },
  'a word that looks like the plural of a letter': { as: 'A', is: 'I', us: 'U' },
  conversation: { um: 'M', uh: 'A', yes: 'S', no: 'O', okay: 'K', 'I see': 'C', 'be a': 'B' },
  empty: { '': 'A', '  ': 'cat', '...': 'elephant' },
};

describe.each(Object.entries(acceptedExamples))('a transcript that is %s', (_kind, examples) => {
  test.each(Object.entries(examples))('accepts "%s" for %s', (transcript, word) => {
    expect(isSpeechMatch([transcript], findLevel(word))).toBe(true);
  });
});

describe.each(Object.entries(rejectedExamples))('a transcript that is %s', (_kind, examples) => {
  test.each(Object.entries(examples))('rejects "%s" for %s', (transcript, word) => {
    expect(isSpeechMatch([transcript], findLevel(word))).toBe(false);
  });
});

test('accepts a match in the last alternative', () => {
  expect(isSpeechMatch(['cap', 'cut', 'cat'], findLevel('cat'))).toBe(true);
});

test('rejects an empty list of alternatives', () => {
  expect(isSpeechMatch([], findLevel('cat'))).toBe(false);
});

test('accepts any one edit to a word longer than 3 letters', () => {
  const editArbitrary = fc.record({
    level: fc.constantFrom(...builtInLevels.filter(({ word }) => word.length > 3)),
    index: fc.nat(9),
    deletedCount: fc.nat(1),
    insertedText: fc.stringMatching(/^[a-z]?$/),
  });

  fc.assert(
    fc.property(editArbitrary, ({ level, index, deletedCount, insertedText }) => {
      const transcript =
        level.word.slice(0, index) + insertedText + level.word.slice(index + deletedCount);

      expect(isSpeechMatch([transcript], level)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe('a custom word', () => {
  test.each([
    ['Mia', 'MIA'],
    ["it's Mia", 'MIA'],
    ['icecream', 'Ice Cream'],
    ['an ice cream, ice cream', 'Ice Cream'],
    ['puppies', 'Puppy'],
    ['Zoë', 'Zoe'],
    ['the letter Q', 'q'],
    ['7', 'Seven'],
    ['um, the', 'the'],
    ['yes yes', 'Yes'],
    ['bee', 'B'],
    ['double you', 'w'],
    ['2', 'to'],
    ['C', 'see'],
    ['know', 'no'],
    ['30', 'thirty'],
  ])('accepts "%s" for %s', (transcript, word) => {
    expect(isSpeechMatch([transcript], buildCustomLevel(word))).toBe(true);
  });

  test.each([
    ['Sam', 'MIA'],
    ['ice', 'Ice Cream'],
    ['p', 'q'],
    ['bee', 'P'],
  ])('rejects "%s" for %s', (transcript, word) => {
    expect(isSpeechMatch([transcript], buildCustomLevel(word))).toBe(false);
  });

  test('accepts its spokenAs', () => {
    expect(isSpeechMatch(['Neve'], buildCustomLevel('Niamh', 'Nève'))).toBe(true);
  });

  test('rejects an empty transcript when its spokenAs has no letters', () => {
    expect(isSpeechMatch([''], buildCustomLevel('Mia', '?!'))).toBe(false);
  });
});
