import { type LevelRun, MAX_STAR_COUNT } from './progress';

const MAX_WRITE_ATTEMPTS_WITHOUT_PENALTY = 2;

export function hasSpeakPenalty(run: LevelRun): boolean {
  return run.speakOutcome === 'fallback';
}

export function hasWritePenalty(run: LevelRun): boolean {
  return run.writeOutcome === 'skipped' || run.writeAttempts > MAX_WRITE_ATTEMPTS_WITHOUT_PENALTY;
}

/** Each of the two penalties costs one star, so a completed level has at least one. */
export function calculateStars(run: LevelRun): number {
  return MAX_STAR_COUNT - Number(hasSpeakPenalty(run)) - Number(hasWritePenalty(run));
}
