import { expect, type Locator, type Page } from '@playwright/test';

import { dragTouch } from './support/dragTouch';
import { openApp } from './support/openApp';
import { getButton, tapButton, waitForInputGuard } from './support/tap';
import { test } from './support/test';

const ALPHABET_TILE = /^Alphabet,/;

async function getButtonCenter(page: Page, name: RegExp): Promise<{ x: number; y: number }> {
  await expect(getButton(page, name)).toBeVisible();
  await waitForInputGuard(page);
  const box = await getButton(page, name).boundingBox();
  if (box === null) throw new Error(`The button ${name} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function getAlphabetHeading(page: Page): Locator {
  return page.getByRole('heading', { name: 'Alphabet' });
}

test.beforeEach(({ page }) => openApp(page));

test('a mouse click presses a tile', async ({ page }) => {
  await waitForInputGuard(page);

  await getButton(page, ALPHABET_TILE).click();

  await expect(getAlphabetHeading(page)).toBeVisible();
});

test('a touch held for 3 s presses a tile', async ({ page }) => {
  const center = await getButtonCenter(page, ALPHABET_TILE);

  await dragTouch(page, [center], { holdMs: 3000 });

  await expect(getAlphabetHeading(page)).toBeVisible();
});

test('a touch that drifts off a tile presses it', async ({ page }) => {
  const { x, y } = await getButtonCenter(page, ALPHABET_TILE);

  await dragTouch(
    page,
    [0, 25, 50, 75].map((drift) => ({ x, y: y + drift })),
  );

  await expect(getAlphabetHeading(page)).toBeVisible();
});

test('a touch presses a tile while a palm rests on another', async ({ page, context }) => {
  const palm = { id: 1, ...(await getButtonCenter(page, /^School,/)) };
  const finger = { id: 2, ...(await getButtonCenter(page, ALPHABET_TILE)) };
  const session = await context.newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [palm] });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [palm, finger],
  });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [finger] });

  await expect(getAlphabetHeading(page)).toBeVisible();
});

test('a stroke that slides onto a tile does not press it', async ({ page }) => {
  const { y } = await getButtonCenter(page, ALPHABET_TILE);

  await dragTouch(
    page,
    [-110, -70, -30].map((offset) => ({ x: 80, y: y + offset })),
  );

  await waitForInputGuard(page);
  await expect(getButton(page, ALPHABET_TILE)).toBeVisible();
});

test('a drag from a level scrolls the grid without opening the level', async ({ page }) => {
  await tapButton(page, ALPHABET_TILE);
  const { x, y } = await getButtonCenter(page, /^K,/);

  await dragTouch(
    page,
    [0, 20, 40, 60, 80].map((distance) => ({ x, y: y - distance })),
  );

  expect((await getButtonCenter(page, /^K,/)).y).toBeLessThan(y - 40);
});
