import assert from 'node:assert';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';

/** Stored stars never fall, unless an adult deletes them. */
export class StarInvariant {
  private starCountsByLevelId = new Map<string, number>();

  allowDeletion(levelIds: readonly string[]): void {
    for (const levelId of levelIds) this.starCountsByLevelId.delete(levelId);
  }

  allowReset(): void {
    this.starCountsByLevelId.clear();
  }

  checkState({ storage }: FakeServices): void {
    const starCounts = new Map<string, number>();
    for (const [key, value] of storage.records) {
      if (!key.includes('/progress/')) continue;
      const { levelId, stars } = JSON.parse(value);
      starCounts.set(levelId, stars);
    }

    for (const [levelId, previousCount] of this.starCountsByLevelId) {
      const count = starCounts.get(levelId) ?? 0;
      assert(count >= previousCount, `${levelId} fell from ${previousCount} to ${count} stars`);
    }
    this.starCountsByLevelId = starCounts;
  }
}
