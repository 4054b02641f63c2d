import type { Level } from './level';

export function isLevelPlayable(level: Level, hasFullUnlock: boolean): boolean {
  return level.isFree || hasFullUnlock;
}
