const letterNames = [
  'a, ay',
  'b, be, bee',
  'c, sea, see',
  'd, dee',
  'f, ef, eff',
  'g, gee',
  'h, aitch',
  'i, aye, eye',
  'j, jay',
  'k, kay',
  'l, el, elle',
  'm, em',
  'n, en',
  'o, oh, owe',
  'p, pea, pee',
  'q, cue, queue',
  'r, are, our',
  's, es, ess',
  't, tea, tee',
  'u, ewe, you',
  'v, vee',
  'w, double u, double you',
  'x, ex',
  'y, why',
  'z, zed, zee',
];

const numberNames = [
  '1, won',
  '2, to, too',
  '4, for',
  '8, ate',
  '30, thirty',
  '40, forty',
  '50, fifty',
  '60, sixty',
  '70, seventy',
  '80, eighty',
  '90, ninety',
  '100, hundred, 1 hundred',
];

const earlyReaderWords = [
  'ant, aunt',
  'bare, bear',
  'blew, blue',
  'buy, by, bye',
  'dew, do, due',
  'doctor, dr',
  'flour, flower',
  'hair, hare',
  'hear, here',
  'hi, high',
  'hour, our',
  'in, inn',
  'knew, new',
  'know, no',
  'made, maid',
  'mister, mr',
  'mom, mum',
  'ok, okay',
  'pair, pear',
  'read, red',
  'right, write',
  'road, rode',
  'sew, so',
  'some, sum',
  'son, sun',
  'tail, tale',
  'their, there, theyre',
  'wear, where',
  'which, witch',
  'wood, would',
];

/** Each group lists the normalized spellings that a recognizer can return for one spoken word. */
const homophoneGroups = [...letterNames, ...numberNames, ...earlyReaderWords].map((group) =>
  group.split(', '),
);

/** Returns the spellings in each group that has `normalizedWord`, or none for an unlisted word. */
export function listHomophones(normalizedWord: string): string[] {
  return homophoneGroups.filter((group) => group.includes(normalizedWord)).flat();
}
