/** The soft hyphen, zero-width characters, bidirectional marks and the byte order mark. */
const INVISIBLE_PATTERN = /[\u00AD\u061C\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Removes invisible characters, trims, collapses inner whitespace and composes accents. */
export function normalizeWord(text: string): string {
  return removeInvisibleCharacters(text).replace(/\s+/g, ' ').trim().normalize('NFC');
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Two words, or two list names, are duplicates if their keys are equal. */
export function getComparisonKey(text: string): string {
  return normalizeWord(text).toLowerCase();
}
