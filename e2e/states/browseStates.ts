import { expect, type Page } from '@playwright/test';

import { childStrings } from '../../src/content/strings/childStrings';
import { levelPlayStrings } from '../../src/content/strings/levelPlayStrings';
import { buildCategoryProgress } from '../../test/screens/buildCategoryProgress';
import type { DeviceOptions } from '../../test/support/app/createDevice';
import { createScribble } from '../../test/support/levelPlay/sampleInk';
import {
  advanceToWrite,
  finishWriting,
  openListenStage,
  playLevel,
  submitInk,
} from '../levelPlay/playLevel';
import type { AppState } from '../support/appState';
import { queueTranscripts } from '../support/device';
import { openApp } from '../support/openApp';
import { getButton, tapButton } from '../support/tap';

const LONGEST_LIST_NAME = 'Wednesday Morning Summer Words';

const familyList = { name: 'Family', words: ['Mia', 'SAM', 'Mom', 'Dad', 'Nana', 'Papa'] };
const longWordList = {
  name: LONGEST_LIST_NAME,
  words: ['hippopotamus', 'Mary Jane', 'WOMANWOMANWO', 'ice cream', 'I', 'Grandpa'],
};
const fiftyLists = Array.from({ length: 50 }, (_, index) => ({
  name: `Week ${index + 1}`,
  words: ['sun'],
}));

/** Without a voice, the pointing hand appears at once. */
const withPointingHand = { hasOfflineVoice: false };

/** A state that `options` and a tap on each of `tileNames` lead to. */
function createState(name: string, options: DeviceOptions, ...tileNames: string[]): AppState {
  return {
    name,
    audience: 'child',
    async reach(page) {
      await openApp(page, options);
      await openTiles(page, tileNames);
    },
  };
}

async function openTiles(page: Page, tileNames: readonly string[]): Promise<void> {
  await expect(getButton(page, childStrings.play)).toBeVisible();
  for (const name of tileNames) {
    await tapButton(page, new RegExp(`^${name},`));
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
}

function createSetupState(name: string, options: DeviceOptions, expectedText: string): AppState {
  return {
    name,
    audience: 'child',
    async reach(page) {
      await openApp(page, { modelStatus: 'missing', ...options });
      await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    },
  };
}

function createLevelCompleteState(
  name: string,
  word: string,
  options: DeviceOptions,
  completeLevel = playLevel,
): AppState {
  return {
    name: `level-complete-${name}`,
    audience: 'child',
    async reach(page) {
      await openListenStage(page, word, { microphonePermission: 'denied', ...options });
      await completeLevel(page, word);
      await expect(page.getByTestId('confetti')).toBeAttached();
    },
  };
}

async function writeOnThirdAttempt(page: Page, word: string): Promise<void> {
  await advanceToWrite(page, word);
  await submitScribbles(page, 2);
  await finishWriting(page);
}

async function missSpeakAndSkipWrite(page: Page, word: string): Promise<void> {
  await queueTranscripts(page, 'banana', 'banana', 'banana');
  await advanceToWrite(page, word);
  await submitScribbles(page, 4);
  await tapButton(page, levelPlayStrings.skip);
}

async function submitScribbles(page: Page, scribbleCount: number): Promise<void> {
  for (let index = 0; index < scribbleCount; index++) await submitInk(page, createScribble());
}

export const browseStates: AppState[] = [
  createSetupState(
    'setup-downloading',
    { downloadOutcome: 'stalled' },
    childStrings.download.inProgress,
  ),
  createSetupState('setup-offline', { isOnline: false }, childStrings.setup.offline),
  createSetupState(
    'setup-failed',
    { downloadOutcome: 'failed', ...withPointingHand },
    childStrings.download.failed,
  ),

  createState('home-first-launch', {}),
  createState('home-my-words', {
    wordLists: [familyList],
    progress: buildCategoryProgress('alphabet', 9),
    ...withPointingHand,
  }),
  createState('home-finished-categories', {
    isOwned: true,
    wordLists: [familyList],
    progress: {
      ...buildCategoryProgress('alphabet'),
      ...buildCategoryProgress('outdoors'),
      ...buildCategoryProgress('animals', 4),
    },
  }),

  createState('category-alphabet', withPointingHand, 'Alphabet'),
  createState(
    'category-alphabet-locked-levels',
    { progress: buildCategoryProgress('alphabet', 13) },
    'Alphabet',
  ),
  ...['Numbers', 'Colors', 'Animals', 'Outdoors', 'Hospital', 'School'].map((name) =>
    createState(
      `category-${name.toLowerCase()}`,
      { isOwned: true, progress: buildCategoryProgress(name.toLowerCase(), 4) },
      name,
    ),
  ),
  {
    name: 'category-short-custom-words',
    audience: 'child',
    async reach(page) {
      await openApp(page, { wordLists: [familyList], progress: { 'list-family-mia': {} } });
      await tapButton(page, /^My Words,/);
      await expect(page.getByRole('heading', { name: familyList.name })).toBeVisible();
    },
  },
  createState(
    'category-long-custom-words',
    { wordLists: [familyList, longWordList] },
    childStrings.myWords,
    LONGEST_LIST_NAME,
  ),

  createState(
    'list-picker',
    {
      wordLists: [{ name: 'Pets', words: ['Rex'] }, familyList, longWordList],
      progress: { 'list-pets-rex': {} },
      ...withPointingHand,
    },
    childStrings.myWords,
  ),
  createState('list-picker-50-lists', { wordLists: fiftyLists }, childStrings.myWords),

  createLevelCompleteState('3-stars', 'dog', {}),
  createLevelCompleteState('2-stars', 'B', withPointingHand, writeOnThirdAttempt),
  createLevelCompleteState(
    '1-star-skipped',
    'cat',
    { microphonePermission: 'granted' },
    missSpeakAndSkipWrite,
  ),
  createLevelCompleteState('two-words', 'Mary Jane', { wordLists: [longWordList] }),
  createLevelCompleteState('category-finished', 'Z', {
    progress: buildCategoryProgress('alphabet', 25),
  }),

  {
    name: 'render-error',
    audience: 'child',
    async reach(page) {
      await openApp(page);
      // The grid calls `matchAll` to lay out each letter. React logs the error, which is expected here.
      await page.evaluate(() => {
        console.error = () => {};
        const { matchAll } = String.prototype;
        Reflect.set(String.prototype, 'matchAll', function (this: string, pattern: RegExp) {
          if (String(this) === 'Q') throw new Error('Simulated render error');
          return matchAll.call(this, pattern);
        });
      });
      await tapButton(page, /^Alphabet,/);
      await expect(page.getByText(childStrings.renderError, { exact: true })).toBeVisible();
    },
  },
];
