import { type PermissionResponse, PermissionStatus } from 'expo';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';

import type { MicrophonePermission, RecognitionAvailability } from '../../domain/speech/microphone';
import type { CaptureOutcome, CaptureRequest, SpeechListener } from '../../services/SpeechListener';

import type { AudioSession } from './AudioSession';
import { closeMicrophone } from './closeMicrophone';
import { RECOGNITION_LOCALE } from './recognitionOptions';
import { runRecognizer } from './runRecognizer';

/** Below Android 13, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33;

export class ExpoSpeechListener implements SpeechListener {
  private readonly audioSession: AudioSession;
  private isCapturing = false;
  /** With Siri and Dictation turned off, iOS reports support but refuses every capture. */
  private wasCaptureRefused = false;

  constructor(audioSession: AudioSession) {
    this.audioSession = audioSession;
    // On iOS an abort() just after start() can run first and leave the microphone open.
    recognizer.addListener('start', () => {
      if (!this.isCapturing) recognizer.abort();
    });
    // An adult who leaves the app can change the system settings.
    AppState.addEventListener('change', () => {
      this.wasCaptureRefused = false;
    });
  }

  async getPermission(): Promise<MicrophonePermission> {
    return toMicrophonePermission(await recognizer.getMicrophonePermissionsAsync());
  }

  async requestPermission(): Promise<MicrophonePermission> {
    // requestPermissionsAsync() would also authorize server recognition on iOS.
    return toMicrophonePermission(await recognizer.requestMicrophonePermissionsAsync());
  }

  async getAvailability(): Promise<RecognitionAvailability> {
    if (!hasOnDeviceRecognizer()) return 'unsupported';
    if (Platform.OS === 'android' && !(await hasSpeechPack())) return 'speechPackMissing';
    return this.wasCaptureRefused ? 'unsupported' : 'available';
  }

  async downloadSpeechPack(): Promise<void> {
    await recognizer.androidTriggerOfflineModelDownload({ locale: RECOGNITION_LOCALE });
  }

  async captureSpeech(request: CaptureRequest): Promise<CaptureOutcome> {
    try {
      // Without permission, iOS's start() would show the system prompt to the child.
      if ((await this.getPermission()) !== 'granted') return 'unavailable';
      if (!hasOnDeviceRecognizer()) return 'unavailable';
      return await this.audioSession.runCapture(() => this.captureAndCloseMicrophone(request));
    } catch {
      return 'failed';
    }
  }

  private async captureAndCloseMicrophone(request: CaptureRequest): Promise<CaptureOutcome> {
    if (request.signal.aborted) return 'cancelled';
    this.isCapturing = true;
    try {
      const outcome = await runRecognizer(request);
      this.wasCaptureRefused = outcome === 'unavailable';
      return outcome;
    } finally {
      this.isCapturing = false;
      await closeMicrophone();
    }
  }
}

function hasOnDeviceRecognizer(): boolean {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return false;
  return recognizer.supportsOnDeviceRecognition();
}

/**
 * Asks Android's on-device recognizer, which `start()` also uses. The query can reject or never
 * settle, so a capture does not wait for it: without the pack, that recognizer reports an error.
 */
async function hasSpeechPack(): Promise<boolean> {
  const { installedLocales } = await recognizer.getSupportedLocales({});
  return installedLocales.includes(RECOGNITION_LOCALE);
}

/** Android reports an expired "Only this time" grant as denied, exactly like a first denial. */
function toMicrophonePermission({ granted, status }: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted';
  return status === PermissionStatus.UNDETERMINED ? 'unknown' : 'denied';
}
