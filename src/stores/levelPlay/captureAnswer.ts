import { getSpokenWord } from '../../domain/levels/getSpokenWord';
import { isSpeechMatch } from '../../domain/speech/isSpeechMatch';
import {
  CAPTURE_WINDOW_MS,
  type CaptureOutcome,
  type SpeechResult,
} from '../../services/SpeechListener';
import { resolveOrFallback } from '../async/resolveOrFallback';
import { RestartableTimer } from '../async/RestartableTimer';

import type { LevelContext } from './levelContext';

/** How long an interim letter or number must keep matching, because "six" precedes "sixteen". */
const INTERIM_STABILITY_MS = 700;

/** The capture window plus time for the engine to start and to finish. */
const CAPTURE_TIMEOUT_MS = CAPTURE_WINDOW_MS + 6000;

export type AnswerOutcome = 'matched' | 'missed' | Exclude<CaptureOutcome, 'ended'>;

/** Listens once for the level's word. The first match ends the capture. */
export async function captureAnswer(
  { level, collection, speechListener }: LevelContext,
  signal: AbortSignal,
  onInputLevel: (inputLevel: number) => void,
): Promise<AnswerOutcome> {
  const captureController = new AbortController();
  const stabilityTimer = new RestartableTimer();
  const endCapture = (): void => {
    captureController.abort();
    stabilityTimer.cancel();
  };
  signal.addEventListener('abort', endCapture);

  const needsStableInterim = level.kind === 'letter' || level.kind === 'number';
  let isLatestResultMatch = false;

  const capture = new Promise<'matched' | CaptureOutcome>((resolve, reject) => {
    const onResult = ({ results, isFinal }: SpeechResult): void => {
      const transcripts = results.map(({ transcript }) => transcript.trim()).filter(Boolean);
      // A short word can arrive only as an interim result, followed by an empty final result.
      if (transcripts.length === 0 || captureController.signal.aborted) return;

      const wasMatch = isLatestResultMatch;
      isLatestResultMatch = isSpeechMatch(transcripts, level);
      if (!isLatestResultMatch) stabilityTimer.cancel();
      else if (isFinal || !needsStableInterim) resolve('matched');
      else if (!wasMatch) stabilityTimer.restart(INTERIM_STABILITY_MS, () => resolve('matched'));
    };

    speechListener
      .captureSpeech({
        contextualStrings: collection.content.levels.map(getSpokenWord),
        signal: captureController.signal,
        onResult,
        onInputLevel,
      })
      .then(resolve, reject);
  });

  const outcome = await resolveOrFallback(capture, CAPTURE_TIMEOUT_MS, 'failed');
  endCapture();
  if (isLatestResultMatch && outcome !== 'cancelled') return 'matched';
  return outcome === 'ended' ? 'missed' : outcome;
}
