import type { MicrophonePermission } from '../speech/microphone';

export type WritingMode = 'firstLetter' | 'wholeWord';

export type SpeechRate = 'slow' | 'normal';

/** `automatic` keeps the level's own case: capitals in Alphabet, custom words as typed. */
export type LetterCase = 'automatic' | 'upper' | 'lower';

export interface Settings {
  readonly writingMode: WritingMode;
  readonly speechRate: SpeechRate;
  readonly micPermission: MicrophonePermission;
  readonly letterCase: LetterCase;
  readonly isWriteFromMemoryEnabled: boolean;
  readonly isLeftHanded: boolean;
  readonly isSpeakingEnabled: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  writingMode: 'wholeWord',
  speechRate: 'normal',
  micPermission: 'unknown',
  letterCase: 'automatic',
  isWriteFromMemoryEnabled: false,
  isLeftHanded: false,
  isSpeakingEnabled: true,
};
