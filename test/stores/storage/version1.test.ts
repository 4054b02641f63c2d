// The fixture is what a phone holds under schema version 1. Never edit it: migrate the app instead.
import { createStores } from '../../../src/stores/createStores';
import { createServicesWithRecords } from '../../support/stores/storageSnapshots';

import fixture from './version1.fixture.json';

function openFixture() {
  const records = Object.entries(fixture).map(([key, record]) => [key, JSON.stringify(record)]);
  return createStores(createServicesWithRecords(records));
}

test('opens the settings', () => {
  expect(openFixture().settings.values).toMatchObject(fixture['v1/settings/current']);
});

test('opens the purchase', () => {
  expect(openFixture().entitlement.isOwned).toBe(true);
});

test('opens the model status', () => {
  expect(openFixture().handwritingModel.isReady).toBe(true);
});

test('opens the stars of built-in and custom levels', () => {
  expect(openFixture().catalog.totalStarCount).toBe(9);
});

test('opens the latest runs', () => {
  expect(openFixture().catalog.practiceLevels.map(({ level }) => level.word)).toEqual([
    'Zoe',
    'dog',
  ]);
});

test('opens the word list', () => {
  expect(openFixture().wordLists.lists).toMatchObject([
    { name: 'Family', words: [{ text: 'Zoe', spokenAs: 'Zoë' }, { text: 'ice cream' }] },
  ]);
});

test('opens the first writing sample', () => {
  expect(openFixture().progress.readFirstSample('alphabet-l')).toEqual(
    fixture['v1/firstSample/alphabet-l'],
  );
});

test('opens the latest writing sample', () => {
  expect(openFixture().progress.readLatestSample('alphabet-l')).toEqual(
    fixture['v1/latestSample/alphabet-l'],
  );
});
