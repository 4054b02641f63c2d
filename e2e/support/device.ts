import type { Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/deviceState';

export function updateDevice(page: Page, changes: Partial<DeviceState>): Promise<void> {
  return page.evaluate((pageChanges) => window.preview.updateDeviceState(pageChanges), changes);
}

/** Scripts one later capture for each of `transcripts`. */
export function queueTranscripts(page: Page, ...transcripts: string[]): Promise<void> {
  return page.evaluate(
    (texts) => window.preview.services.speechListener.queueTranscripts(...texts),
    transcripts,
  );
}

export function getSpokenTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => window.preview.services.speechSynthesizer.spokenTexts);
}
