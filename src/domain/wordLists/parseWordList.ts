import { normalizeWord, removeInvisibleCharacters } from './normalizeWord';

const LINE_END_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]/;
/** Tabs, commas and semicolons, with their full-width, ideographic and Arabic forms. */
const SEPARATOR_PATTERN = /[\t,;\uFF0C\uFF1B\u3001\u060C\u061B]/;

// Each pattern with a repetition is anchored at the start, which keeps parsing linear in time.
const MARKER_PATTERNS = [
  // Bullets. U+F0A7 and U+F0B7 are the ones that Microsoft Word copies.
  /^[•◦‣⁃∙·●○■□▪▫◆►▸➢➤→✓✔☐★\u30FB\uF0A7\uF0B7]\uFE0F?/,
  // A dash or an asterisk, but not the start of "-5", "---" or "*cat*".
  /^[-–—](?![-–—\d])/,
  /^\*(?=\s|[^*]*$)/,
  // "1.", "1)", "1.)", "1:" and "1 -" before an entry, but not the start of "1.5" or a lone "12.".
  /^\d{1,3}(?:\.\)|[.):\uFF0E\uFF09]| ?[-–] )(?!\d)(?=\s*[^\s,;])/,
  // "(1)", "(a)" and "a)" before an entry.
  /^(?:\(\d{1,3}|\(?[a-z])\)(?=\s*[^\s,;])/i,
];
const LETTER_MARKER_PATTERN = /^[a-z]\.\s(?=\s*[^\s,;])/i;

/** A quoted cell can span several entries, so each double quote is optional. */
const DOUBLE_QUOTED_PATTERN = /^["“”„«]?([^"“”„«»]*)["“”»]?$/;
/** Both quotes are required, because one alone is an apostrophe. */
const SINGLE_QUOTED_PATTERN = /^['‘](.*)['’]$/;
/** The only full stop of an entry, so that "U.S.A." and "wait..." stay as they are. */
const FINAL_FULL_STOP_PATTERN = /^([^.]*)[.\u3002]$/;
/** A comma inside a closing quote, as in: “cat,” “dog” */
const QUOTED_COMMA_PATTERN = /,(["”])(?=\s)/g;

/**
 * Splits pasted text into entries and removes its list formatting. It does not validate: an
 * invalid or repeated entry is returned as written, so that the editor can show its error.
 */
export function parseWordList(text: string): string[] {
  const lines = removeInvisibleCharacters(text)
    .replace(QUOTED_COMMA_PATTERN, '$1,')
    .split(LINE_END_PATTERN)
    .map((line) => line.trim());
  const markerPatterns = isLetteredList(lines)
    ? [...MARKER_PATTERNS, LETTER_MARKER_PATTERN]
    : MARKER_PATTERNS;

  // A line loses its marker before it is split, because a word processor puts a tab after "1.".
  return lines
    .flatMap((line) => removeMarker(line, markerPatterns).split(SEPARATOR_PATTERN))
    .map((cell) => removePunctuation(removeMarker(normalizeWord(cell), markerPatterns)))
    .filter((entry) => entry !== '');
}

/** "J. Smith" starts with an initial, unless the list counts "a.", "b.". */
function isLetteredList(lines: readonly string[]): boolean {
  return [/^a\.\s/i, /^b\.\s/i].every((pattern) => lines.some((line) => pattern.test(line)));
}

function removeMarker(text: string, markerPatterns: readonly RegExp[]): string {
  const pattern = markerPatterns.find((candidate) => candidate.test(text));
  return pattern === undefined ? text : text.replace(pattern, '').trim();
}

/** Removes surrounding quotes, and a final full stop outside or inside them. */
function removePunctuation(entry: string): string {
  return entry
    .replace(FINAL_FULL_STOP_PATTERN, '$1')
    .replace(DOUBLE_QUOTED_PATTERN, '$1')
    .replace(SINGLE_QUOTED_PATTERN, '$1')
    .replace(FINAL_FULL_STOP_PATTERN, '$1')
    .trim();
}
