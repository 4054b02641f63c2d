import { runInAction } from 'mobx';

import type { Services } from '../services/Services';

import type { RootStores } from './createStores';
import { startReactions } from './startReactions';

/** Subscribes the stores to the device and opens the first screen. Returns the stop function. */
export function startStores(stores: RootStores, services: Services): () => void {
  const launchController = new AbortController();
  const stopFunctions = [
    () => launchController.abort(),
    ...startReactions(stores),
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

/** Replaces stale stored values. Awaits only the model status, which selects the first screen. */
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
