import type { SpeechRate } from '../../src/domain/settings/settings';
import { FakeSpeechSynthesizer } from '../fakes/FakeSpeechSynthesizer';
import type { Utterance } from '../fakes/FakeSpeechSynthesizer';
import { waitForDelay } from '../fakes/waitForDelay';

const SILENT_CHARACTER_DURATION_MS = 40;

const browserRates: Record<SpeechRate, number> = { slow: 0.65, normal: 0.9 };

/** Speaks with the browser's voice. Without one, an utterance is silent but still takes time. */
export class BrowserSpeechSynthesizer extends FakeSpeechSynthesizer {
  protected override playUtterance({ text, rate }: Utterance, signal: AbortSignal): Promise<void> {
    const voice = findOfflineVoice();
    if (voice === undefined) {
      return waitForDelay(text.length * SILENT_CHARACTER_DURATION_MS, signal);
    }

    return new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      utterance.rate = browserRates[rate];
      utterance.addEventListener('end', () => resolve());
      utterance.addEventListener('error', () => resolve());
      signal.addEventListener('abort', () => {
        speechSynthesis.cancel();
        resolve();
      });
      speechSynthesis.speak(utterance);
    });
  }
}

function findOfflineVoice(): SpeechSynthesisVoice | undefined {
  const voices = speechSynthesis
    .getVoices()
    .filter((voice) => voice.localService && voice.lang.startsWith('en'));
  return voices.find((voice) => voice.default) ?? voices[0];
}
