import { getGuideStrokes } from '../../src/domain/ink/getGuideStrokes';
import { buildListDraft, buildRun } from '../support/domainBuilders';
import { launchStores } from '../support/stores/launchStores';

const LEVEL_ID = 'alphabet-a';

async function recordInks(...inks) {
  const app = await launchStores();
  for (const ink of inks) app.stores.progress.recordRun(LEVEL_ID, buildRun(), ink);
  return app;
}

test('keeps the best stars together with the latest run', async () => {
  const { stores } = await recordInks([]);

  stores.progress.recordRun(LEVEL_ID, buildRun({ writeAttempts: 5 }), []);

  expect(stores.progress.progressByLevelId.get(LEVEL_ID)).toMatchObject({
    stars: 3,
    writeAttempts: 5,
  });
});

test('keeps the first and the latest of three samples', async () => {
  const [oneStroke, twoStrokes, threeStrokes] = ['C', 'B', 'A'].map(getGuideStrokes);
  const { stores } = await recordInks(oneStroke, twoStrokes, threeStrokes);

  const samples = [
    stores.progress.readFirstSample(LEVEL_ID),
    stores.progress.readLatestSample(LEVEL_ID),
  ];

  expect(samples.map((sample) => sample.ink.length)).toEqual([1, 3]);
});

test('stores new ink as the latest sample when the first sample is corrupt', async () => {
  const [oneStroke, twoStrokes, threeStrokes] = ['C', 'B', 'A'].map(getGuideStrokes);
  const { stores, services } = await recordInks(oneStroke, twoStrokes);
  services.storage.setString(`v1/firstSample/${LEVEL_ID}`, '{');

  stores.progress.recordRun(LEVEL_ID, buildRun(), threeStrokes);

  expect(stores.progress.readLatestSample(LEVEL_ID).ink).toHaveLength(3);
});

test('stores no sample for skipped writing', async () => {
  const { stores } = await recordInks([]);

  expect(stores.progress.readFirstSample(LEVEL_ID)).toBeUndefined();
});

test('reads no sample at launch', async () => {
  const { services } = await recordInks(getGuideStrokes('A'));
  const getStringSpy = jest.spyOn(services.storage, 'getString');

  await launchStores(services);

  expect(getStringSpy).not.toHaveBeenCalledWith(expect.stringContaining('Sample'));
});

test('resets progress and samples and nothing else', async () => {
  const { stores, services } = await launchStores();
  services.billing.approvePurchase();
  stores.wordLists.saveList(buildListDraft('Family', ['Mia']));
  const expectedKeys = services.storage.getAllKeys();
  stores.progress.recordRun(LEVEL_ID, buildRun(), getGuideStrokes('A'));

  stores.progress.resetProgress();

  expect(services.storage.getAllKeys()).toEqual(expectedKeys);
});
