import { makeAutoObservable } from 'mobx';

/**
 * Makes each field of `store` observable by reference, each getter computed, and each method a
 * bound action. Values are immutable, so a store replaces a field and never mutates inside it.
 */
export function makeStoreObservable(store: object): void {
  makeAutoObservable(store, {}, { autoBind: true, deep: false });
}
