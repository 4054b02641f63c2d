import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { childStrings } from '../../../src/content/strings/childStrings';
import { levelPlayStrings } from '../../../src/content/strings/levelPlayStrings';
import { layOutGrid } from '../app/layOutGrid';
import { pressButton } from '../app/pressButton';

import { drawInk, traceRemainingGlyphs } from './drawInk';
import { getLevelButtonNames } from './getLevelButtonNames';
import { createScribble, type Ink } from './sampleInk';

/** Goes from Home to the Listen stage of a built-in level, or of a word of the only list. */
export async function openLevel(word: string): Promise<void> {
  const [tileName, bubbleName] = getLevelButtonNames(word);
  await pressButton(tileName);
  await layOutGrid();
  await pressButton(bubbleName);
}

/** Goes from Listen to Write, and says `word` if the level has a Speak stage. */
export async function advanceToWrite(services: FakeServices, word: string): Promise<void> {
  await pressButton(levelPlayStrings.forward);
  if (screen.queryByLabelText(levelPlayStrings.stages.speak) !== null) {
    services.speechListener.queueTranscripts(word);
    await pressButton(levelPlayStrings.microphone);
  }
  await screen.findByLabelText(levelPlayStrings.stages.write);
}

export async function submitInk(ink: Ink): Promise<void> {
  await drawInk(ink);
  await pressButton(levelPlayStrings.done);
}

export async function submitScribbles(scribbleCount: number): Promise<void> {
  for (let index = 0; index < scribbleCount; index++) await submitInk(createScribble());
}

/** Goes from Write to Level Complete by tracing the guides. */
export async function finishWriting(): Promise<void> {
  await traceRemainingGlyphs();
  await pressButton(levelPlayStrings.done);
  await screen.findByLabelText(childStrings.nextLevel);
}

/** Plays the open level from Listen to Level Complete, for 3 stars. */
export async function playLevel(services: FakeServices, word: string): Promise<void> {
  await advanceToWrite(services, word);
  await finishWriting();
}
