import { getObserverTree } from 'mobx';

import { buildListDraft, buildRun, findLevel } from '../support/domainBuilders';
import {
  advanceTime,
  answerGate,
  getRouteNames,
  launchStores,
} from '../support/stores/launchStores';
import { completeOpenLevel } from '../support/stores/playLevel';

async function completeFreeLevel(word) {
  const app = await launchStores();
  app.stores.settings.updateSettings({ isSpeakingEnabled: false });
  app.stores.playFlow.openLevel(findLevel(word));
  await completeOpenLevel(app.stores);
  return app;
}

test('opens one grid for ten taps on a tile', async () => {
  const { stores } = await launchStores();

  for (let index = 0; index < 10; index++) {
    stores.playFlow.openCollection(stores.catalog.getCollection('alphabet'));
  }

  expect(getRouteNames(stores)).toEqual(['Home', 'Category']);
});

test('opens only the first of two tiles that are tapped at once', async () => {
  const { stores } = await launchStores();

  stores.playFlow.openCollection(stores.catalog.getCollection('alphabet'));
  stores.playFlow.openCollection(stores.catalog.getCollection('animals'));

  expect(getRouteNames(stores)).toEqual(['Home', 'Category']);
});

test('opens only the first of two levels that are tapped at once', async () => {
  const { stores } = await launchStores();

  stores.playFlow.openLevel(findLevel('A'));
  stores.playFlow.openLevel(findLevel('B'));

  expect(stores.navigation.currentRoute.levelPlay.level.word).toBe('A');
});

test('opens the gate for a locked level', async () => {
  const { stores } = await launchStores();

  stores.playFlow.openLevel(findLevel('Q'));

  expect(getRouteNames(stores)).toEqual(['Home', 'Gate']);
});

test('plays a custom word without a purchase', async () => {
  const { stores } = await launchStores();
  stores.wordLists.saveList(buildListDraft('Family', ['Mia']));

  stores.playFlow.openLevel(stores.catalog.lists[0].content.levels[0]);

  expect(stores.navigation.currentRoute.name).toBe('LevelPlay');
});

test.each([
  [['Family'], 'Category'],
  [['Family', 'Pets'], 'ListPicker'],
])('My Words with the lists %j opens %s', async (listNames, expectedRouteName) => {
  const { stores } = await launchStores();
  for (const name of listNames) stores.wordLists.saveList(buildListDraft(name, ['Mia']));

  stores.playFlow.openMyWords();

  expect(getRouteNames(stores)).toEqual(['Home', expectedRouteName]);
});

test('leaves no adult screen behind a level that Parents Corner opened', async () => {
  const { stores } = await launchStores();
  stores.navigation.openGatedScreen('ParentsCorner');
  answerGate(stores);

  stores.playFlow.openLevel(findLevel('A'));

  expect(getRouteNames(stores)).toEqual(['Home', 'Category', 'LevelPlay']);
});

test('Next Level opens the following level', async () => {
  const { stores } = await completeFreeLevel('A');

  stores.playFlow.playNextLevel();

  expect(stores.navigation.currentRoute.levelPlay.level.word).toBe('B');
});

test('Next Level returns to the grid when the following level is locked', async () => {
  const { stores } = await completeFreeLevel('P');

  stores.playFlow.playNextLevel();

  expect(getRouteNames(stores)).toEqual(['Home', 'Category']);
});

test('suggests each completed level in turn after the clock was set back', async () => {
  const { stores } = await launchStores();
  for (const word of 'ABCDEFGHIJKLMNOP') {
    stores.progress.recordRun(findLevel(word).id, buildRun(), []);
  }
  jest.setSystemTime(0);

  const suggestedWords = Array.from({ length: 3 }, () => {
    stores.playFlow.playSuggestedLevel();
    const { level } = stores.navigation.currentRoute.levelPlay;
    stores.progress.recordRun(level.id, buildRun(), []);
    stores.navigation.goHome();
    return level.word;
  });

  expect(suggestedWords).toEqual(['A', 'B', 'C']);
});

test('holds as many routes, listeners and timers after 200 levels as after one', async () => {
  const { stores, services } = await completeFreeLevel('A');
  const countResources = () => ({
    routeCount: stores.navigation.entries.length,
    timerCount: jest.getTimerCount(),
    foregroundListenerCount: services.appLifecycle.foregroundEmitter.listenerCount,
    connectivityListenerCount: services.connectivity.connectivityEmitter.listenerCount,
    voiceObserverCount: getObserverTree(stores.voice, 'isSpeaking').observers.length,
  });
  await advanceTime(3000);
  const expectedCounts = countResources();

  for (let index = 0; index < 200; index++) {
    stores.playFlow.playNextLevel();
    stores.playFlow.openLevel(findLevel('A')); // Takes effect only on the grid, after P.
    await completeOpenLevel(stores);
  }
  await advanceTime(3000);

  expect(countResources()).toEqual(expectedCounts);
});
