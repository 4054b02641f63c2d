import { screen } from '@testing-library/react-native';

import { type FakeServices } from '../../dev/fakes/createFakeServices';
import type { WritingSample } from '../../src/domain/progress/writingSample';
import { advanceTime } from '../support/app/advanceTime';
import { createDevice, type DeviceOptions } from '../support/app/createDevice';
import { pressButton } from '../support/app/pressButton';
import { launchApp, renderApp } from '../support/app/renderApp';
import { openLevel, playLevel } from '../support/levelPlay/playLevel';
import { buildWritingSample } from '../support/parents/buildWritingSample';
import { confirmDialog } from '../support/parents/confirmDialog';
import { openParentsCorner } from '../support/parents/openParentsCorner';

/** An L: its stem takes one second, and its foot another. */
const firstSample: WritingSample = {
  writtenAt: new Date(2026, 0, 28, 12).toISOString(),
  ink: [
    [
      [0, 0, 0],
      [0, 100, 1000],
      [60, 100, 2000],
    ],
  ],
};
const latestSample = buildWritingSample('L', {
  writtenAt: new Date(2026, 2, 14, 12).toISOString(),
});

const writtenTwiceOptions: DeviceOptions = {
  progress: { 'alphabet-l': { speakAttempts: 2, writeAttempts: 1 } },
  writingSamples: { 'alphabet-l': { first: firstSample, latest: latestSample } },
};

function getInkPaths(): string[] {
  return screen.queryAllByTestId('sample-ink').map((path) => path.props.d);
}

function getSampleKeys({ storage }: FakeServices): string[] {
  return storage.getAllKeys().filter((key) => key.includes('Sample/'));
}

describe('a category report', () => {
  test('shows the writing of a level that the child has just played', async () => {
    const services = await renderApp();
    await openLevel('C');
    await playLevel(services, 'C');
    await pressButton('Home');

    await openParentsCorner(/^Alphabet/);

    const cell = screen.getByRole('button', { name: 'Letter C, 3 stars' });
    expect(cell).toContainElement(screen.getByTestId('sample-ink'));
  });

  test('says what will appear before anything is written', async () => {
    await renderApp();

    await openParentsCorner(/^Alphabet/);

    expect(screen.getByText(/their own writing takes the place/)).toBeOnTheScreen();
  });

  test('is the first screen that reads a sample from storage', async () => {
    const services = createDevice(writtenTwiceOptions);
    const getString = jest.spyOn(services.storage, 'getString');
    await launchApp(services);

    await openParentsCorner();
    expect(getString).not.toHaveBeenCalledWith(expect.stringContaining('Sample/'));
    await pressButton(/^Alphabet/);
    expect(getString).toHaveBeenCalledWith(expect.stringContaining('Sample/'));
  });

  test('leads to the tracing sheets', async () => {
    await renderApp();

    await openParentsCorner(/^Alphabet/, 'Print tracing sheets');

    expect(screen.getByRole('heading', { name: 'Tracing sheets' })).toBeOnTheScreen();
  });

  test('offers the full version in place of tracing sheets while it is locked', async () => {
    await renderApp();

    await openParentsCorner(/^Numbers/);

    expect(screen.getByRole('button', { name: 'Buy Full Version' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Print tracing sheets' })).toBeNull();
  });
});

describe('a level report', () => {
  async function renderLevelReport(options = writtenTwiceOptions): Promise<void> {
    await renderApp(options);
    await openParentsCorner(/^Alphabet/, /^Letter L/);
  }

  test('shows the first writing beside the latest, with their dates', async () => {
    await renderLevelReport();

    expect(new Set(getInkPaths()).size).toBe(2);
    expect(screen.getByText('Jan 28, 2026')).toBeOnTheScreen();
    expect(screen.getByText('Mar 14, 2026')).toBeOnTheScreen();
  });

  test('shows one sample after the first run', async () => {
    await renderLevelReport({ writingSamples: { 'alphabet-l': { first: firstSample } } });

    expect(getInkPaths()).toHaveLength(1);
    expect(screen.getByText('Appears when they write it again')).toBeOnTheScreen();
  });

  test('replays the strokes as they were drawn', async () => {
    await renderLevelReport();

    await pressButton('Replay first writing');

    await advanceTime(550);
    expect(getInkPaths()[0]).toMatch(/^M0 0l0 0L0 \d\d(\.\d+)?$/);
    await advanceTime(2000);
    expect(getInkPaths()[0]).toBe('M0 0l0 0L0 100L60 100');
  });

  test('says how speaking and writing went', async () => {
    await renderLevelReport();

    expect(screen.getByText('Said it in 2 tries.')).toBeOnTheScreen();
    expect(screen.getByText('Wrote it on the first try.')).toBeOnTheScreen();
  });

  test('plays its level', async () => {
    await renderLevelReport({ microphonePermission: 'denied' });

    await pressButton('Play this level');
    await pressButton('Continue');

    expect(screen.getByLabelText('Write L here, 1 of 1')).toBeOnTheScreen();
  });

  test('cannot play a locked level', async () => {
    await renderApp();

    await openParentsCorner(/^Numbers/, /^Number 1,/);

    expect(screen.getByText('Part of the full version')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play this level' })).toBeNull();
  });
});

describe('stored samples', () => {
  const options: DeviceOptions = {
    wordLists: [{ name: 'Family', words: ['Mia', 'Sam'] }],
    writingSamples: {
      'alphabet-l': { first: firstSample },
      'list-family-mia': { first: firstSample, latest: latestSample },
      'list-family-sam': { first: firstSample },
    },
  };

  test('of a deleted word are removed', async () => {
    const services = await renderApp(options);

    await openParentsCorner('My Word Lists', 'Edit Family', 'Delete word 1', 'Save');

    expect(getSampleKeys(services)).toEqual([
      'v1/firstSample/alphabet-l',
      'v1/firstSample/list-family-sam',
    ]);
  });

  test('of a deleted list are removed', async () => {
    const services = await renderApp(options);

    await openParentsCorner('My Word Lists', 'Delete Family');
    await confirmDialog('Delete list');

    expect(getSampleKeys(services)).toEqual(['v1/firstSample/alphabet-l']);
  });

  test('are all removed by Reset progress', async () => {
    const services = await renderApp(options);

    await openParentsCorner('Settings', 'Reset progress');
    await confirmDialog('Erase progress');

    expect(getSampleKeys(services)).toEqual([]);
  });
});
