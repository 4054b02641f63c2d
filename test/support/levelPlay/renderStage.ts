import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { levelPlayStrings } from '../../../src/content/strings/levelPlayStrings';
import type { DeviceOptions } from '../app/createDevice';
import { pressButton } from '../app/pressButton';
import { renderApp } from '../app/renderApp';

import { advanceToWrite, openLevel } from './playLevel';

/** Launches the purchased app and opens the level of `word`. */
export async function renderListenStage(
  word: string,
  options?: DeviceOptions,
): Promise<FakeServices> {
  const services = await renderApp({ isOwned: true, ...options });
  await openLevel(word);
  return services;
}

export async function renderSpeakStage(
  word: string,
  options?: DeviceOptions,
): Promise<FakeServices> {
  const services = await renderListenStage(word, options);
  await pressButton(levelPlayStrings.forward);
  return services;
}

/** The microphone is denied by default, which skips Speak. */
export async function renderWriteStage(
  word: string,
  options?: DeviceOptions,
): Promise<FakeServices> {
  const services = await renderListenStage(word, { microphonePermission: 'denied', ...options });
  await advanceToWrite(services, word);
  return services;
}
