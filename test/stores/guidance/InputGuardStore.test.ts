import { advanceTime, waitUntilSilent } from '../../support/stores/launchStores';
import { completeOpenLevel, startLevel } from '../../support/stores/playLevel';

test.each([
  [499, true],
  [500, false],
])('%i ms into Level Complete isBlocking is %s', async (elapsedMs, expected) => {
  const { stores } = await startLevel({ permission: 'denied' });
  await completeOpenLevel(stores);

  await advanceTime(elapsedMs);

  expect(stores.inputGuard.isBlocking).toBe(expected);
});

test('blocks input as a new stage begins', async () => {
  const { stores, levelPlay } = await startLevel();
  await waitUntilSilent(stores);
  await advanceTime(1000);

  levelPlay.listen.finishStage();

  expect(stores.inputGuard.isBlocking).toBe(true);
});
