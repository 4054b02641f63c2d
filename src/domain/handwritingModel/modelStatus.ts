export const MODEL_LANGUAGE = 'en-US';

export interface ModelStatus {
  readonly handwritingModel: 'missing' | 'downloading' | 'ready' | 'failed';
  readonly language: typeof MODEL_LANGUAGE;
  readonly bytesDone: number;
  /** 0 when the size is unknown, which is always the case with ML Kit. */
  readonly bytesTotal: number;
}

export const MISSING_MODEL_STATUS: ModelStatus = {
  handwritingModel: 'missing',
  language: MODEL_LANGUAGE,
  bytesDone: 0,
  bytesTotal: 0,
};
