import { type PermissionResponse, PermissionStatus } from 'expo';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { AudioSession } from './AudioSession';
import { closeMicrophone } from './closeMicrophone';
import { RECOGNITION_LOCALE } from './recognitionOptions';
import { runRecognizer } from './runRecognizer';
import type { MicrophonePermission, RecognitionAvailability } from '../../domain/speech/microphone';
import type { CaptureOutcome, CaptureRequest, SpeechListener } from '../../services/SpeechListener';

/** Below Android 13, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33;

export class ExpoSpeechListener implements SpeechListener {
  private readonly audioSession: AudioSession;
  private isCapturing = false;

  constructor(audioSession: AudioSession) {
    this.audioSession = audioSession;
    // On iOS an abort() just after start() can run first and leave the microphone open.
    recognizer.addListener('start', () => {
      if (!this.isCapturing) recognizer.abort();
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
    if (!recognizer.supportsOnDeviceRecognition()) return 'unsupported';
    if (Platform.OS !== 'android') return 'available';
    if (Platform.Version < MIN_ANDROID_API_LEVEL) return 'unsupported';
    const { installedLocales } = await recognizer.getSupportedLocales({});
    return installedLocales.includes(RECOGNITION_LOCALE) ? 'available' : 'speechPackMissing';
  }

  async downloadSpeechPack(): Promise<void> {
    await recognizer.androidTriggerOfflineModelDownload({ locale: RECOGNITION_LOCALE });
  }

  async captureSpeech(request: CaptureRequest): Promise<CaptureOutcome> {
    try {
      // Without permission, iOS's start() would show the system prompt to the child.
      if ((await this.getPermission()) !== 'granted') return 'unavailable';
      if ((await this.getAvailability()) !== 'available') return 'unavailable';
      return await this.audioSession.runCapture(() => this.captureAndCloseMicrophone(request));
    } catch {
      return 'failed';
    }
  }

  private async captureAndCloseMicrophone(request: CaptureRequest): Promise<CaptureOutcome> {
    if (request.signal.aborted) return 'cancelled';
    this.isCapturing = true;
    try {
      return await runRecognizer(request);
    } finally {
      this.isCapturing = false;
      await closeMicrophone();
    }
  }
}

function toMicrophonePermission({ granted, status }: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted';
  return status === PermissionStatus.UNDETERMINED ? 'unknown' : 'denied';
}
