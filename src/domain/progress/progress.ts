export const MAX_STAR_COUNT = 3;

/** `fallback`: the help path moved on after three misses. `skipped`: the app did not listen. */
export type SpeakOutcome = 'matched' | 'fallback' | 'skipped';

export type WriteOutcome = 'matched' | 'skipped';

/** How one play of a level went. */
export interface LevelRun {
  readonly speakOutcome: SpeakOutcome;
  readonly speakAttempts: number;
  readonly writeOutcome: WriteOutcome;
  readonly writeAttempts: number;
  /** The characters that were mirrored in any write attempt. */
  readonly mirroredCharacters: readonly string[];
}

/** `stars` is the best result ever. Every other field describes the latest run. */
export interface Progress extends LevelRun {
  readonly levelId: string;
  readonly stars: number;
  /** ISO datetime. */
  readonly completedAt: string | null;
}
