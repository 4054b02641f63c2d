import { spokenStrings } from '../../../src/content/strings/spokenStrings';
import { waitUntilSilent } from '../../support/stores/launchStores';
import { startLevel } from '../../support/stores/playLevel';

test.each([
  ['B', ['B', 'B', 'is for ball']],
  ['X', ['X', 'X', 'is in fox']],
  ['12', ['twelve']],
  ['dog', ['dog']],
])('introduces "%s" as %j', async (word, expectedTexts) => {
  const { stores, services } = await startLevel({ word });

  await waitUntilSilent(stores);

  expect(services.speechSynthesizer.spokenTexts).toEqual([
    spokenStrings.home,
    ...expectedTexts,
    spokenStrings.tapArrow,
  ]);
});

test('stays on Listen until the word has been heard', async () => {
  const { levelPlay } = await startLevel();

  levelPlay.listen.finishStage();

  expect(levelPlay.stage).toBe('listen');
});

test('counts the word as heard after twenty taps on replay', async () => {
  const { stores, levelPlay } = await startLevel();

  for (let index = 0; index < 20; index++) void levelPlay.replayWord();
  await waitUntilSilent(stores);

  expect(levelPlay.listen.hasHeardWord).toBe(true);
});

test('advances one stage for two taps on the arrow', async () => {
  const { stores, levelPlay } = await startLevel();
  await waitUntilSilent(stores);

  levelPlay.listen.finishStage();
  levelPlay.listen.finishStage();

  expect(levelPlay.stage).toBe('speak');
});
