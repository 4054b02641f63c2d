import { getPracticeReason } from '../../domain/progress/needsPractice';
import type { LevelRun } from '../../domain/progress/progress';

export function describeSpeaking({ speakOutcome, speakAttempts }: LevelRun): string {
  switch (speakOutcome) {
    case 'matched':
      return `Said it ${describeAttemptCount(speakAttempts)}.`;
    case 'fallback':
      return 'The app could not make out the word. A quiet room often helps.';
    case 'skipped':
      return 'The app was not listening, so no star was lost.';
  }
}

export function describeWriting(run: LevelRun): string {
  const outcome = describeWriteOutcome(run);
  return run.mirroredCharacters.length > 0 ? `${outcome} ${describeMirroring(run)}` : outcome;
}

/** Returns null for a run that needs no practice. */
export function describePracticeReason(run: LevelRun): string | null {
  switch (getPracticeReason(run)) {
    case 'mirrored':
      return describeMirroring(run);
    case 'writeSkipped':
      return describeWriteOutcome(run);
    case 'manyWriteAttempts':
      return `${describeWriteOutcome(run)} Another go will help it stick.`;
    case 'speakFallback':
      return describeSpeaking(run);
    case null:
      return null;
  }
}

function describeWriteOutcome({ writeOutcome, writeAttempts }: LevelRun): string {
  return writeOutcome === 'skipped'
    ? 'Skipped the writing. Tracing it together can help.'
    : `Wrote it ${describeAttemptCount(writeAttempts)}.`;
}

function describeMirroring({ mirroredCharacters }: LevelRun): string {
  return `The ${mirroredCharacters.join(' and ')} faced the other way. That is common at this age.`;
}

function describeAttemptCount(attemptCount: number): string {
  return attemptCount === 1 ? 'on the first try' : `in ${attemptCount} tries`;
}
