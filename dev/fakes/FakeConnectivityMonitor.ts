import type { ConnectivityMonitor } from '../../src/services/ConnectivityMonitor';

import { Emitter } from './Emitter';

export class FakeConnectivityMonitor implements ConnectivityMonitor {
  isConnected = true;
  readonly connectivityEmitter = new Emitter<boolean>();

  isOnline(): Promise<boolean> {
    return Promise.resolve(this.isConnected);
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
    return this.connectivityEmitter.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.connectivityEmitter.emitValue(isOnline);
  }
}
