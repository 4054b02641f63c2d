import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly records = new Map<string, string>();
  /** While true, `setString` throws, as it does on a full disk. */
  shouldFailWrites = false;

  getString(key: string): string | undefined {
    return this.records.get(key);
  }

  getAllKeys(): readonly string[] {
    return [...this.records.keys()];
  }

  setString(key: string, value: string): void {
    if (this.shouldFailWrites) throw new Error(`Simulated write failure for key "${key}"`);
    this.records.set(key, value);
  }

  removeKey(key: string): void {
    this.records.delete(key);
  }
}
