/** The bars of I and J and the stem of u, as indexes into the guide's strokes. */
const OPTIONAL_STROKE_INDEXES: Readonly<Record<string, readonly number[]>> = {
  I: [1, 2],
  J: [1],
  u: [1],
};

const DOTTED_CHARACTERS = 'ij';
const DOT_STROKE_INDEX = 1;

/** Characters whose mirror image reads as the same character. */
const SYMMETRIC_CHARACTERS = 'AHIMOTUVWXYilmnotuvwx018';

export function isStrokeRequired(character: string, strokeIndex: number): boolean {
  return !OPTIONAL_STROKE_INDEXES[character]?.includes(strokeIndex);
}

export function isDotted(character: string): boolean {
  return DOTTED_CHARACTERS.includes(character);
}

export function isDotStroke(character: string, strokeIndex: number): boolean {
  return isDotted(character) && strokeIndex === DOT_STROKE_INDEX;
}

export function isSymmetric(character: string): boolean {
  return SYMMETRIC_CHARACTERS.includes(character);
}
