import type { AppLifecycle } from './AppLifecycle';
import type { BillingService } from './BillingService';
import type { ConnectivityMonitor } from './ConnectivityMonitor';
import type { DocumentPrinter } from './DocumentPrinter';
import type { EffectPlayer } from './EffectPlayer';
import type { IdGenerator } from './IdGenerator';
import type { InkRecognizer } from './InkRecognizer';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkOpener } from './LinkOpener';
import type { SpeechListener } from './SpeechListener';
import type { SpeechSynthesizer } from './SpeechSynthesizer';

/**
 * Everything that the app needs from the device. An entry point supplies it.
 *
 * Any returned promise can reject or never settle. The stores own the timeouts.
 */
export interface Services {
  readonly appLifecycle: AppLifecycle;
  readonly billing: BillingService;
  readonly connectivity: ConnectivityMonitor;
  readonly documentPrinter: DocumentPrinter;
  readonly effectPlayer: EffectPlayer;
  readonly idGenerator: IdGenerator;
  readonly inkRecognizer: InkRecognizer;
  readonly linkOpener: LinkOpener;
  readonly speechListener: SpeechListener;
  readonly speechSynthesizer: SpeechSynthesizer;
  readonly storage: KeyValueStorage;
}
