import { randomUUID } from 'expo-crypto';

import type { Services } from '../services/Services';

import { AudioSession } from './audio/AudioSession';
import { ExpoEffectPlayer } from './audio/ExpoEffectPlayer';
import { ExpoSpeechListener } from './audio/ExpoSpeechListener';
import { ExpoSpeechSynthesizer } from './audio/ExpoSpeechSynthesizer';
import { ExpoBillingService } from './billing/ExpoBillingService';
import { ExpoAppLifecycle } from './ExpoAppLifecycle';
import { ExpoConnectivityMonitor } from './ExpoConnectivityMonitor';
import { ExpoDocumentPrinter } from './ExpoDocumentPrinter';
import { MlKitInkRecognizer } from './ink/MlKitInkRecognizer';
import { MmkvKeyValueStorage } from './MmkvKeyValueStorage';
import { SystemLinkOpener } from './SystemLinkOpener';

/** Creates the services of a phone or tablet. Call it once, since they keep native listeners. */
export function createNativeServices(): Services {
  const audioSession = new AudioSession();
  return {
    appLifecycle: new ExpoAppLifecycle(),
    billing: new ExpoBillingService(),
    connectivity: new ExpoConnectivityMonitor(),
    documentPrinter: new ExpoDocumentPrinter(),
    effectPlayer: new ExpoEffectPlayer(audioSession),
    idGenerator: { createUuid: randomUUID },
    inkRecognizer: new MlKitInkRecognizer(),
    linkOpener: new SystemLinkOpener(),
    speechListener: new ExpoSpeechListener(audioSession),
    speechSynthesizer: new ExpoSpeechSynthesizer(audioSession),
    storage: new MmkvKeyValueStorage(),
  };
}
