import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceOptions } from '../../test/support/app/createDevice';
import { openApp } from '../support/openApp';
import { passGate } from '../support/passGate';
import { getButton, tapButton } from '../support/tap';

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function openParentsCorner(page: Page, options?: DeviceOptions): Promise<void> {
  await openApp(page, options);
  await tapButton(page, 'Grown-ups');
  await passGate(page);
}

export async function openWordLists(page: Page, options?: DeviceOptions): Promise<void> {
  await openParentsCorner(page, options);
  await tapButton(page, 'My Word Lists');
  await expect(getButton(page, 'New word list')).toBeVisible();
}

export async function openNewList(page: Page): Promise<void> {
  await openWordLists(page);
  await tapButton(page, 'New word list');
  await expect(getField(page, 'Word 1')).toBeVisible();
}

type StoredWords = NonNullable<DeviceOptions['wordLists']>[number]['words'];

/** Opens the editor on a stored list named "Family". */
export async function openStoredList(page: Page, words: StoredWords): Promise<void> {
  await openWordLists(page, { wordLists: [{ name: 'Family', words }] });
  await tapButton(page, 'Edit Family');
  await expect(getField(page, 'Word 1')).toBeVisible();
}

/** Rows mount as the list scrolls, so this scrolls until the last of `rowCount` is in view. */
export async function scrollToLastRow(page: Page, rowCount: number): Promise<void> {
  const footer = page.getByText(/^Paste a list$|Start another list/);
  await expect(async () => {
    await footer.scrollIntoViewIfNeeded();
    await expect(getField(page, `Word ${rowCount}`)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
  await footer.scrollIntoViewIfNeeded();
}
