import { getGuideStrokes } from '../../src/domain/ink/getGuideStrokes';
import { buildListDraft, buildRun } from '../support/domainBuilders';
import { launchStores } from '../support/stores/launchStores';
import {
  createServicesWithRecords,
  failRemovals,
  recordSnapshots,
} from '../support/stores/storageSnapshots';

async function launchWithPlayedList() {
  const app = await launchStores();
  app.stores.wordLists.saveList(buildListDraft('Family', ['Mia', 'Sam']));
  const [list] = app.stores.wordLists.lists;
  for (const word of list.words)
    app.stores.progress.recordRun(word.id, buildRun(), getGuideStrokes('M'));
  return { ...app, list };
}

function getStarsByText({ wordLists, progress }) {
  const words = wordLists.lists.flatMap((list) => list.words);
  return Object.fromEntries(words.map((word) => [word.text, progress.getStarCount(word.id)]));
}

function findKeysContaining(services, id) {
  return services.storage.getAllKeys().filter((key) => key.includes(id));
}

test('resets the progress of a respelled word', async () => {
  const { stores, list } = await launchWithPlayedList();
  const [mia, sam] = list.words;

  stores.wordLists.saveList({ ...list, words: [{ ...mia, text: 'Mya' }, sam] });

  expect(getStarsByText(stores)).toEqual({ Mya: 0, Sam: 3 });
});

test('keeps progress when the case, hint or order changes', async () => {
  const { stores, list } = await launchWithPlayedList();
  const [mia, sam] = list.words;

  stores.wordLists.saveList({
    ...list,
    words: [
      { ...sam, spokenAs: 'sahm' },
      { ...mia, text: 'MIA' },
    ],
  });

  expect(getStarsByText(stores)).toEqual({ Sam: 3, MIA: 3 });
});

test('removes every record of a deleted word', async () => {
  const { stores, services, list } = await launchWithPlayedList();
  const [mia, sam] = list.words;

  stores.wordLists.saveList({ ...list, words: [sam] });

  expect(findKeysContaining(services, mia.id)).toEqual([]);
});

test('removes every record of a deleted list', async () => {
  const { stores, services, list } = await launchWithPlayedList();

  stores.wordLists.deleteList(list.id);

  expect([list, ...list.words].flatMap(({ id }) => findKeysContaining(services, id))).toEqual([]);
});

test('changes nothing when the save fails', async () => {
  const { stores, services, list } = await launchWithPlayedList();
  services.storage.shouldFailWrites = true;

  stores.wordLists.saveList({ ...list, words: list.words.slice(1) });

  expect(getStarsByText(stores)).toEqual({ Mia: 3, Sam: 3 });
});

test('opens Home when an interrupted deletion cannot be finished', async () => {
  const services = createServicesWithRecords([['v1/pendingDeletion/family', '["mia"]']]);
  failRemovals(services.storage);

  const { stores } = await launchStores(services);

  expect(stores.navigation.currentRoute.name).toBe('Home');
});

describe.each([
  ['deleting a list', ({ stores, list }) => stores.wordLists.deleteList(list.id), {}],
  [
    'deleting a word',
    ({ stores, list }) => stores.wordLists.saveList({ ...list, words: list.words.slice(1) }),
    { Sam: 3 },
  ],
])('termination between any two writes of %s', (_, changeList, expectedStarsAfter) => {
  /** Relaunches on the storage contents after each write, and returns what `inspect` reads. */
  async function inspectAfterEachWrite(inspect) {
    const app = await launchWithPlayedList();
    const results = [];
    for (const snapshot of recordSnapshots(app.services.storage, () => changeList(app))) {
      results.push(inspect(await launchStores(createServicesWithRecords(snapshot))));
    }
    return results;
  }

  test('leaves the list wholly unchanged or wholly changed', async () => {
    const results = await inspectAfterEachWrite(({ stores }) =>
      JSON.stringify(getStarsByText(stores)),
    );

    expect([...new Set(results)].map((result) => JSON.parse(result))).toEqual([
      { Mia: 3, Sam: 3 },
      expectedStarsAfter,
    ]);
  });

  test('leaves no sample without its word', async () => {
    const orphanCounts = await inspectAfterEachWrite(
      ({ stores, services }) =>
        findKeysContaining(services, 'Sample').length - Object.keys(getStarsByText(stores)).length,
    );

    expect(new Set(orphanCounts)).toEqual(new Set([0]));
  });
});
