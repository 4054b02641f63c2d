import { resampleStroke } from './geometry/resampleStroke';
import { getCharacterEntry } from './getCharacterEntry';
import polylinesByCharacter from './guidePolylines.generated.json';
import type { Stroke } from './stroke';

/** In glyph units. */
export const GUIDE_POINT_SPACING = 2;
const POINT_INTERVAL_MS = 16;

const guidePolylines: Readonly<Record<string, readonly number[][][]>> = polylinesByCharacter;

/**
 * Returns the guide of `character` as evenly spaced points, timed like a trace at constant speed.
 */
export function getGuideStrokes(character: string): readonly Stroke[] {
  let pointCount = 0;
  return getCharacterEntry(guidePolylines, character)
    .map((polyline) => polyline.map(([x = 0, y = 0]) => ({ x, y, t: 0 })))
    .map((stroke) => resampleStroke(stroke, GUIDE_POINT_SPACING))
    .map((stroke) => stroke.map(({ x, y }) => ({ x, y, t: POINT_INTERVAL_MS * pointCount++ })));
}
