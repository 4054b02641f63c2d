import type { FakeServices } from '../fakes/createFakeServices';
import { createFakeServices } from '../fakes/createFakeServices';

import { BrowserDocumentPrinter } from './BrowserDocumentPrinter';
import { BrowserEffectPlayer } from './BrowserEffectPlayer';
import { BrowserKeyValueStorage } from './BrowserKeyValueStorage';
import { BrowserSpeechSynthesizer } from './BrowserSpeechSynthesizer';
import { ClassifierInkRecognizer } from './ClassifierInkRecognizer';
import { PanelSpeechListener } from './PanelSpeechListener';

export interface PreviewServices extends FakeServices {
  readonly speechListener: PanelSpeechListener;
}

/** Returns the fakes, extended with real behavior wherever a browser can provide it. */
export function createPreviewServices(): PreviewServices {
  const speechSynthesizer = new BrowserSpeechSynthesizer();
  return {
    ...createFakeServices(),
    documentPrinter: new BrowserDocumentPrinter(),
    effectPlayer: new BrowserEffectPlayer(),
    idGenerator: { createUuid: () => crypto.randomUUID() },
    inkRecognizer: new ClassifierInkRecognizer(),
    speechListener: new PanelSpeechListener(speechSynthesizer),
    speechSynthesizer,
    storage: new BrowserKeyValueStorage(),
  };
}
