import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechRate } from '../../domain/settings/settings';
import type { SpeechSynthesizer } from '../../services/SpeechSynthesizer';

import type { AudioSession } from './AudioSession';
import { runBestEffort } from './runBestEffort';
import { selectOfflineVoice } from './selectOfflineVoice';

/** Multiples of the engine's default rate, which suits adults. */
const RATE_MULTIPLIERS: Record<SpeechRate, number> = { normal: 0.9, slow: 0.65 };

interface Utterance {
  readonly text: string;
  readonly rate: SpeechRate;
  readonly resolve: () => void;
}

export class ExpoSpeechSynthesizer implements SpeechSynthesizer {
  private readonly audioSession: AudioSession;
  private voice: Speech.Voice | undefined;
  private currentUtterance: Utterance | undefined;

  constructor(audioSession: AudioSession) {
    this.audioSession = audioSession;
  }

  async hasOfflineVoice(): Promise<boolean> {
    return (await this.refreshVoice()) !== undefined;
  }

  speakText(text: string, rate: SpeechRate): Promise<void> {
    // The engines queue utterances instead of replacing them.
    this.stopSpeaking();
    return new Promise((resolve) => {
      this.currentUtterance = { text, rate, resolve };
      this.startUtterance(this.currentUtterance).catch(() => resolve());
    });
  }

  stopSpeaking(): void {
    this.currentUtterance?.resolve();
    this.currentUtterance = undefined;
    runBestEffort(Speech.stop);
  }

  private async startUtterance(utterance: Utterance): Promise<void> {
    const voice = this.voice ?? (await this.refreshVoice());
    await this.audioSession.preparePlayback();
    if (voice === undefined || utterance !== this.currentUtterance) {
      utterance.resolve();
      return;
    }
    Speech.speak(toEngineText(utterance.text), {
      ...getVoiceOptions(voice),
      rate: RATE_MULTIPLIERS[utterance.rate],
      onDone: utterance.resolve,
      onStopped: utterance.resolve,
      onError: () => {
        // The voice may have been uninstalled, so the next utterance selects one again.
        this.voice = undefined;
        utterance.resolve();
      },
    });
  }

  private async refreshVoice(): Promise<Speech.Voice | undefined> {
    this.voice = selectOfflineVoice(await Speech.getAvailableVoicesAsync());
    return this.voice;
  }
}

function getVoiceOptions(voice: Speech.Voice): Speech.SpeechOptions {
  // Every iOS voice is on-device, and the language's default is never one of the novelty voices.
  if (Platform.OS === 'ios') return { language: voice.language };
  // Android passes `language` to Locale(String), which takes no region.
  return { language: 'en', voice: voice.identifier };
}

function toEngineText(text: string): string {
  if (text.length !== 1) return text;
  // iOS reads "A" as "capital A".
  return Platform.OS === 'ios' ? text.toLowerCase() : text.toUpperCase();
}
