import { observable } from 'mobx';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { makeStoreObservable } from '../makeStoreObservable';

import { parseRecord } from './parseRecord';
import { type RecordType, SCHEMA_VERSION, type StoredRecords } from './storageSchema';

interface RecordWrite {
  readonly type: RecordType;
  readonly id: string;
  /** The record as JSON, or undefined to remove it. */
  readonly value: string | undefined;
}

/** Typed access to storage: one JSON value for each record, validated on every read. */
export class RecordStore {
  private readonly failedWritesByKey = observable.map<string, RecordWrite>();

  constructor(private readonly storage: KeyValueStorage) {
    makeStoreObservable(this);
  }

  get hasFailedWrites(): boolean {
    return this.failedWritesByKey.size > 0;
  }

  /** Returns undefined for a missing or invalid record. */
  readRecord<Type extends RecordType>(type: Type, id: string): StoredRecords[Type] | undefined {
    const key = getKey(type, id);
    const failedWrite = this.failedWritesByKey.get(key);
    const value = failedWrite === undefined ? this.storage.getString(key) : failedWrite.value;
    return parseRecord(type, id, value);
  }

  /** Returns the valid records of `type` that are in storage, by id. It ignores queued writes. */
  readAllRecords<Type extends RecordType>(type: Type): Map<string, StoredRecords[Type]> {
    const recordsById = new Map<string, StoredRecords[Type]>();
    const keyPrefix = getKey(type, '');
    for (const key of this.storage.getAllKeys()) {
      if (!key.startsWith(keyPrefix)) continue;
      const id = key.slice(keyPrefix.length);
      const record = parseRecord(type, id, this.storage.getString(key));
      if (record !== undefined) recordsById.set(id, record);
    }
    return recordsById;
  }

  /** If the write fails, the record stays in memory until `retryFailedWrites` saves it. */
  writeRecord<Type extends RecordType>(type: Type, id: string, record: StoredRecords[Type]): void {
    this.applyOrQueueWrite({ type, id, value: JSON.stringify(record) });
  }

  /** Returns false if the write fails, and then changes nothing. */
  tryWriteRecord<Type extends RecordType>(
    type: Type,
    id: string,
    record: StoredRecords[Type],
  ): boolean {
    return this.tryApplyWrite({ type, id, value: JSON.stringify(record) });
  }

  /** Also removes the backups of its invalid values. A failure is queued like a failed write. */
  removeRecord(type: RecordType, id: string): void {
    this.applyOrQueueWrite({ type, id, value: undefined });
  }

  removeAllRecords(type: RecordType): void {
    const keyPrefix = getKey(type, '');
    for (const key of [...this.storage.getAllKeys(), ...this.failedWritesByKey.keys()]) {
      if (key.startsWith(keyPrefix)) this.removeRecord(type, key.slice(keyPrefix.length));
    }
  }

  retryFailedWrites(): void {
    for (const write of this.failedWritesByKey.values()) this.tryApplyWrite(write);
  }

  private applyOrQueueWrite(write: RecordWrite): void {
    if (!this.tryApplyWrite(write)) this.failedWritesByKey.set(getKey(write.type, write.id), write);
  }

  private tryApplyWrite({ type, id, value }: RecordWrite): boolean {
    const key = getKey(type, id);
    try {
      if (value === undefined) {
        this.removeBackups(key);
        this.storage.removeKey(key);
      } else {
        this.backUpInvalidValue(type, id);
        this.storage.setString(key, value);
      }
    } catch {
      return false;
    }
    this.failedWritesByKey.delete(key);
    return true;
  }

  private backUpInvalidValue(type: RecordType, id: string): void {
    const key = getKey(type, id);
    const storedValue = this.storage.getString(key);
    if (storedValue !== undefined && parseRecord(type, id, storedValue) === undefined) {
      this.storage.setString(getBackupKey(key, this.countBackups(key)), storedValue);
    }
  }

  // Last index first, so that a termination leaves no gap for `countBackups` to stop at.
  private removeBackups(key: string): void {
    for (let index = this.countBackups(key) - 1; index >= 0; index--) {
      this.storage.removeKey(getBackupKey(key, index));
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
