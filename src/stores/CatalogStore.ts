import { categories } from '../content/categories';
import { builtInLevels } from '../content/levels';
import { categoryNames } from '../content/strings/categoryNames';
import type { Level } from '../domain/levels/level';
import type { LevelCollection } from '../domain/levels/levelCollection';
import { type CompletedLevel, getCompletedLevels } from '../domain/progress/getCompletedLevels';
import { createCustomLevel } from '../domain/wordLists/createCustomLevel';
import type { CustomList } from '../domain/wordLists/customList';

import { CollectionStore } from './CollectionStore';
import { makeStoreObservable } from './makeStoreObservable';
import type { ProgressStore } from './ProgressStore';
import type { EntitlementStore } from './purchase/EntitlementStore';
import type { WordListStore } from './WordListStore';

const MAX_PRACTICE_LEVEL_COUNT = 3;

/** The built-in categories and the custom lists, in one shape. */
export class CatalogStore {
  readonly categories: readonly CollectionStore[];
  private readonly collectionsByList = new WeakMap<CustomList, CollectionStore>();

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
    return this.wordLists.lists.map((list, order) => this.getListCollection(list, order));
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
    const levels = this.collections.flatMap((collection) => collection.practiceLevels);
    return getCompletedLevels(levels, this.progress.progressByLevelId, Date.now())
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

  /** An unchanged list keeps its store, so that saving one list recomputes no other. */
  private getListCollection(list: CustomList, order: number): CollectionStore {
    const cachedCollection = this.collectionsByList.get(list);
    if (cachedCollection?.content.order === order) return cachedCollection;

    const collection = this.createCollection({
      id: list.id,
      kind: 'list',
      name: list.name,
      order,
      iconAsset: null,
      levels: list.words.map(createCustomLevel),
    });
    this.collectionsByList.set(list, collection);
    return collection;
  }

  private createCollection(content: LevelCollection): CollectionStore {
    return new CollectionStore(content, this.progress, this.entitlement);
  }
}
