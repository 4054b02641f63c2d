import {
  addPointer,
  MAX_STROKE_POINT_COUNT,
  movePointer,
  type PointerReducer,
  releasePointer,
  type TrackedPointer,
} from '../../../src/domain/touch/pointerTracking';

const FINGER_ID = 0;
const PALM_ID = 1;

type PointerEvent = readonly [reducer: PointerReducer, id: number, x: number, timeMs: number];

/** Returns the x coordinates of each stroke that `events` finish. */
function getFinishedStrokes(events: readonly PointerEvent[]): number[][] {
  let pointers: readonly TrackedPointer[] = [];
  return events.flatMap(([reducePointers, id, x, t]) => {
    const update = reducePointers(pointers, id, { x, y: 0, t });
    pointers = update.pointers;
    return update.finishedStroke ? [update.finishedStroke.map((point) => point.x)] : [];
  });
}

test('starts a stroke at the touch-down point, before the pointer counts as moving', () => {
  const strokes = getFinishedStrokes([
    [addPointer, FINGER_ID, 0, 0],
    [movePointer, FINGER_ID, 5, 10],
    [movePointer, FINGER_ID, 50, 20],
    [releasePointer, FINGER_ID, 50, 30],
  ]);

  expect(strokes).toEqual([[0, 5, 50]]);
});

test('omits a point that is next to the previous one', () => {
  const strokes = getFinishedStrokes([
    [addPointer, FINGER_ID, 0, 0],
    [movePointer, FINGER_ID, 50, 10],
    [movePointer, FINGER_ID, 51, 20],
    [releasePointer, FINGER_ID, 51, 30],
  ]);

  expect(strokes).toEqual([[0, 50]]);
});

test('leaves no ink for a palm that rests and lifts', () => {
  const strokes = getFinishedStrokes([
    [addPointer, PALM_ID, 300, 0],
    [movePointer, PALM_ID, 306, 500],
    [releasePointer, PALM_ID, 306, 3000],
  ]);

  expect(strokes).toEqual([]);
});

test('gives the stroke to a finger that moves farther than a rolling palm', () => {
  const strokes = getFinishedStrokes([
    [addPointer, PALM_ID, 300, 0],
    [movePointer, PALM_ID, 320, 100],
    [addPointer, FINGER_ID, 0, 500],
    [movePointer, FINGER_ID, 50, 600],
    [releasePointer, PALM_ID, 320, 700],
    [releasePointer, FINGER_ID, 50, 800],
  ]);

  expect(strokes).toEqual([[0, 50]]);
});

test('makes a dot for a tap beside a resting palm', () => {
  const strokes = getFinishedStrokes([
    [addPointer, PALM_ID, 300, 0],
    [addPointer, FINGER_ID, 10, 500],
    [releasePointer, FINGER_ID, 10, 600],
    [releasePointer, PALM_ID, 300, 700],
  ]);

  expect(strokes).toEqual([[10]]);
});

test('makes no dot for a palm that lifts just after the finger lands', () => {
  const strokes = getFinishedStrokes([
    [addPointer, PALM_ID, 300, 0],
    [addPointer, FINGER_ID, 0, 300],
    [releasePointer, PALM_ID, 300, 400],
    [movePointer, FINGER_ID, 50, 500],
    [releasePointer, FINGER_ID, 50, 600],
  ]);

  expect(strokes).toEqual([[0, 50]]);
});

test('keeps a stroke that has just begun when a palm brushes the canvas', () => {
  const strokes = getFinishedStrokes([
    [addPointer, FINGER_ID, 0, 0],
    [movePointer, FINGER_ID, 20, 200],
    [addPointer, PALM_ID, 300, 300],
    [movePointer, FINGER_ID, 25, 350],
    [releasePointer, PALM_ID, 300, 400],
    [movePointer, FINGER_ID, 50, 500],
    [releasePointer, FINGER_ID, 50, 600],
  ]);

  expect(strokes).toEqual([[0, 20, 25, 50]]);
});

test('still draws with a finger that was waiting while another pointer tapped', () => {
  const strokes = getFinishedStrokes([
    [addPointer, FINGER_ID, 0, 0],
    [addPointer, PALM_ID, 300, 300],
    [releasePointer, PALM_ID, 300, 400],
    [movePointer, FINGER_ID, 50, 500],
    [releasePointer, FINGER_ID, 50, 600],
  ]);

  expect(strokes).toContainEqual([0, 50]);
});

test('makes no dots for two pointers that land together', () => {
  const strokes = getFinishedStrokes([
    [addPointer, PALM_ID, 300, 0],
    [addPointer, FINGER_ID, 250, 20],
    [releasePointer, FINGER_ID, 250, 200],
    [releasePointer, PALM_ID, 300, 220],
  ]);

  expect(strokes).toEqual([]);
});

test('splits a very long stroke into connected parts of bounded length', () => {
  const moves = Array.from({ length: MAX_STROKE_POINT_COUNT + 50 }, (_, index): PointerEvent => [
    movePointer,
    FINGER_ID,
    5 * (index + 1),
    index,
  ]);

  const [firstPart, secondPart] = getFinishedStrokes([
    [addPointer, FINGER_ID, 0, 0],
    ...moves,
    [releasePointer, FINGER_ID, 0, moves.length],
  ]);

  expect(firstPart).toHaveLength(MAX_STROKE_POINT_COUNT);
  expect(secondPart?.[0]).toBe(firstPart?.at(-1));
});
