import { PREPARATION_TIMEOUT_MS } from '../../src/stores/WorksheetStore';
import { getPrintedCaptions } from '../support/getPrintedCaptions';
import {
  advanceTime,
  answerGate,
  failMethod,
  getRouteNames,
  launchStores,
  stallMethod,
} from '../support/stores/launchStores';

function requestPrint(stores, levelIds = ['alphabet-a']) {
  stores.worksheets.requestPrint(
    stores.catalog.getCollection('alphabet'),
    new Set(levelIds),
    () => 1,
  );
}

async function printLevels(stores, levelIds?: string[]) {
  requestPrint(stores, levelIds);
  answerGate(stores);
  await advanceTime(0);
}

test('asks the gate again for a second print', async () => {
  const { stores, services } = await launchStores();
  await printLevels(stores);

  requestPrint(stores);
  await advanceTime(0);

  expect(getRouteNames(stores)).toContain('Gate');
  expect(services.documentPrinter.printedDocuments).toHaveLength(1);
});

test('leaves a locked level off the sheet', async () => {
  const { stores, services } = await launchStores();

  await printLevels(stores, ['alphabet-p', 'alphabet-q']);

  expect(getPrintedCaptions(services)).toEqual(['pig']);
});

test('fails when a picture cannot be read', async () => {
  const { stores, services } = await launchStores();
  failMethod(services.documentPrinter, 'loadImageDataUri');

  await printLevels(stores);

  expect(stores.worksheets.status).toBe('failed');
});

test('fails when reading a picture never settles', async () => {
  const { stores, services } = await launchStores();
  stallMethod(services.documentPrinter, 'loadImageDataUri');
  await printLevels(stores);

  await advanceTime(PREPARATION_TIMEOUT_MS);

  expect(stores.worksheets.status).toBe('failed');
});

test('is neither busy nor failed while the print dialog stays open', async () => {
  const { stores, services } = await launchStores();
  stallMethod(services.documentPrinter, 'printHtml');
  await printLevels(stores);

  await advanceTime(10 * PREPARATION_TIMEOUT_MS);

  expect(stores.worksheets.status).toBe('idle');
});

test('opens no print dialog after the print is canceled', async () => {
  const { stores, services } = await launchStores();
  requestPrint(stores);
  answerGate(stores);

  stores.worksheets.cancelPrint();
  await advanceTime(0);

  expect(services.documentPrinter.printedDocuments).toEqual([]);
});
