import { expect, type Locator } from '@playwright/test';

import { createWords } from '../test/support/wordLists/createWords';

import { openLevel, playLevel } from './levelPlay/playLevel';
import { dragTouch } from './support/dragTouch';
import { getButton, tapButton } from './support/tap';
import { test } from './support/test';
import { getField, openNewList, openStoredList, scrollToLastRow } from './wordLists/editWordList';

const DRAG_STEP_COUNT = 20;

async function dragVertically(source: Locator, target: Locator): Promise<void> {
  // After its rows change, the list resets any drag in an idle callback.
  await source.page().evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  const sourceBox = await source.boundingBox();
  const targetBox = await target.boundingBox();
  if (sourceBox === null || targetBox === null) throw new Error('source or target is not visible');
  const points = Array.from({ length: DRAG_STEP_COUNT + 1 }, (_, step) => ({
    x: sourceBox.x + sourceBox.width / 2,
    y: sourceBox.y + sourceBox.height / 2 + ((targetBox.y - sourceBox.y) * step) / DRAG_STEP_COUNT,
  }));
  await dragTouch(source.page(), points, { holdMs: 300 });
}

test('a list that is typed and reordered by touch can be played with touch strokes', async ({
  page,
}) => {
  await openNewList(page);
  await getField(page, 'List name').fill('Family');
  for (const [index, word] of ['Mia', 'Sam', 'Jo'].entries()) {
    await page.keyboard.press('Enter');
    await expect(getField(page, `Word ${index + 1}`)).toBeFocused();
    await page.keyboard.type(word);
  }

  await dragVertically(getButton(page, 'Reorder word 3'), getButton(page, 'Reorder word 1'));
  await expect(getField(page, 'Word 1')).toHaveValue('Jo');
  await tapButton(page, 'Save');
  await expect(page.getByText('Jo, Mia, Sam')).toBeVisible();

  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await openLevel(page, 'Mia');
  await playLevel(page, 'Mia');

  await expect(page.getByRole('img', { name: '3 stars' })).toBeVisible();
});

test('a swipe beside the drag handles scrolls the list and keeps its order', async ({ page }) => {
  await openStoredList(page, ['Mia', ...createWords(19)]);

  await dragVertically(getButton(page, 'Hear word 4'), getButton(page, 'Hear word 1'));

  await expect(getField(page, 'List name')).not.toBeInViewport();
  await expect(getField(page, 'Word 1')).toHaveValue('Mia');
});

test('a row can be dragged in the centered column of a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openStoredList(page, ['Mia', 'Sam']);

  await dragVertically(getButton(page, 'Reorder word 2'), getButton(page, 'Reorder word 1'));

  await expect(getField(page, 'Word 1')).toHaveValue('Sam');
});

test('text typed into a row is saved after scrolling has unmounted the row', async ({ page }) => {
  await openStoredList(page, createWords(50));
  await getField(page, 'Word 7').fill('Mia');
  await tapButton(page, 'Delete word 6');
  await scrollToLastRow(page, 49);
  await getField(page, 'Word 49').focus();
  await expect(getField(page, 'Word 6')).not.toBeAttached();

  await tapButton(page, 'Save');

  const expectedWords = [...createWords(5), 'Mia', ...createWords(50).slice(7)];
  await expect(page.getByText(expectedWords.join(', '), { exact: true })).toBeVisible();
});

test('a blocked Save scrolls to an error in the last of 50 rows', async ({ page }) => {
  await openStoredList(page, [...createWords(49), 'Granddaughter']);

  await tapButton(page, 'Save');

  await expect(page.getByText('Use up to 12 characters')).toBeInViewport();
  await expect(getField(page, 'Word 50')).toBeFocused();
});

test('a pasted list scrolls to its first invalid entry', async ({ page }) => {
  await openNewList(page);
  await tapButton(page, 'Paste a list');
  await getField(page, 'Words to add').fill([...createWords(39), 'Sam2'].join('\n'));

  await tapButton(page, 'Add 40 words');

  await expect(page.getByText('Take out the “2”')).toBeInViewport();
});

test('the focused row stays visible when the list loses the height of a keyboard', async ({
  page,
}) => {
  await openStoredList(page, createWords(4));
  await getField(page, 'Word 4').focus();

  await page.setViewportSize({ width: 390, height: 540 });

  await expect(getField(page, 'Word 4')).toBeInViewport({ ratio: 1 });
});
