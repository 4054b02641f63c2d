import { expect } from '@playwright/test';

import { childStrings } from '../src/content/strings/childStrings';
import { buildCategoryProgress } from '../test/screens/buildCategoryProgress';

import { playLevel } from './levelPlay/playLevel';
import { openApp } from './support/openApp';
import { getButton, tapButton } from './support/tap';
import { test } from './support/test';

test('a list of 50 words opens at its first unfinished word', async ({ page }) => {
  const words = [...'abcde'].flatMap((first) => [...'abcdefghij'].map((second) => first + second));
  const progress = Object.fromEntries(words.slice(0, 44).map((word) => [`list-long-${word}`, {}]));
  await openApp(page, { wordLists: [{ name: 'Long', words }], progress });

  await tapButton(page, /^My Words,/);

  await expect(getButton(page, 'ee, 0 stars')).toBeInViewport({ ratio: 1 });
});

test('the grid shows the first unfinished level when the child comes back', async ({ page }) => {
  await openApp(page, { progress: buildCategoryProgress('alphabet', 14) });
  await tapButton(page, childStrings.play);
  await playLevel(page, 'O');
  await tapButton(page, childStrings.nextLevel);

  await tapButton(page, 'Back');

  await expect(getButton(page, 'P, 0 stars')).toBeInViewport({ ratio: 1 });
});
