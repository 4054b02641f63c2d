/** The index of each word is its value. */
const numberWords = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
  'thirteen',
  'fourteen',
  'fifteen',
  'sixteen',
  'seventeen',
  'eighteen',
  'nineteen',
  'twenty',
];

function convertNumberWord(token: string): string {
  const value = numberWords.indexOf(token);
  return value === -1 ? token : String(value);
}

/**
 * Returns `text` as lower-case tokens separated by single spaces, without diacritics or
 * punctuation, and with number words as digits: "It's Zoë, two!" becomes "its zoe 2".
 */
export function normalizeTranscript(text: string): string {
  return text
    .normalize('NFD') // Separates each diacritic from its letter, so that the letter is kept.
    .toLowerCase()
    .replace(/[^a-z0-9\s]/g, '')
    .trim()
    .split(/\s+/)
    .map(convertNumberWord)
    .join(' ');
}
