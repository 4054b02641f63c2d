import { categories } from '../content/categories';
import { builtInLevels } from '../content/levels';
import { categoryNames } from '../content/strings/categoryNames';
import type { Level } from '../domain/levels/level';
import type { LevelCollection } from '../domain/levels/levelCollection';
import { type CompletedLevel, getCompletedLevels } from '../domain/progress/getCompletedLevels';
import { needsPractice } from '../domain/progress/needsPractice';
import { createCustomLevel } from '../domain/wordLists/createCustomLevel';

import { CollectionStore } from './CollectionStore';
import { makeStoreObservable } from './makeStoreObservable';
import type { ProgressStore } from './ProgressStore';
import type { EntitlementStore } from './purchase/EntitlementStore';
import type { WordListStore } from './WordListStore';

const MAX_PRACTICE_LEVEL_COUNT = 3;

/** The built-in categories and the custom lists, in one shape. */
export class CatalogStore {
  readonly categories: readonly CollectionStore[];

  constructor(
    private readonly wordLists: WordListStore,
    private readonly progress: ProgressStore,
    private readonly entitlement: EntitlementStore,
  ) {
    this.categories = categories.map(({ id, nameKey, order, iconAsset }) =>
      this.createCollection({
        id,
        kind: 'category',
        name: categoryNames[nameKey],
        order,
        iconAsset,
        levels: builtInLevels.filter((level) => level.categoryId === id),
      }),
    );
    makeStoreObservable(this);
  }

  get lists(): readonly CollectionStore[] {
    return this.wordLists.lists.map(({ id, name, words }, order) =>
      this.createCollection({
        id,
        kind: 'list',
        name,
        order,
        iconAsset: null,
        levels: words.map(createCustomLevel),
      }),
    );
  }

  get collections(): readonly CollectionStore[] {
    return [...this.categories, ...this.lists];
  }

  get levels(): readonly Level[] {
    return this.collections.flatMap((collection) => collection.content.levels);
  }

  get listStarCount(): number {
    return this.lists.reduce((total, list) => total + list.starCount, 0);
  }

  get totalStarCount(): number {
    return this.collections.reduce((total, collection) => total + collection.starCount, 0);
  }

  get completedLevelCount(): number {
    return this.collections.reduce(
      (total, collection) => total + collection.completedLevelCount,
      0,
    );
  }

  /** The few playable levels that need practice, most recently played first. */
  get practiceLevels(): readonly CompletedLevel[] {
    const { progressByLevelId } = this.progress;
    const levels = this.collections
      .flatMap((collection) => collection.playableLevels)
      .filter((level) => needsPractice(progressByLevelId.get(level.id)));
    return getCompletedLevels(levels, progressByLevelId, Date.now())
      .slice(-MAX_PRACTICE_LEVEL_COUNT)
      .reverse();
  }

  getCollection(collectionId: string): CollectionStore {
    const collection = this.collections.find(({ content }) => content.id === collectionId);
    if (collection === undefined) {
      throw new RangeError(`No category or list has collectionId "${collectionId}"`);
    }
    return collection;
  }

  private createCollection(content: LevelCollection): CollectionStore {
    return new CollectionStore(content, this.progress, this.entitlement);
  }
}
