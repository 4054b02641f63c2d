import { observable } from 'mobx';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { makeStoreObservable } from '../makeStoreObservable';

import {
  recordSchemas,
  type RecordType,
  SCHEMA_VERSION,
  type StoredRecords,
} from './storageSchema';

/** Typed access to storage: one JSON value for each record, validated on every read. */
export class RecordStore {
  private readonly failedWritesByKey = observable.map<
    string,
    { type: RecordType; value: string }
  >();

  constructor(private readonly storage: KeyValueStorage) {
    makeStoreObservable(this);
  }

  get hasFailedWrites(): boolean {
    return this.failedWritesByKey.size > 0;
  }

  /** Returns undefined for a missing or invalid record. */
  readRecord<Type extends RecordType>(type: Type, id: string): StoredRecords[Type] | undefined {
    const key = getKey(type, id);
    return parseRecord(type, this.failedWritesByKey.get(key)?.value ?? this.storage.getString(key));
  }

  /** Returns the valid stored records of `type`, by id. */
  readAllRecords<Type extends RecordType>(type: Type): Map<string, StoredRecords[Type]> {
    const keyPrefix = getKey(type, '');
    const recordsById = new Map<string, StoredRecords[Type]>();
    for (const key of this.storage.getAllKeys()) {
      if (!key.startsWith(keyPrefix)) continue;
      const record = parseRecord(type, this.storage.getString(key));
      if (record !== undefined) recordsById.set(key.slice(keyPrefix.length), record);
    }
    return recordsById;
  }

  /** If the write fails, the record stays in memory until `retryFailedWrites` saves it. */
  writeRecord<Type extends RecordType>(type: Type, id: string, record: StoredRecords[Type]): void {
    const key = getKey(type, id);
    const value = JSON.stringify(record);
    if (!this.tryWriteValue(type, key, value)) this.failedWritesByKey.set(key, { type, value });
  }

  /** Returns false if the write fails, and then changes nothing. */
  tryWriteRecord<Type extends RecordType>(
    type: Type,
    id: string,
    record: StoredRecords[Type],
  ): boolean {
    return this.tryWriteValue(type, getKey(type, id), JSON.stringify(record));
  }

  retryFailedWrites(): void {
    for (const [key, { type, value }] of this.failedWritesByKey) {
      this.tryWriteValue(type, key, value);
    }
  }

  /** Removes the record and the backups of its invalid values. */
  removeRecord(type: RecordType, id: string): void {
    const key = getKey(type, id);
    for (let index = this.countBackups(key) - 1; index >= 0; index--) {
      this.storage.removeKey(getBackupKey(key, index));
    }
    this.storage.removeKey(key);
    this.failedWritesByKey.delete(key);
  }

  removeAllRecords(type: RecordType): void {
    const keyPrefix = getKey(type, '');
    for (const key of [...this.storage.getAllKeys(), ...this.failedWritesByKey.keys()]) {
      if (key.startsWith(keyPrefix)) this.removeRecord(type, key.slice(keyPrefix.length));
    }
  }

  private tryWriteValue(type: RecordType, key: string, value: string): boolean {
    try {
      this.backUpInvalidValue(type, key);
      this.storage.setString(key, value);
    } catch {
      return false;
    }
    this.failedWritesByKey.delete(key);
    return true;
  }

  private backUpInvalidValue(type: RecordType, key: string): void {
    const storedValue = this.storage.getString(key);
    if (storedValue !== undefined && parseRecord(type, storedValue) === undefined) {
      this.storage.setString(getBackupKey(key, this.countBackups(key)), storedValue);
    }
  }

  private countBackups(key: string): number {
    let backupCount = 0;
    while (this.storage.getString(getBackupKey(key, backupCount)) !== undefined) backupCount++;
    return backupCount;
  }
}

function getKey(type: RecordType, id: string): string {
  return `v${SCHEMA_VERSION}/${type}/${id}`;
}

function getBackupKey(key: string, index: number): string {
  return `invalid/${key}/${index}`;
}

function parseRecord<Type extends RecordType>(
  type: Type,
  value: string | undefined,
): StoredRecords[Type] | undefined {
  if (value === undefined) return undefined;
  try {
    return recordSchemas[type].parse(JSON.parse(value));
  } catch {
    return undefined;
  }
}
