import type {
  MicrophonePermission,
  RecognitionAvailability,
} from '../../src/domain/speech/microphone';

import type { FakeServices } from './createFakeServices';
import type { Ownership, PurchaseOutcome, StoreAvailability } from './FakeBillingService';
import type { DownloadOutcome } from './FakeInkRecognizer';

/** The simulated conditions outside the app. They outlive a restart of the app. */
export interface DeviceState {
  readonly isOnline: boolean;
  readonly modelStatus: 'missing' | 'ready';
  readonly downloadOutcome: DownloadOutcome;
  readonly microphonePermission: MicrophonePermission;
  readonly promptAnswer: 'granted' | 'denied';
  readonly recognitionAvailability: RecognitionAvailability;
  readonly hasOfflineVoice: boolean;
  /** What the store account holds. The app caches its own entitlement in storage. */
  readonly storeOwnership: Ownership;
  readonly storeAvailability: StoreAvailability;
  readonly purchaseOutcome: PurchaseOutcome;
  readonly shouldFailWrites: boolean;
}

export function getDeviceState(services: FakeServices): DeviceState {
  const { billing, inkRecognizer, speechListener } = services;
  return {
    isOnline: services.connectivity.isConnected,
    modelStatus: inkRecognizer.modelStatus,
    downloadOutcome: inkRecognizer.downloadOutcome,
    microphonePermission: speechListener.permission,
    promptAnswer: speechListener.promptAnswer,
    recognitionAvailability: speechListener.availability,
    hasOfflineVoice: services.speechSynthesizer.isOfflineVoiceInstalled,
    storeOwnership: billing.ownership,
    storeAvailability: billing.storeAvailability,
    purchaseOutcome: billing.purchaseOutcome,
    shouldFailWrites: services.storage.shouldFailWrites,
  };
}

export function updateDeviceState(services: FakeServices, changes: Partial<DeviceState>): void {
  const { billing, connectivity, inkRecognizer, speechListener } = services;
  const state = { ...getDeviceState(services), ...changes };
  inkRecognizer.modelStatus = state.modelStatus;
  inkRecognizer.downloadOutcome = state.downloadOutcome;
  speechListener.permission = state.microphonePermission;
  speechListener.promptAnswer = state.promptAnswer;
  speechListener.availability = state.recognitionAvailability;
  services.speechSynthesizer.isOfflineVoiceInstalled = state.hasOfflineVoice;
  billing.ownership = state.storeOwnership;
  billing.storeAvailability = state.storeAvailability;
  billing.purchaseOutcome = state.purchaseOutcome;
  services.storage.shouldFailWrites = state.shouldFailWrites;
  if (state.isOnline !== connectivity.isConnected) connectivity.setOnline(state.isOnline);
}
