export interface CustomWord {
  readonly id: string;
  readonly listId: string;
  readonly text: string;
  readonly spokenAs: string | null;
  readonly order: number;
}

export interface CustomList {
  readonly id: string;
  readonly name: string;
  /** ISO datetime. */
  readonly createdAt: string;
  /** ISO datetime. */
  readonly updatedAt: string;
  readonly words: readonly CustomWord[];
}

/** A validated word from the editor. `id` is null for a new word. */
export interface WordDraft {
  readonly id: string | null;
  readonly text: string;
  readonly spokenAs: string | null;
}

/** A validated list from the editor. `id` is null for a new list. */
export interface ListDraft {
  readonly id: string | null;
  readonly name: string;
  readonly words: readonly WordDraft[];
}
