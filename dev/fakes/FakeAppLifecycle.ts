import type { AppLifecycle } from '../../src/services/AppLifecycle';

import { Emitter } from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  isForeground = true;
  readonly foregroundEmitter = new Emitter<boolean>();

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
    return this.foregroundEmitter.addListener(listener);
  }

  /** Simulates an app switch or a call (false), or the return from one (true). */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.foregroundEmitter.emitValue(isForeground);
  }
}
