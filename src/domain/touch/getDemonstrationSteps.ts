import { resampleStroke } from '../ink/geometry/resampleStroke';
import { getGuideStrokes } from '../ink/getGuideStrokes';
import type { Point } from '../ink/stroke';

/** In glyph units. The hand moves faster between strokes than along them. */
const DRAWING_STEP_LENGTH = 1;
const TRAVEL_STEP_LENGTH = 2.5;
const PAUSE_STEP_COUNT = 20;

export interface DemonstrationStep extends Point {
  /** True if the fingertip draws on its way from the previous step to this one. */
  readonly isDrawing: boolean;
}

/** Returns the positions of a fingertip that writes `character`, at equal time intervals. */
export function getDemonstrationSteps(character: string): readonly DemonstrationStep[] {
  const strokes = getGuideStrokes(character);
  return strokes.flatMap((stroke, index) => {
    const start = stroke.slice(0, 1);
    const previousEnd = strokes[index - 1]?.slice(-1) ?? [];
    const travel = resampleStroke([...previousEnd, ...start], TRAVEL_STEP_LENGTH);
    const drawing = resampleStroke(stroke, DRAWING_STEP_LENGTH);
    return [...createSteps(travel, false), ...createSteps(drawing, true)];
  });
}

/** The last point repeats, so the hand pauses before and after each stroke. */
function createSteps(points: readonly Point[], isDrawing: boolean): DemonstrationStep[] {
  const pause = Array.from({ length: PAUSE_STEP_COUNT }, () => points.slice(-1)).flat();
  return [...points, ...pause].map(({ x, y }) => ({ x, y, isDrawing }));
}
