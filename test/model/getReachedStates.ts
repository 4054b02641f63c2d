import type { Simulation } from './Simulation';

/** The states that a run must reach for its invariants to mean anything. */
export const DEEP_STATES = [
  'Setup',
  'ListPicker',
  'MicrophoneSetup',
  'WordListEditor',
  'LevelReport',
  'microphone open',
  'speech matched',
  'speech fallback',
  'recognition pending',
  'model missing at Write',
  'Skip offered',
  'completed with 1 of 3 stars',
  'completed with 2 of 3 stars',
  'completed with 3 of 3 stars',
  'purchase pending',
  'purchase acknowledged',
  'link opened',
  'sheet printed',
];

/** Names the screen and the notable conditions that `simulation` is in. */
export function getReachedStates({ app: { services, stores } }: Simulation): string[] {
  const route = stores.navigation.currentRoute;
  const states: string[] = route === undefined ? [] : [route.name];

  if (route?.name === 'LevelPlay') {
    const { isWaitingForModel, speak, write } = route.levelPlay;
    if (speak.outcome !== null) states.push(`speech ${speak.outcome}`);
    if (write.isRecognizing) states.push('recognition pending');
    if (write.canSkip) states.push('Skip offered');
    if (isWaitingForModel) states.push('model missing at Write');
  }
  if (route?.name === 'LevelComplete') {
    states.push(`completed with ${route.levelComplete.result.starCount} of 3 stars`);
  }
  if (services.speechListener.isListening) states.push('microphone open');
  if (stores.entitlement.isPending) states.push('purchase pending');
  if (services.billing.isAcknowledged) states.push('purchase acknowledged');
  if (services.linkOpener.openedLinks.length > 0) states.push('link opened');
  if (services.documentPrinter.printedDocuments.length > 0) states.push('sheet printed');
  return states;
}
