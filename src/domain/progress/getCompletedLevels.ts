import type { Level } from '../levels/level';

import type { Progress } from './progress';

export interface CompletedLevel {
  readonly level: Level;
  readonly progress: Progress;
}

/** Returns the completed levels among `levels`, least recently played first. */
export function getCompletedLevels(
  levels: readonly Level[],
  progressByLevelId: ReadonlyMap<string, Progress>,
): CompletedLevel[] {
  return levels
    .flatMap((level) => {
      const progress = progressByLevelId.get(level.id);
      return progress === undefined ? [] : [{ level, progress }];
    })
    .sort(compareByCompletionTime);
}

// ISO datetimes in UTC sort as plain strings.
function compareByCompletionTime(first: CompletedLevel, second: CompletedLevel): number {
  const firstTime = first.progress.completedAt ?? '';
  const secondTime = second.progress.completedAt ?? '';
  if (firstTime === secondTime) return 0;
  return firstTime < secondTime ? -1 : 1;
}
