import type { MicrophonePermission, RecognitionAvailability } from '../domain/speech/microphone';

/** The longest audio that one capture records. */
export const CAPTURE_WINDOW_MS = 6000;

export interface SpeechResult {
  /** The recognizer's alternatives, best first. */
  readonly results: readonly { readonly transcript: string; readonly confidence: number }[];
  readonly isFinal: boolean;
}

export interface CaptureRequest {
  /** Words that bias the recognizer. */
  readonly contextualStrings: readonly string[];
  /** Aborting closes the microphone at once. */
  readonly signal: AbortSignal;
  /** Receives each interim and final result. */
  readonly onResult: (result: SpeechResult) => void;
  /** Receives the input level, from 0 to 1. */
  readonly onInputLevel: (inputLevel: number) => void;
}

/**
 * - `ended`: the capture ran to its end, with or without speech.
 * - `cancelled`: the signal or the operating system stopped it.
 * - `unavailable`: permission or on-device recognition is missing.
 * - `failed`: a transient engine error.
 */
export type CaptureOutcome = 'ended' | 'cancelled' | 'unavailable' | 'failed';

/** On-device speech recognition. No audio is written to disk or sent. */
export interface SpeechListener {
  getPermission(): Promise<MicrophonePermission>;
  /** Shows the system prompt. */
  requestPermission(): Promise<MicrophonePermission>;
  getAvailability(): Promise<RecognitionAvailability>;
  /** Shows Android's download dialog. Can resolve before the download ends. */
  downloadSpeechPack(): Promise<void>;
  /** Listens for at most `CAPTURE_WINDOW_MS`. Resolves once the microphone is closed. */
  captureSpeech(request: CaptureRequest): Promise<CaptureOutcome>;
}
