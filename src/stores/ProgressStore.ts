import { observable, type ObservableMap } from 'mobx';

import { compactInk } from '../domain/ink/compactInk';
import type { Stroke } from '../domain/ink/stroke';
import { calculateStars } from '../domain/progress/calculateStars';
import type { LevelRun, Progress } from '../domain/progress/progress';
import type { WritingSample } from '../domain/progress/writingSample';

import { makeStoreObservable } from './makeStoreObservable';
import type { RecordStore } from './storage/RecordStore';

// Samples are removed first, so that a termination leaves no sample without its progress record.
const LEVEL_RECORD_TYPES = ['latestSample', 'firstSample', 'progress'] as const;

/** Everything stored about played levels. Writing samples are read only on request. */
export class ProgressStore {
  private readonly progressMap: ObservableMap<string, Progress>;

  constructor(private readonly records: RecordStore) {
    this.progressMap = observable.map(records.readAllRecords('progress'), { deep: false });
    makeStoreObservable(this);
  }

  /** Has an entry for each completed level. */
  get progressByLevelId(): ReadonlyMap<string, Progress> {
    return this.progressMap;
  }

  getStarCount(levelId: string): number {
    return this.progressMap.get(levelId)?.stars ?? 0;
  }

  readFirstSample(levelId: string): WritingSample | undefined {
    return this.records.readRecord('firstSample', levelId);
  }

  /** Returns undefined until the level has been written twice. */
  readLatestSample(levelId: string): WritingSample | undefined {
    return this.records.readRecord('latestSample', levelId);
  }

  /** Returns the latest sample, or the first while it is the only one. */
  readPreviewSample(levelId: string): WritingSample | undefined {
    return this.readLatestSample(levelId) ?? this.readFirstSample(levelId);
  }

  /** `ink` is the accepted writing, or empty if writing was skipped. */
  recordRun(levelId: string, run: LevelRun, ink: readonly Stroke[]): void {
    const completedAt = new Date().toISOString();
    const stars = Math.max(calculateStars(run), this.getStarCount(levelId));
    const progress = { ...run, levelId, stars, completedAt };
    this.progressMap.set(levelId, progress);
    this.records.writeRecord('progress', levelId, progress);

    if (ink.length > 0) {
      const type = this.readPreviewSample(levelId) === undefined ? 'firstSample' : 'latestSample';
      this.records.writeRecord(type, levelId, { writtenAt: completedAt, ink: compactInk(ink) });
    }
  }

  removeLevel(levelId: string): void {
    for (const type of LEVEL_RECORD_TYPES) this.records.removeRecord(type, levelId);
    this.progressMap.delete(levelId);
  }

  resetProgress(): void {
    for (const type of LEVEL_RECORD_TYPES) this.records.removeAllRecords(type);
    this.progressMap.clear();
  }
}
