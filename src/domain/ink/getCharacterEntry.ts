/** Reads a `table` that has one entry for each glyph. */
export function getCharacterEntry<Entry>(
  table: Readonly<Record<string, Entry>>,
  character: string,
): Entry {
  const entry = table[character];
  if (entry === undefined) {
    throw new RangeError(`character must be one of A-Z, a-z or 0-9, but is "${character}"`);
  }
  return entry;
}
