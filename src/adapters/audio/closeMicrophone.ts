import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

const END_EVENT_TIMEOUT_MS = 500;

/** Aborts the recognizer. Resolves on its `end` event, or on a timeout since `end` can be absent. */
export function closeMicrophone(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = recognizer.addListener('end', stopWaiting);
    const timer = setTimeout(stopWaiting, END_EVENT_TIMEOUT_MS);
    recognizer.abort();

    function stopWaiting(): void {
      subscription.remove();
      clearTimeout(timer);
      resolve();
    }
  });
}
