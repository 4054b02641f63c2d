import type { Stroke } from '../../src/domain/ink/stroke';
import type { InkCandidate, InkRecognizer } from '../../src/services/InkRecognizer';

import { waitForDelay } from './waitForDelay';

export const DOWNLOAD_DURATION_MS = 2500;

/** `stalled`: the download never settles. */
export type DownloadOutcome = 'succeeded' | 'failed' | 'stalled';

export class FakeInkRecognizer implements InkRecognizer {
  modelStatus: 'missing' | 'ready' = 'ready';
  downloadOutcome: DownloadOutcome = 'succeeded';
  downloadCount = 0;
  /** What `recognizeStrokes` returns for any ink. */
  candidates: readonly InkCandidate[] = [];
  /** The `strokes` of each `recognizeStrokes` call, oldest first. */
  readonly recognitionRequests: (readonly Stroke[])[] = [];

  async downloadModel(): Promise<void> {
    this.downloadCount += 1;
    if (this.downloadOutcome === 'stalled') return new Promise(() => {});

    await waitForDelay(DOWNLOAD_DURATION_MS);
    if (this.downloadOutcome === 'failed') throw new Error('Simulated model download failure');
    this.modelStatus = 'ready';
  }

  getModelStatus(): Promise<'missing' | 'ready'> {
    return Promise.resolve(this.modelStatus);
  }

  recognizeStrokes(strokes: readonly Stroke[]): Promise<readonly InkCandidate[]> {
    this.recognitionRequests.push(strokes);
    return this.modelStatus === 'ready'
      ? Promise.resolve(this.candidates)
      : Promise.reject(new Error('Cannot recognize strokes while modelStatus is "missing"'));
  }
}
