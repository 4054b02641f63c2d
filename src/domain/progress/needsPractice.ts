import { hasSpeakPenalty, hasWritePenalty } from './calculateStars';
import type { LevelRun } from './progress';

export type PracticeReason = 'mirrored' | 'writeSkipped' | 'manyWriteAttempts' | 'speakFallback';

/** Returns the most specific reason to repeat a level, or null after a clean run. */
export function getPracticeReason(run: LevelRun): PracticeReason | null {
  if (run.mirroredCharacters.length > 0) return 'mirrored';
  if (run.writeOutcome === 'skipped') return 'writeSkipped';
  if (hasWritePenalty(run)) return 'manyWriteAttempts';
  return hasSpeakPenalty(run) ? 'speakFallback' : null;
}

/** `latestRun` is undefined for a level that was never completed. */
export function needsPractice(latestRun: LevelRun | undefined): boolean {
  return latestRun !== undefined && getPracticeReason(latestRun) !== null;
}
