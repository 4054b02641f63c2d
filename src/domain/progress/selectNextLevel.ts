import { isLevelPlayable } from '../levels/isLevelPlayable';
import type { Level } from '../levels/level';

import { getCompletedLevels } from './getCompletedLevels';
import { needsPractice } from './needsPractice';
import type { Progress } from './progress';

interface SelectionInput {
  /** All levels, in teaching order. */
  readonly levels: readonly Level[];
  readonly progressByLevelId: ReadonlyMap<string, Progress>;
  readonly hasFullUnlock: boolean;
  /** The level opened last since launch. If null, the last completed level is excluded instead. */
  readonly previousLevelId: string | null;
  /** The number of earlier selections. Practice and new levels alternate on it. */
  readonly selectionCount: number;
  readonly nowMs: number;
}

/**
 * Alternates between a level that needs practice and the next unfinished level. With neither, it
 * returns the least recently played level. It never returns a locked level or the previous one.
 */
export function selectNextLevel(input: SelectionInput): Level | undefined {
  const { levels, progressByLevelId, hasFullUnlock, previousLevelId, selectionCount } = input;
  const playableLevels = levels.filter((level) => isLevelPlayable(level, hasFullUnlock));
  const completedLevels = getCompletedLevels(playableLevels, progressByLevelId, input.nowMs);
  const excludedId = previousLevelId ?? completedLevels.at(-1)?.level.id;

  const newLevel = playableLevels.find(({ id }) => id !== excludedId && !progressByLevelId.has(id));
  const repeatableLevels = completedLevels.filter(({ level }) => level.id !== excludedId);
  const practiceLevel = repeatableLevels.find(({ progress }) => needsPractice(progress))?.level;

  const isPracticeTurn = selectionCount % 2 === 0;
  const selectedLevel = isPracticeTurn ? (practiceLevel ?? newLevel) : (newLevel ?? practiceLevel);
  return selectedLevel ?? repeatableLevels[0]?.level;
}
