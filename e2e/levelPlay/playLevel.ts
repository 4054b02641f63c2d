import { expect, type Page } from '@playwright/test';

import { childStrings } from '../../src/content/strings/childStrings';
import { levelPlayStrings } from '../../src/content/strings/levelPlayStrings';
import type { DeviceOptions } from '../../test/support/app/createDevice';
import { getLevelButtonNames } from '../../test/support/levelPlay/getLevelButtonNames';
import type { Ink } from '../../test/support/levelPlay/sampleInk';
import { queueTranscripts } from '../support/device';
import { openApp } from '../support/openApp';
import { getButton, tapButton, waitForInputGuard } from '../support/tap';

import { drawInk, traceRemainingGlyphs } from './drawInk';

/** Goes from Home to the Listen stage of a built-in level, or of a word of the only list. */
export async function openLevel(page: Page, word: string): Promise<void> {
  for (const name of getLevelButtonNames(word)) await tapButton(page, name);
  await expect(page.getByLabel(levelPlayStrings.stages.listen)).toBeVisible();
}

/** Goes from Listen to Write, and says `word` if the level has a Speak stage. */
export async function advanceToWrite(page: Page, word: string): Promise<void> {
  await tapButton(page, levelPlayStrings.forward);
  await expect(page.getByLabel(levelPlayStrings.stages.listen)).toBeHidden();
  if (await page.getByLabel(levelPlayStrings.stages.speak).isVisible()) {
    await queueTranscripts(page, word);
    await tapButton(page, levelPlayStrings.microphone);
  }
  await expect(page.getByLabel(levelPlayStrings.stages.write)).toBeVisible();
  await waitForInputGuard(page);
}

/** Opens the purchased app and the level of `word`. */
export async function openListenStage(
  page: Page,
  word: string,
  options?: DeviceOptions,
): Promise<void> {
  await openApp(page, { isOwned: true, ...options });
  await openLevel(page, word);
}

/** The microphone is denied by default, which skips Speak. */
export async function openWriteStage(
  page: Page,
  word: string,
  options?: DeviceOptions,
): Promise<void> {
  await openListenStage(page, word, { microphonePermission: 'denied', ...options });
  await advanceToWrite(page, word);
}

export async function submitInk(page: Page, ink: Ink): Promise<void> {
  await drawInk(page, ink);
  await tapButton(page, levelPlayStrings.done);
}

/** Goes from Write to Level Complete by tracing the guides. */
export async function finishWriting(page: Page): Promise<void> {
  await traceRemainingGlyphs(page);
  await tapButton(page, levelPlayStrings.done);
  await expect(getButton(page, childStrings.nextLevel)).toBeVisible();
}

/** Plays the open level from Listen to Level Complete, for 3 stars. */
export async function playLevel(page: Page, word: string): Promise<void> {
  await advanceToWrite(page, word);
  await finishWriting(page);
}
