/**
 * Forms that `deriveTranscripts` cannot supply, keyed by a level's `word` or `keyword`: letter
 * names, words that a recognizer splits or joins, irregular plurals, diminutives, regional vowels
 * and child pronunciations that are not words.
 */
export const additionalTranscripts: Record<string, readonly string[]> = {
  A: ['ay', 'eh'],
  B: ['before ball', 'B4 ball'],
  F: ['ef', 'eff'],
  H: ['aitch', 'haitch'],
  O: ['oh'],
  W: ['double you', 'double u', 'double-u'],
  Z: ['zed'],
  3: ['fwee', 'thwee'],
  7: ['seben'],
  11: ['eleben', 'leven'],
  13: ['firteen', 'third teen'],
  14: ['for teen', 'four teen'],
  15: ['fifth teen'],
  16: ['six teen'],
  17: ['seven teen'],
  18: ['ate teen', 'eight teen'],
  19: ['nine teen'],
  ambulance: ['ambliance'],
  bird: ['birdie'],
  cat: ['kitty cat'],
  dog: ['doggie', 'doggy'],
  duck: ['duckie'],
  elephant: ['efant', 'ephant'],
  frog: ['froggie', 'froggy'],
  horse: ['horsie'],
  pen: ['pin'],
  pig: ['piggie', 'piggy'],
  rabbit: ['bunny rabbit', 'wabbit'],
  tooth: ['teef', 'teeth', 'toof'],
  tree: ['three'],
  umbrella: ['brella'],
  watermelon: ['water melon'],
  yellow: ['lellow', 'yeyow'],
};

/** A word that sounds like one of these is no answer, so "thirty" never matches 13. */
export const multiplesOfTen = ['thir', 'for', 'fif', 'six', 'seven', 'eigh', 'nine'].flatMap(
  (stem) => [`${stem}ty`, `${stem}ties`],
);

/** What a child says without attempting the word. */
const conversationalWords = [
  'bye',
  'hello',
  'hey',
  'hi',
  'huh',
  'no',
  'ooh',
  'oooh',
  'ow',
  'what',
  'whew',
  'whoa',
  'wow',
  'yay',
  'yea',
];

/** Offensive words, and their respellings, that sound like one of the current levels. */
const offensiveWords = [
  'gai',
  'gaye',
  'hate',
  'hell',
  'helle',
  'ho',
  'hoar',
  'hoare',
  'hoe',
  'hoerr',
  'horr',
  'hors',
  'kock',
  'kok',
  'poo',
  'sex',
  'teat',
  'whore',
];

export const excludedWords: ReadonlySet<string> = new Set([
  ...conversationalWords,
  ...offensiveWords,
]);
