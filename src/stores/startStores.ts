import { reaction, runInAction } from 'mobx';

import type { Services } from '../services/Services';

import type { RootStores } from './createStores';

/** Subscribes the stores to the device and opens the first screen. Returns the stop function. */
export function startStores(stores: RootStores, services: Services): () => void {
  const launchController = new AbortController();
  const stopFunctions = [
    () => launchController.abort(),
    ...startModelReactions(stores),
    ...startPurchaseReactions(stores),
    reaction(
      () => stores.navigation.currentRoute,
      () => dismissNotices(stores),
    ),
    stores.instructions.start(),
    stores.idlePrompt.start(),
    stores.inputGuard.start(),
    services.billing.subscribeToPurchaseUpdates(stores.purchase.applyPurchaseUpdate),
    services.connectivity.subscribeToConnectivity(stores.handwritingModel.setOnline),
    services.appLifecycle.subscribeToForeground((isForeground) => {
      stores.instructions.setForeground(isForeground);
      stores.records.retryFailedWrites();
      if (isForeground) void refreshDeviceState(stores);
    }),
  ];

  stores.wordLists.finishInterruptedDeletions();
  void refreshDeviceState(stores).then(() => {
    if (!launchController.signal.aborted) openFirstScreen(stores);
  });

  return () => stopFunctions.forEach((stop) => stop());
}

/** Stored values can be stale. Resolves with the model status, which decides the first screen. */
function refreshDeviceState(stores: RootStores): Promise<void> {
  void stores.microphone.refreshStatus();
  void stores.voice.refreshStatus();
  void stores.entitlement.resumeOpenTransaction();
  void stores.handwritingModel.refreshConnectivity();
  return stores.handwritingModel.refreshStatus();
}

function openFirstScreen({ handwritingModel, routeStack }: RootStores): void {
  runInAction(() => {
    routeStack.resetRoutes([{ name: handwritingModel.isReady ? 'Home' : 'Setup' }]);
    void handwritingModel.downloadModel();
  });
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
    runWhenever(isSetupFinished, navigation.goHome),
    runWhenever(canDownloadForLevel, () => void handwritingModel.downloadModel()),
  ];
}

function startPurchaseReactions({ navigation, purchase, restore }: RootStores): (() => void)[] {
  const isPurchaseVisible = (): boolean => navigation.currentRoute?.name === 'Purchase';
  const isBuying = (): boolean => purchase.status === 'buying';
  return [
    runWhenever(isPurchaseVisible, () => void purchase.loadProduct()),
    runWhenever(isBuying, restore.dismissResult),
  ];
}

/** Calls `effect` each time that `condition` becomes true. Returns the disposer. */
function runWhenever(condition: () => boolean, effect: () => void): () => void {
  return reaction(condition, (isTrue) => {
    if (isTrue) effect();
  });
}
