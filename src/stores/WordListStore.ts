import { applyListDraft } from '../domain/wordLists/applyListDraft';
import type { CustomList, ListDraft } from '../domain/wordLists/customList';
import type { IdGenerator } from '../services/IdGenerator';

import { makeStoreObservable } from './makeStoreObservable';
import type { ProgressStore } from './ProgressStore';
import type { RecordStore } from './storage/RecordStore';

/**
 * Storage has no transactions, so a change that drops words first writes their ids to a
 * `pendingDeletion` record. The next launch finishes a deletion that a termination interrupted.
 */
export class WordListStore {
  /** Oldest first. */
  lists: readonly CustomList[];

  constructor(
    private readonly records: RecordStore,
    private readonly progress: ProgressStore,
    private readonly idGenerator: IdGenerator,
  ) {
    this.lists = [...records.readAllRecords('wordList').values()].sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
        (first.id < second.id ? -1 : 1),
    );
    makeStoreObservable(this);
  }

  findList(listId: string | null): CustomList | undefined {
    return this.lists.find((list) => list.id === listId);
  }

  /** Returns false if the write fails, and then changes nothing. */
  saveList(draft: ListDraft): boolean {
    const previousList = this.findList(draft.id);
    const list = applyListDraft(draft, {
      previousList,
      createId: () => this.idGenerator.createUuid(),
      savedAt: new Date().toISOString(),
    });
    const droppedWordIds = excludeWordsOfList(getWordIds(previousList), list);

    this.beginDeletion(list.id, droppedWordIds);
    if (!this.records.tryWriteRecord('wordList', list.id, list)) return false;
    this.lists =
      previousList === undefined
        ? [...this.lists, list]
        : this.lists.map((other) => (other === previousList ? list : other));
    this.finishDeletion(list.id, droppedWordIds);
    return true;
  }

  deleteList(listId: string): void {
    const wordIds = getWordIds(this.findList(listId));
    this.beginDeletion(listId, wordIds);
    this.records.removeRecord('wordList', listId);
    this.lists = this.lists.filter((list) => list.id !== listId);
    this.finishDeletion(listId, wordIds);
  }

  finishInterruptedDeletions(): void {
    for (const [listId, wordIds] of this.records.readAllRecords('pendingDeletion')) {
      this.finishDeletion(listId, wordIds);
    }
  }

  // A failed write does not block the deletion: on a full device, deleting is what frees space.
  private beginDeletion(listId: string, wordIds: readonly string[]): void {
    if (wordIds.length > 0) this.records.tryWriteRecord('pendingDeletion', listId, wordIds);
  }

  private finishDeletion(listId: string, wordIds: readonly string[]): void {
    for (const wordId of excludeWordsOfList(wordIds, this.findList(listId))) {
      this.progress.removeLevel(wordId);
    }
    this.records.removeRecord('pendingDeletion', listId);
  }
}

function getWordIds(list: CustomList | undefined): string[] {
  return list?.words.map((word) => word.id) ?? [];
}

function excludeWordsOfList(wordIds: readonly string[], list: CustomList | undefined): string[] {
  const keptWordIds = new Set(getWordIds(list));
  return wordIds.filter((wordId) => !keptWordIds.has(wordId));
}
