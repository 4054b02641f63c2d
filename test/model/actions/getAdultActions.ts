import type { AdultSubroute, Route } from '../../../src/stores/navigation/routes';
import { createAction, selectOption } from '../action';
import type { Action } from '../action';
import type { Simulation } from '../Simulation';

const SETTING_CHANGES = [
  { writingMode: 'firstLetter' },
  { writingMode: 'wholeWord' },
  { letterCase: 'upper' },
  { letterCase: 'lower' },
  { isSpeakingEnabled: false },
  { isSpeakingEnabled: true },
  { isWriteFromMemoryEnabled: true },
] as const;

export function getAdultActions(
  simulation: Simulation,
  route: Route,
  optionIndex: number,
): Action[] {
  const { starInvariant } = simulation;
  const { stores } = simulation.app;
  const { catalog, externalLinks, microphone, navigation, purchase, wordLists } = stores;
  const createOpenAction = (subroute: AdultSubroute): Action =>
    createAction(`open ${subroute.name}`, 20, () => navigation.openAdultScreen(subroute));
  const restoreAction = createAction('restore', 10, stores.restore.restorePurchase);
  const systemSettingsAction = createAction(
    'open system settings',
    15,
    externalLinks.requestSystemSettings,
  );
  const allowWordDeletion = (listId: string | null): void =>
    starInvariant.allowDeletion(wordLists.findList(listId)?.words.map(({ id }) => id) ?? []);

  switch (route.name) {
    case 'ParentsCorner':
      return [
        createOpenAction({ name: 'Settings' }),
        createOpenAction({ name: 'About' }),
        createOpenAction({ name: 'WordLists' }),
        createOpenAction({
          name: 'CollectionReport',
          collection: selectOption(catalog.collections, optionIndex),
        }),
        createAction('open Purchase', 10, () => navigation.openGatedScreen('Purchase')),
        restoreAction,
      ];
    case 'Purchase':
      return [
        createAction('buy', 20, purchase.buyFullUnlock),
        createAction('reload the price', 3, purchase.loadProduct),
        restoreAction,
      ];
    case 'Settings': {
      const changes = selectOption(SETTING_CHANGES, optionIndex);
      return [
        createAction(`set ${JSON.stringify(changes)}`, 20, () =>
          stores.settings.updateSettings(changes),
        ),
        createAction('reset progress', 5, () => {
          starInvariant.allowReset();
          stores.progress.resetProgress();
        }),
        createOpenAction({ name: 'MicrophoneSetup' }),
        systemSettingsAction,
      ];
    }
    case 'MicrophoneSetup':
      return [
        createAction('request permission', 40, microphone.requestPermission),
        createAction('download the speech pack', 10, microphone.downloadSpeechPack),
        systemSettingsAction,
      ];
    case 'About':
      return [createAction('open the privacy policy', 30, externalLinks.requestPrivacyPolicy)];
    case 'WordLists':
      return [
        createOpenAction({ name: 'WordListEditor', listId: null }),
        ...wordLists.lists.flatMap(({ id }) => [
          createOpenAction({ name: 'WordListEditor', listId: id }),
          createAction('delete a list', 10, () => {
            allowWordDeletion(id);
            wordLists.deleteList(id);
          }),
        ]),
      ];
    case 'WordListEditor':
      return [
        createAction('add a word and save', 30, () => {
          const keptWords = wordLists.findList(route.listId)?.words ?? [];
          const words = [...keptWords, { id: null, text: 'Jo', spokenAs: null }];
          const draft = { id: route.listId, name: `List ${optionIndex}`, words };
          if (wordLists.saveList(draft)) navigation.closeScreen();
        }),
      ];
    case 'CollectionReport': {
      const { collection } = route;
      return [
        createOpenAction({
          name: 'LevelReport',
          level: selectOption(collection.content.levels, optionIndex),
        }),
        createOpenAction({ name: 'Worksheet', collection }),
      ];
    }
    case 'LevelReport':
      return [createAction('play this level', 40, () => stores.playFlow.openLevel(route.level))];
    case 'Worksheet': {
      const { id } = selectOption(route.collection.content.levels, optionIndex);
      return [
        createAction('print', 40, () =>
          stores.worksheets.requestPrint(route.collection, new Set([id]), () => 1),
        ),
      ];
    }
    default:
      return [];
  }
}
