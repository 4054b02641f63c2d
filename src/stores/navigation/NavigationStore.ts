import { makeStoreObservable } from '../makeStoreObservable';

import { GateStore } from './GateStore';
import { type AdultSubroute, type Audience, type Route, routeAudiences } from './routes';
import type { RouteStack, StackEntry } from './RouteStack';

/** The navigation that screens may request. Every way into the adult area opens the gate. */
export class NavigationStore {
  /** While set, `goBack` calls it and stays, so that a screen can ask about unsaved changes. */
  private backInterceptor: (() => void) | null = null;

  constructor(private readonly routeStack: RouteStack) {
    makeStoreObservable(this);
  }

  get entries(): readonly StackEntry[] {
    return this.routeStack.entries;
  }

  get currentRoute(): Route | undefined {
    return this.routeStack.currentRoute;
  }

  get currentAudience(): Audience | undefined {
    return this.currentRoute && routeAudiences[this.currentRoute.name];
  }

  get canGoBack(): boolean {
    return this.entries.length > 1;
  }

  get isBackIntercepted(): boolean {
    return this.backInterceptor !== null;
  }

  setBackInterceptor(interceptor: (() => void) | null): void {
    this.backInterceptor = interceptor;
  }

  goBack(): void {
    if (this.backInterceptor === null) this.closeScreen();
    else this.backInterceptor();
  }

  /** Goes back without calling the interceptor. */
  closeScreen(): void {
    if (this.canGoBack) this.routeStack.popRoute();
  }

  goHome(): void {
    this.routeStack.resetRoutes([{ name: 'Home' }]);
  }

  showErrorScreen(): void {
    this.routeStack.resetRoutes([{ name: 'Error' }]);
  }

  /** Calls `onPass` once, and only after a correct answer. */
  openGate(onPass: () => void, announcement: readonly string[] = []): void {
    if (this.currentAudience === 'gate') return;
    const gate = new GateStore(this.routeStack, onPass);
    this.routeStack.pushRoute({ name: 'Gate', gate, announcement });
  }

  openGatedScreen(
    name: 'ParentsCorner' | 'Purchase' | 'MicrophoneSetup',
    announcement: readonly string[] = [],
  ): void {
    // With two fingers on Home, a tile can open its screen just before this call.
    if (name === 'ParentsCorner' && this.currentRoute?.name !== 'Home') return;
    this.openGate(() => this.routeStack.pushRoute({ name }), announcement);
  }

  /** Does nothing unless an adult screen is showing. A repeated tap opens one screen. */
  openAdultScreen(route: AdultSubroute): void {
    if (this.currentAudience === 'adult' && this.currentRoute?.name !== route.name) {
      this.routeStack.pushRoute(route);
    }
  }
}
