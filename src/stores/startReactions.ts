import { reaction } from 'mobx';

import type { RootStores } from './createStores';

/** Starts the reactions in which one store's state drives another. Returns their disposers. */
export function startReactions(stores: RootStores): (() => void)[] {
  return [
    ...startModelReactions(stores),
    ...startPurchaseReactions(stores),
    reaction(
      () => stores.navigation.currentRoute,
      () => dismissNotices(stores),
    ),
    stores.instructions.startReactions(),
    stores.idlePrompt.startReactions(),
    stores.inputGuard.startReactions(),
  ];
}

function dismissNotices({ externalLinks, microphone, restore }: RootStores): void {
  externalLinks.dismissFailure();
  microphone.dismissFailure();
  restore.dismissResult();
}

function startModelReactions({ handwritingModel, navigation }: RootStores): (() => void)[] {
  const isSetupFinished = (): boolean =>
    navigation.currentRoute?.name === 'Setup' && handwritingModel.isReady;

  // Setup waits for Retry, but a level retries by itself when the connection returns.
  const canDownloadForLevel = (): boolean => {
    const route = navigation.currentRoute;
    return (
      route?.name === 'LevelPlay' && route.levelPlay.isWaitingForModel && handwritingModel.isOnline
    );
  };

  return [
    reactToCondition(isSetupFinished, navigation.goHome),
    reactToCondition(canDownloadForLevel, () => void handwritingModel.downloadModel()),
  ];
}

function startPurchaseReactions({ navigation, purchase, restore }: RootStores): (() => void)[] {
  const isPurchaseVisible = (): boolean => navigation.currentRoute?.name === 'Purchase';
  const isBuying = (): boolean => purchase.status === 'buying';
  return [
    reactToCondition(isPurchaseVisible, () => void purchase.loadProduct()),
    reactToCondition(isBuying, restore.dismissResult),
  ];
}

/** Calls `effect` each time that `condition` becomes true. Returns the disposer. */
function reactToCondition(condition: () => boolean, effect: () => void): () => void {
  return reaction(condition, (isTrue) => {
    if (isTrue) effect();
  });
}
