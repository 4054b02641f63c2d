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
  nowMs: number,
): CompletedLevel[] {
  const completedLevels = levels
    .flatMap((level) => {
      const progress = progressByLevelId.get(level.id);
      if (progress === undefined) return [];
      const completedAtMs = progress.completedAt === null ? 0 : Date.parse(progress.completedAt);
      return [{ level, progress, completedAtMs }];
    })
    .sort((first, second) => first.completedAtMs - second.completedAtMs);

  // A time after `nowMs` was recorded before the clock was set back, so that run is the older one.
  return [
    ...completedLevels.filter(({ completedAtMs }) => completedAtMs > nowMs),
    ...completedLevels.filter(({ completedAtMs }) => completedAtMs <= nowMs),
  ];
}
