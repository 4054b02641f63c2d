import { expect, type Page } from '@playwright/test';

import type { DeviceOptions } from '../../test/support/app/createDevice';
import { createWords } from '../../test/support/wordLists/createWords';
import type { AppState } from '../support/appState';
import { updateDevice } from '../support/device';
import { passGate } from '../support/passGate';
import { tapButton } from '../support/tap';
import {
  getField,
  openNewList,
  openParentsCorner,
  openStoredList,
  openWordLists,
  scrollToLastRow,
} from '../wordLists/editWordList';

const LONGEST_NAME = 'Wednesday Homework Words Week9';
const familyWords = ['Mia', { text: 'Niamh', spokenAs: 'neev' }, 'Sam', 'Grandma'];
const storedLists: DeviceOptions = {
  wordLists: [
    { name: 'Family', words: familyWords },
    { name: LONGEST_NAME, words: ['Grandparents', 'ice cream', ...createWords(48)] },
    { name: 'Pets', words: ['Biscuit'] },
  ],
  progress: { 'list-family-mia': {}, 'list-family-sam': {} },
};

async function waitForText(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true })).toBeInViewport();
}

async function openPasteView(page: Page, text: string): Promise<void> {
  await openNewList(page);
  await tapButton(page, 'Paste a list');
  await getField(page, 'Words to add').fill(text);
}

async function openWorksheet(page: Page, category: RegExp, options?: DeviceOptions): Promise<void> {
  await openParentsCorner(page, options);
  await tapButton(page, category);
  await tapButton(page, 'Print tracing sheets');
  await waitForText(page, 'Select none');
}

const states: Omit<AppState, 'audience'>[] = [
  { name: 'word-lists-empty', reach: (page) => openWordLists(page) },
  { name: 'word-lists', reach: (page) => openWordLists(page, storedLists) },
  {
    name: 'word-lists-delete-question',
    async reach(page) {
      await openWordLists(page, storedLists);
      await tapButton(page, `Delete ${LONGEST_NAME}`);
      await waitForText(page, 'Delete list');
    },
  },
  { name: 'word-list-editor-new', reach: openNewList },
  {
    name: 'word-list-editor-error',
    async reach(page) {
      await openStoredList(page, familyWords);
      await getField(page, 'Word 3').fill('Sam2');
      await waitForText(page, 'Take out the “2”');
    },
  },
  {
    name: 'word-list-editor-missing-fields',
    async reach(page) {
      await openNewList(page);
      await tapButton(page, 'Save');
      await waitForText(page, 'Give the list a name');
    },
  },
  {
    name: 'word-list-editor-suggestion',
    async reach(page) {
      await openNewList(page);
      await getField(page, 'List name').fill(LONGEST_NAME);
      await getField(page, 'Word 1').fill('Zoë, Grandparents, grandparents, Words for this week');
      await waitForText(page, 'Use “Zoe”');
    },
  },
  {
    name: 'word-list-editor-hint',
    async reach(page) {
      await openStoredList(page, familyWords);
      await tapButton(page, 'Change how word 2 sounds');
      await expect(getField(page, 'Word 2 sounds like')).toBeVisible();
    },
  },
  {
    name: 'word-list-editor-50-words',
    isTransient: true,
    async reach(page) {
      await openStoredList(page, createWords(50));
      await scrollToLastRow(page, 50);
    },
  },
  {
    name: 'word-list-editor-discard-question',
    async reach(page) {
      await openStoredList(page, familyWords);
      await tapButton(page, 'Delete word 1');
      await tapButton(page, 'Back');
      await waitForText(page, 'Discard your changes?');
    },
  },
  {
    name: 'word-list-editor-save-failed',
    async reach(page) {
      await openStoredList(page, familyWords);
      await updateDevice(page, { shouldFailWrites: true });
      await tapButton(page, 'Save');
      await waitForText(page, 'The list wasn’t saved');
    },
  },
  { name: 'word-list-paste-empty', reach: (page) => openPasteView(page, '') },
  {
    name: 'word-list-paste',
    reach: (page) => openPasteView(page, '1. said\n2. ice cream\n3. Mary-Jane\n4. was, you, they'),
  },
  {
    name: 'word-list-paste-too-many-words',
    reach: (page) => openPasteView(page, createWords(53).join(', ')),
  },
  { name: 'word-list-paste-too-long', reach: (page) => openPasteView(page, 'word '.repeat(2001)) },
  { name: 'worksheet-alphabet', reach: (page) => openWorksheet(page, /^Alphabet/) },
  {
    name: 'worksheet-locked-levels',
    isTransient: true,
    async reach(page) {
      await openWorksheet(page, /^Alphabet/, { settings: { letterCase: 'lower' } });
      await page.getByText('See the full version').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'worksheet-nothing-selected',
    async reach(page) {
      await openWorksheet(page, /^Numbers/, { isOwned: true });
      await tapButton(page, 'Select none');
      await waitForText(page, 'Select all');
    },
  },
  {
    name: 'worksheet-custom-list',
    async reach(page) {
      await openWordLists(page, storedLists);
      await tapButton(page, `Print ${LONGEST_NAME}`);
      await waitForText(page, 'Select none');
    },
  },
  {
    name: 'worksheet-preparing',
    isTransient: true,
    async reach(page) {
      await openWorksheet(page, /^Alphabet/);
      await page.evaluate(() => {
        window.preview.services.documentPrinter.loadImageDataUri = () => new Promise(() => {});
      });
      await tapButton(page, 'Print');
      await passGate(page);
      await waitForText(page, 'Preparing the sheets');
    },
  },
  {
    name: 'worksheet-failed',
    async reach(page) {
      await openWorksheet(page, /^Colors/, { isOwned: true });
      await page.evaluate(() => {
        window.preview.services.documentPrinter.printHtml = () =>
          Promise.reject(new Error('No print service'));
      });
      await tapButton(page, 'Print');
      await passGate(page);
      await waitForText(page, 'The sheets didn’t print');
    },
  },
];

export const wordListStates: AppState[] = states.map((state) => ({ ...state, audience: 'adult' }));
