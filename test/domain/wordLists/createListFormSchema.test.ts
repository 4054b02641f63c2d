import { listFormMessages } from '../../../src/content/strings/wordListStrings';
import { createListFormSchema } from '../../../src/domain/wordLists/createListFormSchema';
import { createWordRow, type ListForm } from '../../../src/domain/wordLists/listForm';
import { createWords } from '../../support/wordLists/createWords';

/** Returns the messages by field name. Another list is named "Pets". */
function getErrors(overrides: Partial<ListForm>): Record<string, string> {
  const form = { name: 'Family', rows: [createWordRow('Mia')], ...overrides };
  const issues =
    createListFormSchema(['Pets'], listFormMessages).safeParse(form).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

test.each(['a', 'Grandparents', '  Mary      Jane  ', 'c\u200Bat'])(
  'accepts the word %j',
  (text) => {
    expect(getErrors({ rows: [createWordRow(text)] })).toEqual({});
  },
);

test.each([
  ['Sam2', 'Use letters only. Take out the “2”.'],
  ['cat!', 'Use letters only. Take out the “!”.'],
  ['cat\u{1F408}', 'Use letters only. Take out the “\u{1F408}”.'],
  ['Zoe\u0308', 'Use the letters A to Z. Replace the “ë”.'],
  ['Granddaughter', 'Use up to 12 characters. This has 13.'],
])('names what is wrong with the word %s', (text, expectedMessage) => {
  expect(getErrors({ rows: [createWordRow(text)] })).toEqual({ 'rows.0.text': expectedMessage });
});

test.each([
  [' ', 'Give the list a name.'],
  [' PETS ', 'You already have a list with this name.'],
  ['x'.repeat(31), 'Use up to 30 characters. This has 31.'],
])('names what is wrong with the list name %j', (name, expectedMessage) => {
  expect(getErrors({ name })).toEqual({ name: expectedMessage });
});

test('accepts a name of 30 characters of any kind', () => {
  expect(getErrors({ name: '<b>Tom & Jo</b>'.padEnd(30, '1') })).toEqual({});
});

test('flags the later of two words that differ only in case and spaces', () => {
  expect(getErrors({ rows: ['Mia', 'Sam', ' MIA'].map(createWordRow) })).toEqual({
    'rows.2.text': 'This word is already in the list.',
  });
});

test('asks for a word when every row is blank', () => {
  expect(getErrors({ rows: ['', ' '].map(createWordRow) })).toEqual({
    'rows.0.text': 'Add at least one word.',
  });
});

test('rejects a row that has a hint and no word', () => {
  expect(getErrors({ rows: [{ ...createWordRow(''), hint: 'neev' }] })).toEqual({
    'rows.0.text': 'Type the word, or delete this row.',
  });
});

test('rejects a hint of more than 40 characters', () => {
  expect(getErrors({ rows: [{ ...createWordRow('Mia'), hint: 'a'.repeat(41) }] })).toEqual({
    'rows.0.hint': 'Use up to 40 characters. This has 41.',
  });
});

test('rejects only the 51st word', () => {
  expect(getErrors({ rows: createWords(51).map(createWordRow) })).toEqual({
    'rows.50.text': 'A list holds up to 50 words.',
  });
});
