import { spokenStrings } from '../content/strings/spokenStrings';
import type { Stroke } from '../domain/ink/stroke';
import type { Level } from '../domain/levels/level';
import { calculateStars } from '../domain/progress/calculateStars';
import type { LevelRun } from '../domain/progress/progress';
import { selectNextLevel } from '../domain/progress/selectNextLevel';

import type { CatalogStore } from './CatalogStore';
import type { CollectionStore } from './CollectionStore';
import { LevelCompleteStore } from './levelPlay/LevelCompleteStore';
import type { LevelContext, PlayDependencies } from './levelPlay/levelContext';
import { LevelPlayStore } from './levelPlay/LevelPlayStore';
import { makeStoreObservable } from './makeStoreObservable';
import type { Route } from './navigation/routes';
import type { RouteStack } from './navigation/RouteStack';
import type { EntitlementStore } from './purchase/EntitlementStore';

/**
 * Navigates from Home to a level, and from one level to the next. Each action names the screens
 * that offer it and is ignored elsewhere, so of several quick taps only the first counts.
 */
export class PlayFlowStore {
  private previousLevelId: string | null = null;
  private runCount = 0;
  private selectionCount = 0;

  constructor(
    private readonly routeStack: RouteStack,
    private readonly catalog: CatalogStore,
    private readonly entitlement: EntitlementStore,
    private readonly dependencies: PlayDependencies,
  ) {
    makeStoreObservable(this);
  }

  openCollection(collection: CollectionStore): void {
    if (!this.isOnScreen('Home', 'ListPicker')) return;
    if (collection.isLocked) this.openPurchaseGate([collection.content.name]);
    else this.routeStack.resetRoutes(this.getRoutesToGrid(collection));
  }

  /** Opens a single list directly, and several lists in a picker. */
  openMyWords(): void {
    const [firstList, secondList] = this.catalog.lists;
    if (!this.isOnScreen('Home') || firstList === undefined) return;
    if (secondList === undefined) this.openCollection(firstList);
    else this.routeStack.pushRoute({ name: 'ListPicker' });
  }

  openLevel(level: Level): void {
    if (!this.isOnScreen('Home', 'Category', 'ParentsCorner', 'LevelReport')) return;
    const collection = this.catalog.getCollection(level.categoryId);
    if (collection.isPlayable(level)) this.startLevel(level, collection);
    else this.openPurchaseGate([]);
  }

  playSuggestedLevel(): void {
    if (!this.isOnScreen('Home')) return;
    const level = selectNextLevel({
      levels: this.catalog.levels,
      progressByLevelId: this.dependencies.progress.progressByLevelId,
      hasFullUnlock: this.entitlement.isOwned,
      previousLevelId: this.previousLevelId,
      selectionCount: this.selectionCount++,
      nowMs: Date.now(),
    });
    if (level !== undefined) this.openLevel(level);
  }

  /** Plays the next playable level of the same collection, or returns to its grid. */
  playNextLevel(): void {
    const route = this.routeStack.currentRoute;
    if (route?.name !== 'LevelComplete') return;
    const { level } = route.levelComplete;
    const collection = this.catalog.getCollection(level.categoryId);
    const nextLevel = collection.findNextPlayableLevel(level);
    if (nextLevel === undefined) this.routeStack.popRoute();
    else this.startLevel(nextLevel, collection);
  }

  // Resetting the stack also removes any adult screen, so that going back cannot reach one.
  private startLevel(level: Level, collection: CollectionStore): void {
    const context = { ...this.dependencies, level, collection, runIndex: this.runCount++ };
    const levelPlay = new LevelPlayStore(context, (run, ink) =>
      this.completeLevel(context, run, ink),
    );
    this.previousLevelId = level.id;
    this.routeStack.resetRoutes([
      ...this.getRoutesToGrid(collection),
      { name: 'LevelPlay', levelPlay },
    ]);
  }

  private completeLevel(context: LevelContext, run: LevelRun, ink: readonly Stroke[]): void {
    if (!this.isOnScreen('LevelPlay')) return;
    const { collection, level, progress } = context;
    const wasCollectionComplete = collection.isComplete;
    progress.recordRun(level.id, run, ink);
    const levelComplete = new LevelCompleteStore(context, {
      starCount: calculateStars(run),
      ink,
      didCompleteCollection: collection.isComplete && !wasCollectionComplete,
    });
    this.routeStack.replaceRoute({ name: 'LevelComplete', levelComplete });
  }

  private openPurchaseGate(leadingUtterances: readonly string[]): void {
    const announcement = [...leadingUtterances, spokenStrings.askGrownUp];
    this.dependencies.navigation.openGatedScreen('Purchase', announcement);
  }

  private getRoutesToGrid(collection: CollectionStore): Route[] {
    const hasPicker = collection.content.kind === 'list' && this.catalog.lists.length > 1;
    const pickerRoutes: Route[] = hasPicker ? [{ name: 'ListPicker' }] : [];
    return [{ name: 'Home' }, ...pickerRoutes, { name: 'Category', collection }];
  }

  private isOnScreen(...routeNames: Route['name'][]): boolean {
    return routeNames.some((name) => name === this.routeStack.currentRoute?.name);
  }
}
