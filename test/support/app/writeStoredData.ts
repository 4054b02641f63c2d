import type { Progress } from '../../../src/domain/progress/progress';
import type { WritingSample } from '../../../src/domain/progress/writingSample';
import { NO_ENTITLEMENT } from '../../../src/domain/purchase/entitlement';
import type { Entitlement } from '../../../src/domain/purchase/entitlement';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import type { Settings } from '../../../src/domain/settings/settings';
import type { CustomList } from '../../../src/domain/wordLists/customList';
import type { KeyValueStorage } from '../../../src/services/KeyValueStorage';
import { RecordStore } from '../../../src/stores/storage/RecordStore';
import { SINGLETON_ID } from '../../../src/stores/storage/storageSchema';

const STORED_AT = '2026-03-14T12:00:00.000Z';

const OWNED_ENTITLEMENT: Entitlement = {
  ...NO_ENTITLEMENT,
  fullUnlock: true,
  state: 'owned',
  verifiedAt: STORED_AT,
};

const THREE_STAR_PROGRESS: Omit<Progress, 'levelId'> = {
  stars: 3,
  completedAt: STORED_AT,
  speakOutcome: 'matched',
  speakAttempts: 1,
  writeOutcome: 'matched',
  writeAttempts: 1,
  mirroredCharacters: [],
};

interface WordListData {
  readonly name: string;
  readonly words: readonly (string | { text: string; spokenAs: string })[];
}

/** What earlier use of the app has left in storage. */
export interface StoredData {
  readonly isOwned?: boolean;
  readonly settings?: Partial<Settings>;
  /** The list "Family" gets the id `list-family`, and its word "Mia" the id `list-family-mia`. */
  readonly wordLists?: readonly WordListData[];
  /** By level id. Omitted fields describe a three-star run. */
  readonly progress?: Readonly<Record<string, Partial<Progress>>>;
  /** By level id. */
  readonly writingSamples?: Readonly<
    Record<string, { first: WritingSample; latest?: WritingSample }>
  >;
  /** Unvalidated values by storage key. */
  readonly rawRecords?: Readonly<Record<string, string>>;
}

export function writeStoredData(storage: KeyValueStorage, data: StoredData): void {
  const records = new RecordStore(storage);
  if (data.isOwned) records.writeRecord('entitlement', SINGLETON_ID, OWNED_ENTITLEMENT);
  if (data.settings) {
    records.writeRecord('settings', SINGLETON_ID, { ...DEFAULT_SETTINGS, ...data.settings });
  }
  for (const list of data.wordLists?.map(createList) ?? []) {
    records.writeRecord('wordList', list.id, list);
  }
  for (const [levelId, progress] of Object.entries(data.progress ?? {})) {
    records.writeRecord('progress', levelId, { ...THREE_STAR_PROGRESS, ...progress, levelId });
  }
  for (const [levelId, { first, latest }] of Object.entries(data.writingSamples ?? {})) {
    records.writeRecord('firstSample', levelId, first);
    if (latest) records.writeRecord('latestSample', levelId, latest);
  }
  for (const [key, value] of Object.entries(data.rawRecords ?? {})) storage.setString(key, value);
}

function createList({ name, words }: WordListData): CustomList {
  const listId = `list-${name.toLowerCase()}`;
  return {
    id: listId,
    name,
    createdAt: STORED_AT,
    updatedAt: STORED_AT,
    words: words.map((word, order) => {
      const { text, spokenAs } = typeof word === 'string' ? { text: word, spokenAs: null } : word;
      return { id: `${listId}-${text.toLowerCase()}`, listId, text, spokenAs, order };
    }),
  };
}
