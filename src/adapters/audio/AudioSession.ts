import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Shares the device's audio between the microphone and playback (the voice and the chimes). */
export class AudioSession {
  private microphoneRelease: Promise<unknown> = Promise.resolve();

  /** Runs `capture` after any earlier one. `capture` must settle, with the microphone closed. */
  runCapture<Outcome>(capture: () => Promise<Outcome>): Promise<Outcome> {
    const outcome = this.microphoneRelease.then(capture);
    this.microphoneRelease = Promise.allSettled([outcome]);
    return outcome;
  }

  /**
   * Waits until the microphone is closed, then selects iOS's playback category. Await it before
   * every sound: the category at launch obeys the silent switch, a capture replaces the category,
   * and a call or an app switch deactivates the session.
   */
  async preparePlayback(): Promise<void> {
    await this.microphoneRelease;
    if (Platform.OS !== 'ios') return;
    try {
      ExpoSpeechRecognitionModule.setCategoryIOS({
        category: 'playback',
        categoryOptions: [],
        mode: 'default',
      });
      ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(true);
    } catch {
      // Both calls throw while a phone call holds the session. The next sound tries again.
    }
  }
}
