import type { Services } from '../services/Services';

import { CatalogStore } from './CatalogStore';
import { IdlePromptStore } from './guidance/IdlePromptStore';
import { InputGuardStore } from './guidance/InputGuardStore';
import { InstructionStore } from './guidance/InstructionStore';
import { HandwritingModelStore } from './HandwritingModelStore';
import { MicrophoneStore } from './MicrophoneStore';
import { ExternalLinkStore } from './navigation/ExternalLinkStore';
import { NavigationStore } from './navigation/NavigationStore';
import { RouteStack } from './navigation/RouteStack';
import { PlayFlowStore } from './PlayFlowStore';
import { ProgressStore } from './ProgressStore';
import { EntitlementStore } from './purchase/EntitlementStore';
import { PurchaseStore } from './purchase/PurchaseStore';
import { RestoreStore } from './purchase/RestoreStore';
import { SettingsStore } from './SettingsStore';
import { RecordStore } from './storage/RecordStore';
import { VoiceStore } from './VoiceStore';
import { WordListStore } from './WordListStore';
import { WorksheetStore } from './WorksheetStore';

/** The stores that screens may use. */
export interface Stores {
  readonly catalog: CatalogStore;
  readonly entitlement: EntitlementStore;
  readonly externalLinks: ExternalLinkStore;
  readonly handwritingModel: HandwritingModelStore;
  readonly idlePrompt: IdlePromptStore;
  readonly inputGuard: InputGuardStore;
  readonly microphone: MicrophoneStore;
  readonly navigation: NavigationStore;
  readonly playFlow: PlayFlowStore;
  readonly progress: ProgressStore;
  readonly purchase: PurchaseStore;
  readonly records: RecordStore;
  readonly restore: RestoreStore;
  readonly settings: SettingsStore;
  readonly voice: VoiceStore;
  readonly wordLists: WordListStore;
  readonly worksheets: WorksheetStore;
}

/** Adds the stores that screens may not use. */
export interface RootStores extends Stores {
  readonly instructions: InstructionStore;
  readonly routeStack: RouteStack;
}

/** Loads the stored records and connects the stores. Nothing runs until `startStores`. */
export function createStores(services: Services): RootStores {
  const { billing, connectivity, effectPlayer, inkRecognizer, speechListener } = services;

  const records = new RecordStore(services.storage);
  const settings = new SettingsStore(records);
  const progress = new ProgressStore(records);
  const wordLists = new WordListStore(records, progress, services.idGenerator);
  const entitlement = new EntitlementStore(billing, records);
  const catalog = new CatalogStore(wordLists, progress, entitlement);

  const voice = new VoiceStore(services.speechSynthesizer, settings);
  const microphone = new MicrophoneStore(speechListener, settings);
  const handwritingModel = new HandwritingModelStore(inkRecognizer, connectivity, records);

  const routeStack = new RouteStack();
  const navigation = new NavigationStore(routeStack);
  const instructions = new InstructionStore(routeStack, handwritingModel, voice, effectPlayer);
  const playFlow = new PlayFlowStore(routeStack, catalog, entitlement, {
    effectPlayer,
    inkRecognizer,
    speechListener,
    handwritingModel,
    microphone,
    navigation,
    progress,
    settings,
    voice,
  });

  return {
    catalog,
    entitlement,
    externalLinks: new ExternalLinkStore(services.linkOpener, navigation),
    handwritingModel,
    idlePrompt: new IdlePromptStore(instructions, navigation, voice),
    inputGuard: new InputGuardStore(instructions, navigation),
    instructions,
    microphone,
    navigation,
    playFlow,
    progress,
    purchase: new PurchaseStore(billing, entitlement),
    records,
    restore: new RestoreStore(billing, entitlement),
    routeStack,
    settings,
    voice,
    wordLists,
    worksheets: new WorksheetStore(services.documentPrinter, navigation, settings),
  };
}
