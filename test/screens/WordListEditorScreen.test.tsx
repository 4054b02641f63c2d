import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/advanceTime';
import { pressBack } from '../support/app/pressBack';
import { pressButton } from '../support/app/pressButton';
import { confirmDialog } from '../support/parents/confirmDialog';
import { createWords } from '../support/wordLists/createWords';
import {
  enterText,
  getRowTexts,
  openNewList,
  openStoredList,
  pressReturn,
} from '../support/wordLists/editWordList';

describe('rows', () => {
  test('Return adds a row after the current one', async () => {
    await openStoredList(['Mia', 'Sam']);

    await pressReturn('Word 1');

    expect(getRowTexts()).toEqual(['Mia', '', 'Sam']);
  });

  test('Return in a blank row adds no other', async () => {
    await openNewList();

    await pressReturn('Word 1');

    expect(getRowTexts()).toEqual(['']);
  });

  test('a blank row left by Return does not block Save', async () => {
    await openStoredList(['Mia']);
    await pressReturn('Word 1');

    await pressButton('Save');

    expect(screen.getByText('1 word · 0 done')).toBeOnTheScreen();
  });

  test('deleting the only word leaves a blank row', async () => {
    await openStoredList(['Mia']);

    await pressButton('Delete word 1');

    expect(getRowTexts()).toEqual(['']);
  });

  test.each([
    ['moveDown', ['Sam', 'Mia', 'Jo']],
    ['moveUp', ['Mia', 'Sam', 'Jo']],
  ])('the accessibility action %s on the first row gives %j', async (actionName, expectedTexts) => {
    await openStoredList(['Mia', 'Sam', 'Jo']);

    fireEvent(screen.getByLabelText('Reorder word 1'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime(0);

    expect(getRowTexts()).toEqual(expectedTexts);
  });

  test('a full list states its limit instead of offering another row', async () => {
    await openStoredList(createWords(50));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 50 words/);
    expect(screen.queryByRole('button', { name: 'Add a word' })).toBeNull();
  });

  test('typing in one of 50 rows re-renders no other row', async () => {
    await openStoredList(createWords(50));
    const getFieldProps = () => screen.getAllByLabelText(/^Word \d+$/).map(({ props }) => props);
    const previousProps = getFieldProps();

    await enterText('Word 2', 'ben2');

    const changedProps = getFieldProps().filter((props) => !previousProps.includes(props));
    expect(changedProps.map((props) => props.accessibilityLabel)).toEqual(['Word 2']);
  });

  test('a row speaks its unsaved hint', async () => {
    const { speechSynthesizer } = await openStoredList(['Niamh']);
    await pressButton('Change how word 1 sounds');
    await enterText('Word 1 sounds like', 'neev');

    await pressButton('Hear word 1');

    expect(speechSynthesizer.spokenTexts.at(-1)).toBe('neev');
  });
});

describe('a repeated word', () => {
  beforeEach(async () => {
    await openStoredList(['Mia', 'Sam']);
    await enterText('Word 1', 'sam');
  });

  test('is flagged as it is typed', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('This word is already in the list.');
  });

  test('is no longer flagged when the other row changes', async () => {
    await enterText('Word 1', 'sammy');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is no longer flagged when the other row is deleted', async () => {
    await pressButton('Delete word 1');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('pasting', () => {
  test('a list pasted into a word field becomes rows at that position', async () => {
    await openStoredList(['Mia', 'Sam']);
    await pressReturn('Word 1');

    await enterText('Word 2', '1. cat\r\n2. ice cream');

    expect(getRowTexts()).toEqual(['Mia', 'cat', 'ice cream', 'Sam']);
  });

  test('the preview counts the entries that are not valid words', async () => {
    await openNewList();
    await pressButton('Paste a list');

    await enterText('Words to add', 'cat, 3D, Words for this week');

    expect(screen.getByText('2 to fix after adding')).toBeOnTheScreen();
  });

  test('an invalid entry becomes a row with its error', async () => {
    await openNewList();
    await pressButton('Paste a list');
    await enterText('Words to add', 'cat, 3D');

    await pressButton('Add 2 words');

    expect(getRowTexts()).toEqual(['cat', '3D']);
    expect(screen.getByRole('alert')).toHaveTextContent(/Take out the “3”/);
  });

  test.each([
    ['50 words', createWords(51).join('\n')],
    ['10,000 characters', 'a'.repeat(10_001)],
  ])('a paste of more than %s states the limit and keeps the text', async (limit, text) => {
    await openNewList();

    await enterText('Word 1', text);

    expect(screen.getByRole('alert')).toHaveTextContent(`up to ${limit}`, { exact: false });
    expect(screen.getByLabelText('Words to add')).toHaveProp('value', text);
  });

  test('discarding pasted text returns to the draft', async () => {
    await openStoredList(['Mia']);
    await pressButton('Paste a list');
    await enterText('Words to add', 'cat');
    await pressButton('Close');

    await confirmDialog('Discard changes');

    expect(getRowTexts()).toEqual(['Mia']);
  });

  test('going back from an empty paste view returns to the draft', async () => {
    await openNewList();
    await enterText('Word 1', 'Mia');
    await pressButton('Paste a list');

    await pressBack();

    expect(getRowTexts()).toEqual(['Mia']);
  });
});

describe('leaving', () => {
  async function leaveChangedList() {
    await openStoredList(['Mia']);
    await enterText('Word 1', 'Jo');
    await pressBack();
  }

  test('an unchanged list closes without a question', async () => {
    await openStoredList(['Mia']);

    await pressBack();

    expect(screen.getByRole('button', { name: 'Edit Family' })).toBeOnTheScreen();
  });

  test('Keep editing keeps the draft', async () => {
    await leaveChangedList();

    await pressButton('Keep editing');

    expect(getRowTexts()).toEqual(['Jo']);
  });

  test('Discard changes keeps the stored list', async () => {
    await leaveChangedList();

    await confirmDialog('Discard changes');

    expect(screen.getByText('Mia')).toBeOnTheScreen();
  });

  test('words added from the paste view count as unsaved changes', async () => {
    await openNewList();
    await pressButton('Paste a list');
    await enterText('Words to add', 'cat');
    await pressButton('Add 1 word');

    await pressBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('two quick taps on Save create one list', async () => {
    await openNewList();
    await enterText('List name', 'Family');
    await enterText('Word 1', 'Mia');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime(0);

    expect(screen.getAllByRole('button', { name: 'Edit Family' })).toHaveLength(1);
  });
});
