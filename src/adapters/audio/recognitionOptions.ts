import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

/** The expo-speech-recognition patch tests iOS's on-device support for the same locale. */
export const RECOGNITION_LOCALE = 'en-US';

/** Never add `recordingOptions.persist`: it writes the audio to disk. */
export const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: RECOGNITION_LOCALE,
  requiresOnDeviceRecognition: true,
  // Otherwise iOS stops after 3 s without a result, and Android beeps.
  continuous: true,
  // A short word can appear only as an interim result.
  interimResults: true,
  maxAlternatives: 5,
  // These two options tune each engine for single words.
  iosTaskHint: 'confirmation',
  androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
  // The library's default mode, `measurement`, lowers the playback volume.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker'],
    mode: 'default',
  },
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
};
