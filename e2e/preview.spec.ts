import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { childStrings } from '../src/content/strings/childStrings';
import { levelPlayStrings } from '../src/content/strings/levelPlayStrings';
import { getSpeakPraise } from '../src/content/strings/spokenStrings';

import { openLevel } from './levelPlay/playLevel';
import { openApp } from './support/openApp';
import { getButton, tapButton } from './support/tap';
import { test } from './support/test';

async function openMicrophone(page: Page, word: string): Promise<void> {
  await openLevel(page, word);
  await tapButton(page, levelPlayStrings.forward);
  await tapButton(page, levelPlayStrings.microphone);
}

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  test('a first visit shows Setup and then Home', async ({ page }) => {
    const app = page.frameLocator('#phone iframe');

    await page.goto('/', { waitUntil: 'commit' });

    await expect(app.getByText(childStrings.setup.greeting)).toBeVisible();
    await expect(app.getByRole('button', { name: childStrings.play })).toBeVisible();
  });

  test('ownership granted in the panel survives a reload', async ({ page }) => {
    const app = page.frameLocator('#phone iframe');
    await page.goto('/');
    await getButton(page, 'Grant ownership').click();

    await page.reload();

    await expect(app.getByRole('button', { name: 'Animals, 0 stars' })).toBeVisible();
  });
});

test.describe('in a phone-sized window', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { isOwned: true });
    await page.goto('/');
  });

  test('the app fills the viewport, with the panel below it', async ({ page }) => {
    await expect(getButton(page, 'Restart app')).toBeVisible();

    expect(await page.locator('#root').boundingBox()).toEqual({
      x: 0,
      y: 0,
      width: 390,
      height: 844,
    });
    expect(await page.locator('#panel').boundingBox()).toMatchObject({ y: 844 });
  });

  test('the device state survives a reload', async ({ page }) => {
    await page.getByLabel('Connection').selectOption('Offline');

    await page.reload();

    await expect(page.getByLabel('Connection')).toHaveValue('Offline');
  });

  test('erasing the device removes the purchase', async ({ page }) => {
    await getButton(page, 'Erase device').click();

    await expect(getButton(page, 'Animals, locked')).toBeVisible();
  });

  test('the app hears the right word when the panel selects it', async ({ page }) => {
    await getButton(page, 'The right word').click();

    await openMicrophone(page, 'B');

    await expect(page.getByLabel('Spoken text')).toContainText(getSpeakPraise(0));
  });

  test('the app hears a transcript typed in the panel', async ({ page }) => {
    await page.getByLabel('Typed transcript').fill('bee');

    await openMicrophone(page, 'B');

    await expect(page.getByLabel('Spoken text')).toContainText(getSpeakPraise(0));
  });
});
