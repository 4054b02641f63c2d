import { buildListDraft } from '../support/domainBuilders';
import { launchStores } from '../support/stores/launchStores';

async function launchWithList() {
  const { stores } = await launchStores();
  stores.wordLists.saveList(buildListDraft('Family', ['Mia']));
  return stores;
}

test('keeps the store of a list when another list is saved', async () => {
  const { catalog, wordLists } = await launchWithList();
  const [expectedCollection] = catalog.lists;

  wordLists.saveList(buildListDraft('Pets', ['Rex']));

  expect(catalog.lists[0]).toBe(expectedCollection);
});

test('reflects an edit of a list', async () => {
  const { catalog, wordLists } = await launchWithList();
  const listId = catalog.lists[0].content.id;

  wordLists.saveList({ ...buildListDraft('Cousins', ['Mia']), id: listId });

  expect(catalog.lists[0].content.name).toBe('Cousins');
});
