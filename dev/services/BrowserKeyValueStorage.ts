import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';
import { APP_RECORD_KEY_PREFIX } from '../storageKeys';

/** Mirrors the records in `localStorage`, so that they survive a reload. */
export class BrowserKeyValueStorage extends FakeKeyValueStorage {
  constructor() {
    super();
    for (const [key, value] of Object.entries<string>(localStorage)) {
      if (key.startsWith(APP_RECORD_KEY_PREFIX)) {
        this.records.set(key.slice(APP_RECORD_KEY_PREFIX.length), value);
      }
    }
  }

  override setString(key: string, value: string): void {
    super.setString(key, value);
    localStorage.setItem(APP_RECORD_KEY_PREFIX + key, value);
  }

  override removeKey(key: string): void {
    super.removeKey(key);
    localStorage.removeItem(APP_RECORD_KEY_PREFIX + key);
  }
}
