import assert from 'node:assert';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import type { Stores } from '../../../src/stores/createStores';
import type { Route } from '../../../src/stores/navigation/routes';
import { interceptMethod } from '../interceptMethod';

/** One voice at a time, and a microphone that is open only in Speak while the app is silent. */
export class AudioInvariants {
  /** Collected rather than thrown, because the stores catch what a service throws. */
  private readonly violations = new Set<string>();
  private utteranceRoute: Route | undefined;

  constructor(
    private readonly stores: Stores,
    private readonly services: FakeServices,
  ) {
    const { effectPlayer, speechListener, speechSynthesizer } = services;
    const callAndInspect = (callMethod: () => unknown): unknown => {
      const result = callMethod();
      this.collectViolations();
      return result;
    };

    interceptMethod(effectPlayer, 'playChime', callAndInspect);
    interceptMethod(speechListener, 'captureSpeech', callAndInspect);
    interceptMethod(speechSynthesizer, 'speakText', (callMethod) => {
      if (speechSynthesizer.isSpeaking) this.violations.add('Two utterances overlap');
      this.utteranceRoute = stores.navigation.currentRoute;
      return callAndInspect(callMethod);
    });
  }

  checkState(): void {
    this.collectViolations();
    assert(this.violations.size === 0, [...this.violations].join('; '));
  }

  private collectViolations(): void {
    const { appLifecycle, effectPlayer, speechListener, speechSynthesizer } = this.services;
    const route = this.stores.navigation.currentRoute;
    const isSpeakStage = route?.name === 'LevelPlay' && route.levelPlay.stage === 'speak';

    if (speechSynthesizer.isSpeaking) {
      if (route !== this.utteranceRoute) this.violations.add('An utterance outlasts its screen');
      if (!appLifecycle.isForeground) this.violations.add('The voice plays in the background');
    }
    if (speechListener.isListening) {
      if (speechSynthesizer.isSpeaking) this.violations.add('The microphone is open during speech');
      if (effectPlayer.isChimePlaying) this.violations.add('The microphone is open during a chime');
      if (!isSpeakStage) this.violations.add('The microphone is open outside Speak');
      if (!appLifecycle.isForeground) this.violations.add('The app listens in the background');
    }
  }
}
