import { RecordStore } from '../../../src/stores/storage/RecordStore';
import { buildRun } from '../../support/domainBuilders';
import { launchStores } from '../../support/stores/launchStores';
import { createServicesWithRecords, failRemovals } from '../../support/stores/storageSnapshots';

const progress = { ...buildRun(), levelId: 'a', stars: 3, completedAt: null };

function createRecordStore(rawValuesByKey = {}) {
  const { storage } = createServicesWithRecords(Object.entries(rawValuesByKey));
  return { storage, records: new RecordStore(storage) };
}

describe.each([
  ['truncated JSON', '{"stars":'],
  ['null', 'null'],
  ['an out-of-range field', JSON.stringify({ ...progress, stars: 9 })],
  ['the id of another key', JSON.stringify({ ...progress, levelId: 'c' })],
])('a record that holds %s', (_, rawValue) => {
  test('does not affect the other records', () => {
    const { records } = createRecordStore({
      'v1/progress/a': JSON.stringify(progress),
      'v1/progress/b': rawValue,
    });

    expect([...records.readAllRecords('progress')]).toEqual([['a', progress]]);
  });

  test('is backed up before it is overwritten', () => {
    const { storage, records } = createRecordStore({ 'v1/progress/a': rawValue });

    records.writeRecord('progress', 'a', progress);

    expect(storage.getString('invalid/v1/progress/a/0')).toBe(rawValue);
  });
});

describe('a word list', () => {
  const savedAt = '2026-03-14T12:00:00.000Z';
  const word = { id: 'mia', listId: 'family', text: 'Mia', spokenAs: null, order: 0 };
  const list = {
    id: 'family',
    name: 'Family',
    createdAt: savedAt,
    updatedAt: savedAt,
    words: [word],
  };

  function readList(storedList) {
    const { records } = createRecordStore({ 'v1/wordList/family': JSON.stringify(storedList) });
    return records.readRecord('wordList', 'family');
  }

  test('is valid when its ids agree with its key', () => {
    expect(readList(list)).toEqual(list);
  });

  test.each([
    ['the id of another key', { id: 'pets' }],
    ['a word of another list', { words: [{ ...word, listId: 'pets' }] }],
    ['a word whose order is not its index', { words: [{ ...word, order: 4 }] }],
  ])('is invalid with %s', (_, overrides) => {
    expect(readList({ ...list, ...overrides })).toBeUndefined();
  });
});

test('keeps an earlier backup when the same record is invalid again', () => {
  const { storage, records } = createRecordStore({
    'invalid/v1/progress/a/0': 'first',
    'v1/progress/a': 'second',
  });

  records.writeRecord('progress', 'a', progress);

  expect([...storage.records.values()]).toEqual(expect.arrayContaining(['first', 'second']));
});

test('leaves the records of a newer schema version untouched', () => {
  const { storage, records } = createRecordStore({ 'v2/progress/a': '{"medals":5}' });

  records.writeRecord('progress', 'a', progress);
  records.removeAllRecords('progress');

  expect([...storage.records]).toEqual([['v2/progress/a', '{"medals":5}']]);
});

describe('a failed write', () => {
  async function failWrite() {
    const { stores, services } = await launchStores();
    services.storage.shouldFailWrites = true;
    stores.records.writeRecord('progress', 'a', progress);
    services.storage.shouldFailWrites = false;
    return { services, records: stores.records };
  }

  test('is reported', async () => {
    expect((await failWrite()).records.hasFailedWrites).toBe(true);
  });

  test('stays readable', async () => {
    expect((await failWrite()).records.readRecord('progress', 'a')).toEqual(progress);
  });

  test('is retried when the app goes to the background', async () => {
    const { services } = await failWrite();

    services.appLifecycle.setForeground(false);

    expect(services.storage.getString('v1/progress/a')).toBe(JSON.stringify(progress));
  });

  test('is not retried after its record was removed', async () => {
    const { records } = await failWrite();

    records.removeAllRecords('progress');
    records.retryFailedWrites();

    expect(records.readRecord('progress', 'a')).toBeUndefined();
  });
});

describe('a failed removal', () => {
  function failRemoval() {
    const { storage, records } = createRecordStore({ 'v1/progress/a': JSON.stringify(progress) });
    const removeKeySpy = failRemovals(storage);
    records.removeRecord('progress', 'a');
    removeKeySpy.mockRestore();
    return { storage, records };
  }

  test('is reported', () => {
    expect(failRemoval().records.hasFailedWrites).toBe(true);
  });

  test('reads as missing', () => {
    expect(failRemoval().records.readRecord('progress', 'a')).toBeUndefined();
  });

  test('is completed by a retry', () => {
    const { storage, records } = failRemoval();

    records.retryFailedWrites();

    expect(storage.getAllKeys()).toEqual([]);
  });

  test('is not retried after its record was written again', () => {
    const { records } = failRemoval();

    records.writeRecord('progress', 'a', progress);
    records.retryFailedWrites();

    expect(records.readRecord('progress', 'a')).toEqual(progress);
  });
});
