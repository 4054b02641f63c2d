import { compareShallow } from 'mobx';

import { makeStoreObservable } from '../makeStoreObservable';

import type { Route } from './routes';

export interface StackEntry {
  /** Unique for each opening of a screen. */
  readonly key: string;
  readonly route: Route;
}

/** The open screens, bottom first. Only stores hold it, so a screen cannot bypass the gate. */
export class RouteStack {
  entries: readonly StackEntry[] = [];
  private createdEntryCount = 0;

  constructor() {
    makeStoreObservable(this);
  }

  /** True until launch has chosen the first screen. */
  get isEmpty(): boolean {
    return this.entries.length === 0;
  }

  get currentEntry(): StackEntry | undefined {
    return this.entries.at(-1);
  }

  get currentRoute(): Route | undefined {
    return this.currentEntry?.route;
  }

  pushRoute(route: Route): void {
    this.entries = [...this.entries, this.createEntry(route)];
  }

  popRoute(): void {
    this.entries = this.entries.slice(0, -1);
  }

  replaceRoute(route: Route): void {
    this.popRoute();
    this.pushRoute(route);
  }

  /** A route that is already at its index keeps its entry, so that its screen stays mounted. */
  resetRoutes(routes: readonly Route[]): void {
    this.entries = routes.map((route, index) => {
      const entry = this.entries[index];
      return entry !== undefined && compareShallow(entry.route, route)
        ? entry
        : this.createEntry(route);
    });
  }

  private createEntry(route: Route): StackEntry {
    this.createdEntryCount++;
    return { key: `${route.name}-${this.createdEntryCount}`, route };
  }
}
