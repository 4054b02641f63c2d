import { observable } from 'mobx';

import type { Level } from '../../domain/levels/level';
import type { CollectionStore } from '../../stores/CollectionStore';
import { makeStoreObservable } from '../../stores/makeStoreObservable';

/** The levels to print. Each playable level starts selected, also if a purchase unlocks it later. */
export class LevelSelection {
  // A map is observed by key, so a toggle re-renders one checkbox.
  private readonly isSelectedByLevelId = observable.map<string, boolean>();

  constructor(private readonly collection: CollectionStore) {
    makeStoreObservable(this);
  }

  get levels(): readonly Level[] {
    return this.collection.playableLevels.filter((level) => this.isSelected(level));
  }

  get previewLevel(): Level | undefined {
    return this.levels[0] ?? this.collection.content.levels[0];
  }

  get areAllSelected(): boolean {
    return this.levels.length === this.collection.playableLevels.length;
  }

  isSelected(level: Level): boolean {
    return this.isSelectedByLevelId.get(level.id) ?? true;
  }

  toggleLevel(level: Level): void {
    this.isSelectedByLevelId.set(level.id, !this.isSelected(level));
  }

  toggleAllLevels(): void {
    const isSelected = !this.areAllSelected;
    for (const { id } of this.collection.playableLevels) {
      this.isSelectedByLevelId.set(id, isSelected);
    }
  }
}
