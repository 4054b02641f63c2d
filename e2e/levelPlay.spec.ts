import { expect } from '@playwright/test';

import { createScribble, createTrace } from '../test/support/levelPlay/sampleInk';

import { toPagePoints } from './levelPlay/drawInk';
import {
  advanceToWrite,
  finishWriting,
  openLevel,
  openWriteStage,
  playLevel,
  submitInk,
} from './levelPlay/playLevel';
import { getSpokenTexts } from './support/device';
import { dragTouch } from './support/dragTouch';
import { openApp } from './support/openApp';
import { getButton, tapButton } from './support/tap';
import { test } from './support/test';

for (const word of ['A', 'dog']) {
  test(`awards 3 stars for playing "${word}" from Home`, async ({ page }) => {
    await openApp(page, { isOwned: true });
    await openLevel(page, word);

    await playLevel(page, word);

    await expect(page.getByRole('img', { name: '3 stars', exact: true })).toBeVisible();
  });
}

for (const { name, ink, hint } of [
  { name: 'a scribble', ink: createScribble(), hint: 'Nice and slow' },
  { name: 'another letter', ink: createTrace('O'), hint: 'Watch how to write it' },
]) {
  test(`refuses ${name} and offers help`, async ({ page }) => {
    await openWriteStage(page, 'A');

    await submitInk(page, ink);

    await expect(page.getByRole('alert', { name: hint })).toBeVisible();
    await expect(page.getByTestId('dark-guide')).toBeVisible();
    expect(await getSpokenTexts(page)).toContain('Let’s try again.');
  });
}

test('keeps the stars after a reload', async ({ page }) => {
  await openWriteStage(page, 'A');
  await finishWriting(page);

  await page.reload();
  await tapButton(page, /^Alphabet/);

  await expect(getButton(page, 'A, 3 stars')).toBeVisible();
});

test('requests only the dev server during a full level', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openApp(page);
  await openLevel(page, 'L');

  await advanceToWrite(page, 'L');
  await finishWriting(page);

  expect([...origins]).toEqual([baseURL]);
});

test('matches a letter that is traced while a palm rests on the canvas', async ({ page }) => {
  await openWriteStage(page, 'L');
  const [palm, ...fingerPoints] = await toPagePoints(page, [
    { x: 70, y: 40 },
    ...createTrace('L').flat(),
  ]);
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ ...palm, id: 0 }],
  });
  for (const [index, finger] of fingerPoints.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: palm.x + 4 * (index % 2), y: palm.y, id: 0 },
        { ...finger, id: 1 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByTestId('matched-guide')).toBeVisible();
  await expect(page.getByTestId('ink-stroke')).toHaveCount(1);
});

test('does not press Done when a stroke slides onto it', async ({ page }) => {
  await openWriteStage(page, 'A');
  const strokeStart = await toPagePoints(page, [
    { x: 50, y: 60 },
    { x: 55, y: 100 },
  ]);
  const doneCenter = await getButton(page, 'Done').evaluate((button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });

  await dragTouch(page, [...strokeStart, doneCenter]);

  await expect(page.getByTestId('ink-stroke')).toHaveCount(1);
  expect(
    await page.evaluate(() => window.preview.services.inkRecognizer.recognitionRequests),
  ).toEqual([]);
});
