import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/advanceTime';
import { pressBack } from '../support/app/pressBack';
import { pressButton } from '../support/app/pressButton';
import { restartApp } from '../support/app/renderApp';
import { openLevel } from '../support/levelPlay/playLevel';
import { confirmDialog } from '../support/parents/confirmDialog';
import {
  enterText,
  getRowTexts,
  openNewList,
  openStoredList,
  openWordLists,
} from '../support/wordLists/editWordList';

const playedFamilyList = {
  wordLists: [{ name: 'Family', words: ['Mia', 'Sam'] }],
  progress: { 'list-family-mia': {} },
};

test('a saved list appears under My Words, and playing MIA speaks "Mia"', async () => {
  const { speechSynthesizer } = await openNewList();
  await enterText('List name', 'Family');
  await enterText('Word 1', 'MIA');
  await pressButton('Add a word');
  await enterText('Word 2', 'SAM');
  await pressButton('Save');
  await pressBack();
  await pressBack();

  await openLevel('MIA');
  await advanceTime(1000);

  expect(speechSynthesizer.spokenTexts).toContain('Mia');
});

test('"Sam2" blocks Save and shows an inline error', async () => {
  const { storage } = await openNewList();
  await enterText('List name', 'Family');
  await enterText('Word 1', 'Sam2');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Use letters only. Take out the “2”.');
  expect(storage.getAllKeys().filter((key) => key.includes('wordList'))).toEqual([]);
});

test('a suggested spelling is spoken as the original, also after a restart', async () => {
  const services = await openStoredList(['Mia']);
  await enterText('Word 1', 'Zoë');
  await pressButton('Use “Zoe”');
  await pressButton('Save');

  const { speechSynthesizer } = await restartApp(services);
  await openLevel('Zoe');
  await advanceTime(1000);

  expect(speechSynthesizer.spokenTexts).toContain('Zoë');
});

test('a name that another list has blocks Save', async () => {
  await openNewList(playedFamilyList);
  await enterText('List name', ' family ');
  await enterText('Word 1', 'Jo');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a list with this name.');
});

test.each([
  ['keeps', 'MIA', '2 words · 1 done'],
  ['resets', 'Mya', '2 words · 0 done'],
])(
  'saving %s the progress of Mia when it is changed to %s',
  async (_outcome, text, expectedSummary) => {
    await openWordLists(playedFamilyList);
    await pressButton('Edit Family');
    await enterText('Word 1', text);

    await pressButton('Save');

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  },
);

describe('when the device cannot store the list', () => {
  async function failSave() {
    const { storage } = await openStoredList(['Mia']);
    await enterText('Word 1', 'Jo');
    storage.shouldFailWrites = true;
    await pressButton('Save');
    return storage;
  }

  test('the editor says so and keeps the draft', async () => {
    await failSave();

    expect(screen.getByText('The list wasn’t saved')).toBeOnTheScreen();
    expect(getRowTexts()).toEqual(['Jo']);
  });

  test('a later Save stores the draft', async () => {
    const storage = await failSave();
    storage.shouldFailWrites = false;

    await pressButton('Save');

    expect(screen.getByText('Jo')).toBeOnTheScreen();
  });
});

test('canceling the delete question keeps the list', async () => {
  await openWordLists(playedFamilyList);
  await pressButton('Delete Family');

  await pressButton('Cancel');

  expect(screen.getByText('Mia, Sam')).toBeOnTheScreen();
});

test('deleting the only list removes its records and shows the empty state', async () => {
  const { storage } = await openWordLists(playedFamilyList);
  await pressButton('Delete Family');

  await confirmDialog('Delete list');

  expect(screen.getByText('Add the words that matter')).toBeOnTheScreen();
  expect(storage.getAllKeys().filter((key) => key.includes('list-family'))).toEqual([]);
});
