import type { Services } from '../../src/services/Services';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBillingService } from './FakeBillingService';
import { FakeConnectivityMonitor } from './FakeConnectivityMonitor';
import { FakeDocumentPrinter } from './FakeDocumentPrinter';
import { FakeEffectPlayer } from './FakeEffectPlayer';
import { FakeIdGenerator } from './FakeIdGenerator';
import { FakeInkRecognizer } from './FakeInkRecognizer';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLinkOpener } from './FakeLinkOpener';
import { FakeSpeechListener } from './FakeSpeechListener';
import { FakeSpeechSynthesizer } from './FakeSpeechSynthesizer';

export interface FakeServices extends Services {
  readonly appLifecycle: FakeAppLifecycle;
  readonly billing: FakeBillingService;
  readonly connectivity: FakeConnectivityMonitor;
  readonly documentPrinter: FakeDocumentPrinter;
  readonly effectPlayer: FakeEffectPlayer;
  readonly inkRecognizer: FakeInkRecognizer;
  readonly linkOpener: FakeLinkOpener;
  readonly speechListener: FakeSpeechListener;
  readonly speechSynthesizer: FakeSpeechSynthesizer;
  readonly storage: FakeKeyValueStorage;
}

/** Returns a ready device: online, model downloaded, microphone granted and nothing owned. */
export function createFakeServices(): FakeServices {
  const connectivity = new FakeConnectivityMonitor();
  return {
    appLifecycle: new FakeAppLifecycle(),
    billing: new FakeBillingService(connectivity),
    connectivity,
    documentPrinter: new FakeDocumentPrinter(),
    effectPlayer: new FakeEffectPlayer(),
    idGenerator: new FakeIdGenerator(),
    inkRecognizer: new FakeInkRecognizer(),
    linkOpener: new FakeLinkOpener(),
    speechListener: new FakeSpeechListener(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    storage: new FakeKeyValueStorage(),
  };
}
