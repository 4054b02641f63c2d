export type CategoryId =
  'alphabet' | 'numbers' | 'colors' | 'animals' | 'outdoors' | 'hospital' | 'school';

export interface Category {
  readonly id: CategoryId;
  /** Key into `categoryNames`. */
  readonly nameKey: CategoryId;
  /** A picture name, or a value from `createGlyphIconAsset`. */
  readonly iconAsset: string;
  readonly order: number;
  readonly isFreePartial: boolean;
}

/** Selects how a level is pictured, introduced and matched. Every kind has the same stages. */
export type LevelKind = 'letter' | 'number' | 'color' | 'word' | 'custom';

export interface Level {
  /** `<categoryId>-<lower-case word>` for a built-in level, or the id of a custom word. */
  readonly id: string;
  /** A `CategoryId`, or the id of a custom list. */
  readonly categoryId: string;
  readonly kind: LevelKind;
  readonly word: string;
  /** Key into `pictures`. A hex color for the kind `color`, and empty for the kind `custom`. */
  readonly pictureAsset: string;
  readonly order: number;
  readonly isFree: boolean;
  /** The example word of a letter, such as "ball" for B. */
  readonly keyword: string | null;
  /** The text that the voice says in place of `word`, such as "twelve" for 12. */
  readonly spokenAs: string | null;
  /** Homophones and child pronunciations that count as saying `word`. */
  readonly acceptedTranscripts: readonly string[];
}
