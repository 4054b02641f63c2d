/** Synchronous local storage. Each write is atomic; there are no multi-key transactions. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  getAllKeys(): readonly string[];
  /** Throws if the write fails. */
  setString(key: string, value: string): void;
  /** Can throw if the removal fails. A missing `key` is not a failure. */
  removeKey(key: string): void;
}
