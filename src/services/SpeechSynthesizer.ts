import type { SpeechRate } from '../domain/settings/settings';

/** On-device text-to-speech. */
export interface SpeechSynthesizer {
  /** Resolves to false without a text-to-speech engine or an offline English voice. */
  hasOfflineVoice(): Promise<boolean>;
  /**
   * Replaces the current utterance with `text`, and resolves when it ends, is stopped or fails.
   * A `text` of one letter is spoken as that letter's name. Silent without an offline voice.
   */
  speakText(text: string, rate: SpeechRate): Promise<void>;
  stopSpeaking(): void;
}
