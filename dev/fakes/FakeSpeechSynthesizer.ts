import type { SpeechRate } from '../../src/domain/settings/settings';
import type { SpeechSynthesizer } from '../../src/services/SpeechSynthesizer';

import { waitForDelay } from './waitForDelay';

const UTTERANCE_DURATION_MS = 200;

export interface Utterance {
  readonly text: string;
  readonly rate: SpeechRate;
}

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  isOfflineVoiceInstalled = true;
  /** Every utterance that started, oldest first. */
  readonly utterances: Utterance[] = [];
  private playback: AbortController | null = null;

  get isSpeaking(): boolean {
    return this.playback !== null;
  }

  get spokenTexts(): string[] {
    return this.utterances.map(({ text }) => text);
  }

  hasOfflineVoice(): Promise<boolean> {
    return Promise.resolve(this.isOfflineVoiceInstalled);
  }

  async speakText(text: string, rate: SpeechRate): Promise<void> {
    this.playback?.abort();
    if (!this.isOfflineVoiceInstalled) return;

    const playback = new AbortController();
    this.playback = playback;
    this.utterances.push({ text, rate });
    await this.playUtterance({ text, rate }, playback.signal);
    if (this.playback === playback) this.playback = null;
  }

  stopSpeaking(): void {
    this.playback?.abort();
    this.playback = null;
  }

  /** Resolves when the utterance ends or `signal` aborts. */
  protected playUtterance(_utterance: Utterance, signal: AbortSignal): Promise<void> {
    return waitForDelay(UTTERANCE_DURATION_MS, signal);
  }
}
