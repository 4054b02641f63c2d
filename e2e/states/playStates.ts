import { expect, type Page } from '@playwright/test';

import { levelPlayStrings } from '../../src/content/strings/levelPlayStrings';
import type { WriteHint } from '../../src/domain/writing/writeHelp';
import type { DeviceOptions } from '../../test/support/app/createDevice';
import {
  createMirroredTrace,
  createScribble,
  createTrace,
  type Ink,
} from '../../test/support/levelPlay/sampleInk';
import { drawInk, traceGlyph } from '../levelPlay/drawInk';
import { advanceToWrite, openListenStage, openWriteStage, submitInk } from '../levelPlay/playLevel';
import type { AppState } from '../support/appState';
import { queueTranscripts, updateDevice } from '../support/device';
import { getButton, tapButton } from '../support/tap';

const customWords: DeviceOptions = {
  wordLists: [{ name: 'Family', words: ['Grandmothers', 'Mary Jane'] }],
};

function createState(name: string, reach: AppState['reach']): AppState {
  return { name: `play-${name}`, audience: 'child', reach };
}

function createTransientState(name: string, reach: AppState['reach']): AppState {
  return { ...createState(name, reach), isTransient: true };
}

function createListenState(name: string, word: string, options?: DeviceOptions): AppState {
  return createState(`listen-${name}`, async (page) => {
    await openListenStage(page, word, options);
    await expect(getButton(page, levelPlayStrings.forward)).toBeVisible();
  });
}

function createHintState(name: string, hint: WriteHint, word: string, ink: Ink): AppState {
  return createTransientState(`hint-${name}`, async (page) => {
    await openWriteStage(page, word);
    await drawInk(page, ink);
    if (hint === 'missingGlyphs') await expect(page.getByLabel(/here, 2 of/)).toBeVisible();
    await tapButton(page, levelPlayStrings.done);
    await expect(page.getByLabel(levelPlayStrings.hints[hint])).toBeVisible();
  });
}

function createHelpState(name: string, word: string, missCount: number): AppState {
  return createState(`help-${name}`, async (page) => {
    await openWriteStage(page, word);
    for (let index = 0; index < missCount; index++) {
      await submitInk(page, createTrace('v'));
      await expect(page.getByRole('alert')).toBeVisible();
    }
  });
}

function createModelState(name: string, options: DeviceOptions, message: RegExp): AppState {
  return createState(`model-${name}`, async (page) => {
    await openListenStage(page, 'A', { microphonePermission: 'denied', ...options });
    await updateDevice(page, { modelStatus: 'missing' });
    await advanceToWrite(page, 'A');
    await expect(page.getByText(message)).toBeVisible();
  });
}

async function openSpeakStage(page: Page, word: string, options?: DeviceOptions): Promise<void> {
  await openListenStage(page, word, options);
  await tapButton(page, levelPlayStrings.forward);
  await expect(getButton(page, levelPlayStrings.microphone)).toBeVisible();
}

export const playStates: AppState[] = [
  createListenState('letter', 'G'),
  createListenState('number', '12'),
  createListenState('color', 'white'),
  createListenState('word', 'dog'),
  createListenState('longest-word', 'Grandmothers', customWords),
  createListenState('two-words', 'Mary Jane', customWords),
  createListenState('pointing-hand', '3', { hasOfflineVoice: false }),

  createState('speak-ready', (page) => openSpeakStage(page, 'tree')),
  createState('speak-left-handed', (page) =>
    openSpeakStage(page, 'cat', { settings: { isLeftHanded: true }, hasOfflineVoice: false }),
  ),
  createTransientState('speak-listening', async (page) => {
    await openSpeakStage(page, 'B');
    await tapButton(page, levelPlayStrings.microphone);
    await expect(getButton(page, levelPlayStrings.listening)).toBeVisible();
  }),
  createTransientState('speak-praise', async (page) => {
    await openSpeakStage(page, 'dog');
    // The praise lasts as long as its utterance, which is shorter than a screenshot takes.
    await page.evaluate(() => {
      window.preview.services.speechSynthesizer.speakText = () => new Promise(() => {});
    });
    await queueTranscripts(page, 'dog');
    await tapButton(page, levelPlayStrings.microphone);
    await expect(page.getByTestId('sparkles')).toBeAttached();
  }),

  createTransientState('write-demonstration', (page) => openWriteStage(page, 'B')),
  createState('write-letter', async (page) => {
    await openWriteStage(page, 'B');
    await drawInk(page, createTrace('B').slice(0, 1));
  }),
  createState('write-matched', async (page) => {
    await openWriteStage(page, '7');
    await traceGlyph(page);
  }),
  createState('write-word', async (page) => {
    await openWriteStage(page, 'elephant');
    for (let index = 0; index < 'elep'.length; index++) await traceGlyph(page);
    await drawInk(page, createTrace('l'));
  }),
  createState('write-longest-word', (page) => openWriteStage(page, 'Grandmothers', customWords)),
  createState('write-two-words', (page) => openWriteStage(page, 'Mary Jane', customWords)),
  createState('write-left-handed', (page) =>
    openWriteStage(page, 'purple', { settings: { isLeftHanded: true } }),
  ),
  createState('write-capitals', (page) =>
    openWriteStage(page, 'white', { settings: { letterCase: 'upper' } }),
  ),
  createState('write-from-memory', async (page) => {
    await openWriteStage(page, 'dog', {
      settings: { isWriteFromMemoryEnabled: true },
      progress: { 'animals-dog': { stars: 3 } },
    });
    await traceGlyph(page);
  }),

  createHintState('missing', 'missingGlyphs', 'dog', createTrace('d')),
  createHintState('incomplete', 'incomplete', 'E', createTrace('E').slice(0, 2)),
  createHintState('mirrored', 'mirrored', 'F', createMirroredTrace('F')),
  createHintState('scribble', 'scribble', 'A', createScribble()),
  createHintState('mismatched', 'mismatched', 'A', createTrace('O')),

  createHelpState('dotted', 'green', 2),
  createHelpState('skip', 'B', 4),
  createHelpState('skip-mid-word', 'dog', 4),

  createModelState('offline', { isOnline: false }, /Ask a grown-up/),
  createModelState('downloading', { downloadOutcome: 'stalled' }, /Getting your crayons/),
  createModelState('failed', { downloadOutcome: 'failed' }, /try again/),
];
