import { recordSchemas, type RecordType, type StoredRecords } from './storageSchema';

type IdCheck<Type extends RecordType> = (record: StoredRecords[Type], id: string) => boolean;

/** These records repeat the id of their key. One that disagrees could not be opened or deleted. */
const idChecks: { readonly [Type in RecordType]?: IdCheck<Type> } = {
  progress: (progress, id) => progress.levelId === id,
  wordList: (list, id) => list.id === id && list.words.every((word) => word.listId === id),
};

/** Returns undefined unless `value` is the JSON of a valid record of `type` that belongs to `id`. */
export function parseRecord<Type extends RecordType>(
  type: Type,
  id: string,
  value: string | undefined,
): StoredRecords[Type] | undefined {
  if (value === undefined) return undefined;
  try {
    const record = recordSchemas[type].parse(JSON.parse(value));
    const hasMatchingIds = idChecks[type]?.(record, id) ?? true;
    return hasMatchingIds ? record : undefined;
  } catch {
    return undefined;
  }
}
