import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { waitForDelay } from '../../dev/fakes/waitForDelay';

import { interceptMethod } from './interceptMethod';

/** A number delays the result by that many milliseconds. */
export type Fault = 'error' | 'never' | number;

/** The delays fall on both sides of each timeout in the stores. */
export const FAULTS: readonly Fault[] = ['error', 'error', 'never', 1000, 5000, 20_000, 100_000];

/** The first download cannot succeed without these. */
export const DOWNLOAD_METHOD_NAMES = ['isOnline', 'getModelStatus', 'downloadModel'] as const;

export const ASYNC_METHOD_NAMES = [
  ...DOWNLOAD_METHOD_NAMES,
  'recognizeStrokes',
  'hasOfflineVoice',
  'speakText',
  'getPermission',
  'requestPermission',
  'getAvailability',
  'downloadSpeechPack',
  'captureSpeech',
  'fetchProduct',
  'acknowledgePurchase',
  'queryPurchases',
  'restorePurchases',
  'openPrivacyPolicy',
  'openSystemSettings',
  'loadImageDataUri',
  'printHtml',
] as const;

export type FaultsByMethodName = Map<(typeof ASYNC_METHOD_NAMES)[number], Fault>;

/** Applies to each async method of `services` the fault that `faults` holds at call time. */
export function injectFaults(services: FakeServices, faults: FaultsByMethodName): void {
  for (const methodName of ASYNC_METHOD_NAMES) {
    const service = Object.values(services).find((candidate) => methodName in candidate);
    interceptMethod(service, methodName, (callMethod) => {
      const fault = faults.get(methodName);
      return fault === undefined ? callMethod() : callWithFault(callMethod, fault);
    });
  }
}

async function callWithFault(callMethod: () => unknown, fault: Fault): Promise<unknown> {
  if (fault === 'error') throw new Error('Injected service error');
  const result = await callMethod();
  await (fault === 'never' ? new Promise(() => {}) : waitForDelay(fault));
  return result;
}
