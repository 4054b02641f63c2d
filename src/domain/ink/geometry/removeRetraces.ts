import type { InkPoint, Point, Stroke } from '../stroke';

import { getInkLength } from './getInkLength';
import { resampleStroke } from './resampleStroke';

// In glyph units.
const CELL_SIZE = 5;
const MIN_POINT_SPACING = 4;

const MAX_POINT_COUNT = 3000;
/** The newest points of a stroke do not count as earlier ink, or it would retrace itself. */
const RECENT_POINT_COUNT = 5;
/** A shorter run over earlier ink is a crossing or a joint. */
const MIN_RETRACE_POINT_COUNT = 12;

interface Run {
  readonly isOverInk: boolean;
  readonly points: InkPoint[];
}

/**
 * Drops the parts of `strokes` that only run over earlier ink, which leaves the picture as it was.
 */
export function removeRetraces(strokes: readonly Stroke[]): Stroke[] {
  const spacing = Math.max(MIN_POINT_SPACING, getInkLength(strokes) / MAX_POINT_COUNT);
  const inkedCells = new Set<string>();
  return strokes.flatMap((stroke) =>
    joinNewRuns(splitIntoRuns(resampleStroke(stroke, spacing), inkedCells)),
  );
}

/** Splits `stroke` where it enters or leaves `inkedCells`, and adds its own cells to them. */
function splitIntoRuns(stroke: Stroke, inkedCells: Set<string>): Run[] {
  const runs: Run[] = [];
  stroke.forEach((point, index) => {
    const olderPoint = stroke[index - RECENT_POINT_COUNT];
    if (olderPoint !== undefined) {
      markCells(olderPoint, inkedCells);
    }
    const isOverInk = inkedCells.has(getCellKey(point.x, point.y));
    const run = runs.at(-1);
    if (run?.isOverInk === isOverInk) {
      run.points.push(point);
    } else {
      runs.push({ isOverInk, points: [point] });
    }
  });
  stroke.slice(-RECENT_POINT_COUNT).forEach((point) => markCells(point, inkedCells));
  return runs;
}

function joinNewRuns(runs: readonly Run[]): Stroke[] {
  const pieces: InkPoint[][] = [[]];
  for (const { isOverInk, points } of runs) {
    if (isOverInk && (runs.length === 1 || points.length >= MIN_RETRACE_POINT_COUNT)) {
      pieces.push([]);
    } else {
      pieces.at(-1)?.push(...points);
    }
  }
  return pieces.filter((piece) => piece.length > 0);
}

/** Adds the four cells nearest to a point. */
function markCells({ x, y }: Point, inkedCells: Set<string>): void {
  const margin = CELL_SIZE / 2;
  inkedCells
    .add(getCellKey(x - margin, y - margin))
    .add(getCellKey(x + margin, y - margin))
    .add(getCellKey(x - margin, y + margin))
    .add(getCellKey(x + margin, y + margin));
}

function getCellKey(x: number, y: number): string {
  return `${Math.floor(x / CELL_SIZE)},${Math.floor(y / CELL_SIZE)}`;
}
