import type { InkPoint, Point, Stroke } from '../ink/stroke';

// Decides which pointer draws. Distances are in dp. Every function is a worklet, and a worklet
// captures its callees when it is defined, so each function follows the ones that it calls.

/** A resting palm jitters by less than this. */
const MIN_DRAWING_DISPLACEMENT = 12;
/** A palm can roll this far as it lands, so a pointer that moves farther replaces a shorter one. */
const EXCLUSIVE_DISPLACEMENT = 32;
const MIN_POINT_SPACING = 2;
const MAX_TAP_DURATION_MS = 1000;
/** Pointers that go down within this interval are parts of one hand, not taps. */
const SIMULTANEOUS_DOWN_MS = 120;
/** A longer stroke is split, which bounds the work for each touch move. */
export const MAX_STROKE_POINT_COUNT = 400;

/** A pointer that is drawing or may start to. Any other pointer is untracked and has no effect. */
export interface TrackedPointer {
  readonly id: number;
  readonly origin: InkPoint;
  readonly stroke: Stroke;
  /** The greatest distance from `origin` so far. */
  readonly displacement: number;
  /** False once another pointer has landed with it, landed after it or drawn beside it. */
  readonly canTap: boolean;
  /** True once it has stayed still through a timeout or another pointer's tap, until it draws. */
  readonly isResting: boolean;
}

interface PointerUpdate {
  readonly pointers: readonly TrackedPointer[];
  readonly finishedStroke: Stroke | null;
}

export type PointerReducer = (
  pointers: readonly TrackedPointer[],
  id: number,
  point: InkPoint,
) => PointerUpdate;

function getDisplacement(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getDrawingPointer(pointers: readonly TrackedPointer[]): TrackedPointer | undefined {
  'worklet';
  return pointers
    .filter(({ displacement, isResting }) => !isResting && displacement >= MIN_DRAWING_DISPLACEMENT)
    .sort((first, second) => second.displacement - first.displacement)[0];
}

export function hasActivePointer(pointers: readonly TrackedPointer[]): boolean {
  'worklet';
  return pointers.some(({ isResting }) => !isResting);
}

/** Marks every pointer as resting, unless one is drawing. */
export function markPointersResting(
  pointers: readonly TrackedPointer[],
): readonly TrackedPointer[] {
  'worklet';
  if (getDrawingPointer(pointers) !== undefined) return pointers;
  return pointers.map((pointer) => ({ ...pointer, isResting: true }));
}

export const addPointer: PointerReducer = (pointers, id, point) => {
  'worklet';
  if (pointers.some(({ displacement }) => displacement >= EXCLUSIVE_DISPLACEMENT)) {
    return { pointers, finishedStroke: null };
  }
  const canTap = pointers.every(({ origin }) => point.t - origin.t > SIMULTANEOUS_DOWN_MS);
  const others = pointers.map((other) => ({ ...other, canTap: false }));
  const pointer = { id, origin: point, stroke: [point], displacement: 0, canTap, isResting: false };
  return { pointers: [...others, pointer], finishedStroke: null };
};

export const movePointer: PointerReducer = (pointers, id, point) => {
  'worklet';
  const pointer = pointers.find((candidate) => candidate.id === id);
  const lastPoint = pointer?.stroke.at(-1);
  if (!pointer || !lastPoint || getDisplacement(lastPoint, point) < MIN_POINT_SPACING) {
    return { pointers, finishedStroke: null };
  }

  const displacement = Math.max(pointer.displacement, getDisplacement(pointer.origin, point));
  const isFull = pointer.stroke.length === MAX_STROKE_POINT_COUNT;
  const stroke = isFull ? [lastPoint, point] : [...pointer.stroke, point];
  const movedPointer = { ...pointer, stroke, displacement };
  if (displacement >= EXCLUSIVE_DISPLACEMENT) {
    return {
      pointers: [{ ...movedPointer, isResting: false }],
      finishedStroke: isFull ? pointer.stroke : null,
    };
  }
  const isAdvancing =
    displacement >= MIN_DRAWING_DISPLACEMENT && displacement > pointer.displacement;
  return {
    pointers: pointers.map((other) =>
      other === pointer ? movedPointer : { ...other, canTap: other.canTap && !isAdvancing },
    ),
    finishedStroke: null,
  };
};

/** Keeps the ink of a drawing pointer, so that a system interruption erases nothing. */
export const cancelPointer: PointerReducer = (pointers, id) => {
  'worklet';
  const drawingPointer = getDrawingPointer(pointers);
  return drawingPointer?.id === id
    ? { pointers: [], finishedStroke: drawingPointer.stroke }
    : { pointers: pointers.filter((other) => other.id !== id), finishedStroke: null };
};

export const releasePointer: PointerReducer = (pointers, id, point) => {
  'worklet';
  const pointer = pointers.find((candidate) => candidate.id === id);
  const isTap =
    pointer?.canTap === true &&
    pointer.displacement < MIN_DRAWING_DISPLACEMENT &&
    point.t - pointer.origin.t <= MAX_TAP_DURATION_MS;
  if (!isTap) return cancelPointer(pointers, id, point);

  const others = pointers.filter((other) => other !== pointer);
  return {
    pointers: others.map((other) => ({ ...other, isResting: true })),
    finishedStroke: [pointer.origin],
  };
};
