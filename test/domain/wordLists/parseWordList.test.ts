import * as fc from 'fast-check';

import { parseWordList } from '../../../src/domain/wordLists/parseWordList';

test.each([
  ['line feeds', 'cat\nice cream'],
  ['Windows line ends', 'cat\r\nice cream\r\n'],
  ['carriage returns', 'cat\rice cream'],
  ['Unicode line separators', 'cat\u2028ice cream\u2029'],
  ['commas', 'cat, ice cream'],
  ['semicolons', 'cat;ice cream;'],
  ['full-width commas', 'cat，ice cream、'],
  ['spreadsheet cells', '"cat"\t\t"ice cream"\r\n\t\t\r\n'],
  ['a quoted cell of several lines', '"cat\nice cream"'],
  ['a byte order mark', '\uFEFF1. cat\n2. ice cream'],
  ['zero-width and bidirectional marks', '\u200Ec\u200Ba\u00ADt\n\u202Aice cream\u202C'],
  ['no-break and repeated spaces', '\u00A0cat\u202F\nice\u00A0 cream'],
  ['"1." numbering', '1. cat\n10.ice cream'],
  ['"1)" numbering', '1) cat, 2) ice cream'],
  ['"(1)" numbering', '(1) cat\n(2) ice cream'],
  ['"1 -" numbering', '1 - cat\n2 - ice cream'],
  ['"a)" numbering', 'a) cat\nB) ice cream'],
  ['"a." numbering', 'a. cat\nb. ice cream'],
  ['numbering followed by a tab', '1.\tcat\n2.\tice cream'],
  ['dashes', '- cat\n-ice cream\n-'],
  ['asterisks', '* cat\n*ice cream'],
  ['bullets', '• cat\n\uF0B7\tice cream'],
  ['curly quotes', '“cat”, ‘ice cream’.'],
  ['punctuation inside quotes', '“cat,” “ice cream.”'],
  ['a final full stop', 'cat, ice cream.'],
])('reads a list with %s', (_description, text) => {
  expect(parseWordList(text)).toEqual(['cat', 'ice cream']);
});

test.each([
  'Sam2',
  '3D',
  '12',
  '1.5',
  '10:30',
  '-5',
  '2 cats',
  'Mary-Jane',
  'O’Neil',
  "dogs'",
  'Zoë',
  'J. Smith',
  'U.S.A.',
  'wait...',
  '*cat*',
  'say "hi"',
  'Words for this week:',
])('returns the invalid entry %s as written', (entry) => {
  expect(parseWordList(`cat\n${entry}\ndog`)).toEqual(['cat', entry, 'dog']);
});

test('does not take a number before the final full stop for numbering', () => {
  expect(parseWordList('11, 12.')).toEqual(['11', '12']);
});

test('keeps a numbered entry that is itself a number', () => {
  expect(parseWordList('1. 12\n2. 3D')).toEqual(['12', '3D']);
});

test('keeps repeated entries and their case', () => {
  expect(parseWordList('MIA, mia, MIA')).toEqual(['MIA', 'mia', 'MIA']);
});

test('returns no entry for separators alone', () => {
  expect(parseWordList(' ,\n;\t\u200B')).toEqual([]);
});

test('recovers any words from any mix of markers, quotes and separators', () => {
  const formattedWord = fc.record({
    marker: fc.constantFrom('', '- ', '* ', '• ', '7. ', '12) ', '(3) ', 'c) '),
    quote: fc.constantFrom('', '"', "'"),
    word: fc.stringMatching(/^[A-Za-z0-9]{1,6}( [A-Za-z]{1,5})?$/),
    separator: fc.constantFrom('\n', '\r\n', '\r', ', ', ';', '\t', '\u2028', '\n\n'),
  });

  fc.assert(
    fc.property(fc.array(formattedWord), (items) => {
      const text = items
        .map(({ marker, quote, word, separator }) => marker + quote + word + quote + separator)
        .join('');

      expect(parseWordList(text)).toEqual(items.map(({ word }) => word));
    }),
    { seed: 1, numRuns: 500 },
  );
});
