import type { Level } from './level';

/** A built-in category or a custom list. */
export interface LevelCollection {
  readonly id: string;
  readonly kind: 'category' | 'list';
  readonly name: string;
  /** The position among the collections of the same kind. */
  readonly order: number;
  /** A category's `iconAsset`. Null for a list, which is shown by its color and initial. */
  readonly iconAsset: string | null;
  readonly levels: readonly Level[];
}
