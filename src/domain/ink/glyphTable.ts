import { getCharacterEntry } from './getCharacterEntry';
import glyphsByCharacter from './glyphs.json';

export interface Glyph {
  /** The glyph spans x from 0 to `width`, in glyph units. */
  readonly width: number;
  /** SVG center-line paths, in writing order and direction. */
  readonly strokePaths: readonly string[];
}

/** The y coordinates of the ruled lines, in glyph units. */
export const RULED_LINES = { top: 0, midline: 50, baseline: 100, descender: 150 } as const;

const glyphTable: Readonly<Record<string, Glyph>> = glyphsByCharacter;

export const glyphCharacters: readonly string[] = Object.keys(glyphTable);

export function getGlyph(character: string): Glyph {
  return getCharacterEntry(glyphTable, character);
}
