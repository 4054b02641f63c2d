import { isLevelPlayable } from '../domain/levels/isLevelPlayable';
import type { Level } from '../domain/levels/level';
import type { LevelCollection } from '../domain/levels/levelCollection';
import { needsPractice } from '../domain/progress/needsPractice';

import { makeStoreObservable } from './makeStoreObservable';
import type { ProgressStore } from './ProgressStore';
import type { EntitlementStore } from './purchase/EntitlementStore';

/** One category or list with its totals, so that completing a level recomputes only its own. */
export class CollectionStore {
  constructor(
    readonly content: LevelCollection,
    private readonly progress: ProgressStore,
    private readonly entitlement: EntitlementStore,
  ) {
    makeStoreObservable(this);
  }

  get playableLevels(): readonly Level[] {
    return this.content.levels.filter((level) => this.isPlayable(level));
  }

  get isLocked(): boolean {
    return this.playableLevels.length === 0;
  }

  get starCount(): number {
    const { progressByLevelId } = this.progress;
    return this.content.levels.reduce(
      (total, level) => total + (progressByLevelId.get(level.id)?.stars ?? 0),
      0,
    );
  }

  get completedLevelCount(): number {
    const { progressByLevelId } = this.progress;
    return this.content.levels.filter((level) => progressByLevelId.has(level.id)).length;
  }

  get isComplete(): boolean {
    return this.completedLevelCount === this.content.levels.length;
  }

  get firstUnfinishedLevel(): Level | undefined {
    return this.playableLevels.find((level) => !this.progress.progressByLevelId.has(level.id));
  }

  get practiceLevels(): readonly Level[] {
    const { progressByLevelId } = this.progress;
    return this.playableLevels.filter((level) => needsPractice(progressByLevelId.get(level.id)));
  }

  isPlayable(level: Level): boolean {
    return isLevelPlayable(level, this.entitlement.isOwned);
  }

  findNextPlayableLevel(previousLevel: Level): Level | undefined {
    return this.playableLevels.find((level) => level.order > previousLevel.order);
  }
}
