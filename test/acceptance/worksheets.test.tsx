import { act, screen } from '@testing-library/react-native';

import { PREPARATION_TIMEOUT_MS } from '../../src/stores/WorksheetStore';
import { advanceTime } from '../support/app/advanceTime';
import type { DeviceOptions } from '../support/app/createDevice';
import { failGate, passGate } from '../support/app/passGate';
import { pressBack } from '../support/app/pressBack';
import { pressButton, pressControl } from '../support/app/pressButton';
import { renderApp } from '../support/app/renderApp';
import { getPrintedCaptions } from '../support/getPrintedCaptions';
import { openParentsCorner } from '../support/parents/openParentsCorner';
import { openWordLists } from '../support/wordLists/editWordList';

async function openAlphabetSheets(options?: DeviceOptions) {
  const services = await renderApp(options);
  await openParentsCorner(/^Alphabet/, 'Print tracing sheets');
  return services;
}

async function printSelection() {
  await pressButton('Print');
  await passGate();
}

test('prints the selected levels in the order of their category', async () => {
  const services = await openAlphabetSheets();
  await pressButton('Select none');
  await pressControl(screen.getByRole('checkbox', { name: 'C' }));
  await pressControl(screen.getByRole('checkbox', { name: 'A' }));

  await printSelection();

  expect(getPrintedCaptions(services)).toEqual(['apple', 'cat']);
});

test('prints nothing after a wrong gate answer', async () => {
  const { documentPrinter } = await openAlphabetSheets();
  await pressButton('Print');

  await failGate();

  expect(documentPrinter.printedDocuments).toEqual([]);
});

test('starts with the free letters selected', async () => {
  await openAlphabetSheets();

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(16);
});

test('says how many levels are locked', async () => {
  await openAlphabetSheets();

  expect(screen.getByText(/^10 levels are locked/)).toBeOnTheScreen();
});

test('adds the levels that a purchase unlocks to the selection', async () => {
  const { billing } = await openAlphabetSheets();
  await pressControl(screen.getByRole('checkbox', { name: 'C' }));

  await act(async () => billing.approvePurchase());

  expect(screen.getByText('25 of 26 selected')).toBeOnTheScreen();
});

test('cannot print an empty selection', async () => {
  await openAlphabetSheets();

  await pressButton('Select none');

  expect(screen.getByRole('button', { name: 'Select a level to print' })).toBeDisabled();
});

test('previews and prints in the letter case of the settings', async () => {
  const { documentPrinter } = await openAlphabetSheets({ settings: { letterCase: 'lower' } });

  await printSelection();

  expect(screen.getByLabelText('Preview of the row for a')).toBeOnTheScreen();
  expect(documentPrinter.printedDocuments[0]).toContain('aria-label="a"');
});

test('prints a list name that looks like markup as typed', async () => {
  const name = '<b>Tom & Jo</b>';
  const { documentPrinter } = await openWordLists({ wordLists: [{ name, words: ['Tom'] }] });
  await pressButton(`Print ${name}`);

  await printSelection();

  expect(documentPrinter.printedDocuments[0]).toContain('<h1>&lt;b&gt;Tom &amp; Jo&lt;/b&gt;</h1>');
});

describe('when a picture never loads', () => {
  beforeEach(async () => {
    const { documentPrinter } = await openAlphabetSheets();
    jest.spyOn(documentPrinter, 'loadImageDataUri').mockReturnValue(new Promise(() => {}));
    await printSelection();
  });

  test('shows that the sheets are being prepared', () => {
    expect(screen.getByRole('button', { name: 'Preparing the sheets…' })).toBeBusy();
  });

  test('reports a failure after the timeout and offers Print again', async () => {
    await advanceTime(PREPARATION_TIMEOUT_MS);

    expect(screen.getByText('The sheets didn’t print')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
  });

  test('is ready to print when the screen is opened again', async () => {
    await pressBack();

    await pressButton('Print tracing sheets');

    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
  });
});
