import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';

import { makeStoreObservable } from './makeStoreObservable';
import type { RecordStore } from './storage/RecordStore';
import { SINGLETON_ID } from './storage/storageSchema';

export class SettingsStore {
  values: Settings;

  constructor(private readonly records: RecordStore) {
    this.values = records.readRecord('settings', SINGLETON_ID) ?? DEFAULT_SETTINGS;
    makeStoreObservable(this);
  }

  updateSettings(changes: Partial<Settings>): void {
    this.values = { ...this.values, ...changes };
    this.records.writeRecord('settings', SINGLETON_ID, this.values);
  }
}
