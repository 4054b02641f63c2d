import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
} from 'expo-speech-recognition';

import {
  CAPTURE_WINDOW_MS,
  type CaptureOutcome,
  type CaptureRequest,
} from '../../services/SpeechListener';

import { RECOGNITION_OPTIONS } from './recognitionOptions';

const START_TIMEOUT_MS = 4000;
const FINAL_RESULT_TIMEOUT_MS = 1000;

/** The documented range of the `volumechange` event. Android can exceed it. */
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

type Phase = 'starting' | 'listening' | 'stopping';

/**
 * Starts the recognizer and resolves with the first outcome. Each phase has a timer, because any
 * event can be absent and playback waits for the capture. The caller closes the microphone.
 *
 * `nomatch` needs no listener: an error or `end` follows it, or the recognizer keeps listening.
 */
export function runRecognizer(request: CaptureRequest): Promise<CaptureOutcome> {
  return new Promise((resolve) => {
    recognizer.start({ ...RECOGNITION_OPTIONS, contextualStrings: [...request.contextualStrings] });

    let phase: Phase = 'starting';
    let phaseTimer = setTimeout(() => settleCapture('failed'), START_TIMEOUT_MS);

    const subscriptions = [
      recognizer.addListener('start', openCaptureWindow),
      recognizer.addListener('result', request.onResult),
      recognizer.addListener('volumechange', ({ value }) => {
        request.onInputLevel(getInputLevel(value));
      }),
      // `aborted`, and `end` before `start`, are late results of closing the previous capture.
      recognizer.addListener('error', ({ error }) => {
        if (error !== 'aborted') settleCapture(getErrorOutcome(error, phase));
      }),
      recognizer.addListener('end', () => {
        if (phase !== 'starting') settleCapture('ended');
      }),
    ];
    request.signal.addEventListener('abort', cancelCapture);

    function openCaptureWindow(): void {
      if (phase !== 'starting') return;
      phase = 'listening';
      clearTimeout(phaseTimer);
      phaseTimer = setTimeout(requestFinalResult, CAPTURE_WINDOW_MS);
    }

    function requestFinalResult(): void {
      phase = 'stopping';
      phaseTimer = setTimeout(() => settleCapture('ended'), FINAL_RESULT_TIMEOUT_MS);
      recognizer.stop();
    }

    function cancelCapture(): void {
      settleCapture('cancelled');
    }

    function settleCapture(outcome: CaptureOutcome): void {
      clearTimeout(phaseTimer);
      for (const subscription of subscriptions) subscription.remove();
      request.signal.removeEventListener('abort', cancelCapture);
      resolve(outcome);
    }
  });
}

function getErrorOutcome(error: ExpoSpeechRecognitionErrorCode, phase: Phase): CaptureOutcome {
  switch (error) {
    case 'no-speech':
    case 'speech-timeout':
      return 'ended';
    case 'interrupted':
      return 'cancelled';
    case 'not-allowed':
    case 'service-not-allowed':
    case 'language-not-supported':
      return 'unavailable';
    case 'client':
      // Android can answer stop() with this error instead of a final result.
      return phase === 'stopping' ? 'ended' : 'failed';
    default:
      return 'failed';
  }
}

function getInputLevel(volume: number): number {
  const fraction = (volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME);
  return Math.min(Math.max(fraction, 0), 1);
}
