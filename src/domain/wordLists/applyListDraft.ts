import type { CustomList, ListDraft, WordDraft } from './customList';

interface DraftContext {
  /** The stored list that the draft edits, if there is one. */
  readonly previousList: CustomList | undefined;
  readonly createId: () => string;
  /** ISO datetime. */
  readonly savedAt: string;
}

/** A respelled word gets a new id, and so starts without progress. Case is not spelling. */
export function applyListDraft(draft: ListDraft, context: DraftContext): CustomList {
  const { previousList, createId, savedAt } = context;
  const listId = previousList?.id ?? createId();

  const getWordId = ({ id, text }: WordDraft): string => {
    const previousWord = previousList?.words.find((word) => word.id === id);
    return previousWord?.text.toLowerCase() === text.toLowerCase() ? previousWord.id : createId();
  };

  return {
    id: listId,
    name: draft.name,
    createdAt: previousList?.createdAt ?? savedAt,
    updatedAt: savedAt,
    words: draft.words.map((word, order) => ({
      id: getWordId(word),
      listId,
      text: word.text,
      spokenAs: word.spokenAs,
      order,
    })),
  };
}
