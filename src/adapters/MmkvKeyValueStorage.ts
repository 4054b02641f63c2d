import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../services/KeyValueStorage';

export class MmkvKeyValueStorage implements KeyValueStorage {
  // `id` names the file, so it must never change. Without `recoveryStrategy`, one checksum error
  // discards every key.
  private readonly mmkv = createMMKV({ id: 'app', recoveryStrategy: 'recover-on-error' });

  getString(key: string): string | undefined {
    return this.mmkv.getString(key);
  }

  getAllKeys(): readonly string[] {
    return this.mmkv.getAllKeys();
  }

  setString(key: string, value: string): void {
    this.mmkv.set(key, value);
  }

  removeKey(key: string): void {
    this.mmkv.remove(key);
  }
}
