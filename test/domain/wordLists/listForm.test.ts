import {
  createWordRow,
  hasUnsavedChanges,
  toListDraft,
} from '../../../src/domain/wordLists/listForm';

function buildForm(words: string[]) {
  return { name: 'Family', rows: words.map(createWordRow) };
}

test('trims the name, the words and the hints of a draft', () => {
  const form = { name: ' Food ', rows: [{ wordId: 'w', text: ' ice   cream ', hint: ' eyes ' }] };

  expect(toListDraft('l', form)).toEqual({
    id: 'l',
    name: 'Food',
    words: [{ id: 'w', text: 'ice cream', spokenAs: 'eyes' }],
  });
});

test('leaves blank rows out of a draft', () => {
  expect(toListDraft(null, buildForm(['', 'Mia', ' '])).words).toEqual([
    { id: null, text: 'Mia', spokenAs: null },
  ]);
});

test('does not count a blank row as an unsaved change', () => {
  expect(hasUnsavedChanges(buildForm(['Mia', '']), buildForm(['Mia']))).toBe(false);
});

test('counts a new order as an unsaved change', () => {
  expect(hasUnsavedChanges(buildForm(['Sam', 'Mia']), buildForm(['Mia', 'Sam']))).toBe(true);
});
