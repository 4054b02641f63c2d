import { normalizeTranscript } from '../../../src/domain/speech/normalizeTranscript';

test.each([
  ['converts to lower case', 'CAT', 'cat'],
  ['removes punctuation', "It’s O'Neil!", 'its oneil'],
  ['removes diacritics', 'Zoë', 'zoe'],
  ['collapses whitespace', ' ice \t cream ', 'ice cream'],
  ['converts number words to digits', 'One, twenty.', '1 20'],
  ['keeps a number word inside another word', 'someone', 'someone'],
  ['returns an empty string for punctuation alone', ' ... ', ''],
])('%s', (_title, text, expected) => {
  expect(normalizeTranscript(text)).toBe(expected);
});
