import { buildRun, findLevel } from '../../support/domainBuilders';
import { advanceTime } from '../../support/stores/launchStores';
import { completeOpenLevel, startLevel } from '../../support/stores/playLevel';

async function completeCat({ completedWords = [] } = {}) {
  const app = await startLevel({ word: 'cat', permission: 'denied' });
  for (const word of completedWords)
    app.stores.progress.recordRun(findLevel(word).id, buildRun(), []);
  await completeOpenLevel(app.stores);
  app.services.effectPlayer.playedChimes.length = 0;
  return { ...app, levelComplete: app.stores.navigation.currentRoute.levelComplete };
}

const OTHER_ANIMALS =
  'dog pig cow duck fish bird frog bear lion horse tiger rabbit monkey elephant'.split(' ');

test('plays a rising chime for each star', async () => {
  const { services } = await completeCat();

  await advanceTime(3000);

  expect(services.effectPlayer.playedChimes).toEqual(['firstStar', 'secondStar', 'thirdStar']);
});

test('plays a haptic for each star', async () => {
  const { services } = await completeCat();

  await advanceTime(3000);

  expect(services.effectPlayer.hapticCount).toBe(3);
});

test('has stored the progress before the first star lands', async () => {
  const { services } = await completeCat();

  expect(services.storage.getAllKeys()).toContain('v1/progress/animals-cat');
});

test('plays no chime after the screen is left', async () => {
  const { stores, services } = await completeCat();

  stores.navigation.goHome();
  await advanceTime(3000);

  expect(services.effectPlayer.playedChimes).toEqual([]);
});

test('celebrates the last unfinished level of a category', async () => {
  const { levelComplete } = await completeCat({ completedWords: OTHER_ANIMALS });

  expect(levelComplete.result.didCompleteCollection).toBe(true);
});

test('does not celebrate a finished category again on a replay', async () => {
  const { levelComplete } = await completeCat({ completedWords: ['cat', ...OTHER_ANIMALS] });

  expect(levelComplete.result.didCompleteCollection).toBe(false);
});

test('praises two levels in a row with different words', async () => {
  const { stores } = await completeCat();
  const firstPraise = stores.voice.currentUtterance;

  stores.playFlow.playNextLevel();
  await completeOpenLevel(stores);

  expect(stores.voice.currentUtterance).not.toBe(firstPraise);
});
