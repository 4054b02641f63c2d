import { updateDeviceState } from '../../../dev/fakes/deviceState';
import type { DeviceState } from '../../../dev/fakes/deviceState';
import { FULL_UNLOCK_PRODUCT_ID } from '../../../src/domain/purchase/entitlement';
import { createAction, selectOption } from '../action';
import type { Action } from '../action';
import { ASYNC_METHOD_NAMES, FAULTS } from '../serviceFaults';
import type { Simulation } from '../Simulation';

const DEVICE_CHANGES: readonly Partial<DeviceState>[] = [
  { isOnline: false },
  { modelStatus: 'missing' },
  { downloadOutcome: 'failed' },
  { microphonePermission: 'denied' },
  { microphonePermission: 'unknown' },
  { recognitionAvailability: 'speechPackMissing' },
  { hasOfflineVoice: false },
  { purchaseOutcome: 'pending' },
  { storeAvailability: 'restricted' },
  { shouldFailWrites: true },
];

const WORKING_DEVICE: Partial<DeviceState> = {
  isOnline: true,
  downloadOutcome: 'succeeded',
  microphonePermission: 'granted',
  recognitionAvailability: 'available',
  hasOfflineVoice: true,
  storeAvailability: 'available',
  shouldFailWrites: false,
};

/** Returns what the operating system, its services and the app store can do at any moment. */
export function getDeviceActions(simulation: Simulation, optionIndex: number): Action[] {
  const { services } = simulation.app;
  const { appLifecycle, billing } = services;
  const { ownership } = billing;
  const changes = selectOption(DEVICE_CHANGES, optionIndex);
  // The two lengths are coprime, so one index reaches every pair.
  const methodName = selectOption(ASYNC_METHOD_NAMES, optionIndex);
  const fault = selectOption(FAULTS, optionIndex);

  return [
    createAction('background', 2, () => appLifecycle.setForeground(false)),
    createAction('foreground', appLifecycle.isForeground ? 1 : 30, () =>
      appLifecycle.setForeground(true),
    ),
    createAction('restart', 1, () => simulation.restartApp()),
    createAction(`device ${JSON.stringify(changes)}`, 3, () =>
      updateDeviceState(services, changes),
    ),
    createAction('repair the device', 1, () => updateDeviceState(services, WORKING_DEVICE)),
    createAction(`fault ${methodName}: ${fault}`, 4, () =>
      simulation.faults.set(methodName, fault),
    ),
    createAction('clear the faults', 1, () => simulation.faults.clear()),
    createAction('approve the purchase', ownership === 'pending' ? 2 : 0, () =>
      billing.approvePurchase(),
    ),
    createAction('repeat the purchase update', 1, () => {
      if (ownership === 'none') return;
      billing.emitPurchaseUpdate({ productId: FULL_UNLOCK_PRODUCT_ID, state: ownership });
    }),
    ...getSpeechActions(simulation, optionIndex),
  ];
}

function getSpeechActions({ app }: Simulation, optionIndex: number): Action[] {
  const { captureRequests, services, stores } = app;
  if (captureRequests.length === 0) return [];

  const { speechListener } = services;
  const route = stores.navigation.currentRoute;
  const word = route?.name === 'LevelPlay' ? route.levelPlay.level.word : 'A';
  const lateResultAction = createAction('send a result to an earlier capture', 2, () => {
    const request = selectOption(captureRequests, optionIndex);
    request.onInputLevel(1);
    request.onResult({ results: [{ transcript: word, confidence: 1 }], isFinal: true });
  });
  if (!speechListener.isListening) return [lateResultAction];

  const outcome = selectOption(['failed', 'cancelled', 'unavailable'], optionIndex);
  return [
    lateResultAction,
    createAction('say the word', 20, () => speechListener.emitTranscript(word)),
    createAction('begin the word', 10, () =>
      speechListener.emitTranscript(word, { isFinal: false }),
    ),
    createAction('say another word', 40, () => speechListener.emitTranscript('banana')),
    createAction(`end the capture as ${outcome}`, 10, () => speechListener.endCapture(outcome)),
  ];
}
