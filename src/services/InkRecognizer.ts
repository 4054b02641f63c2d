import type { Stroke } from '../domain/ink/stroke';

export interface InkCandidate {
  readonly text: string;
  readonly score?: number;
}

/** On-device handwriting recognition for the language `MODEL_LANGUAGE`. */
export interface InkRecognizer {
  /** Resolves once the model is on the device. */
  downloadModel(): Promise<void>;
  getModelStatus(): Promise<'missing' | 'ready'>;
  /** Reads one line of `strokes` in glyph units. Returns the candidates, best first. */
  recognizeStrokes(strokes: readonly Stroke[]): Promise<readonly InkCandidate[]>;
}
