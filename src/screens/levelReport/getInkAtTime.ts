import type { Stroke } from '../../domain/ink/stroke';

/** Returns the part of `strokes` that had been drawn at `timeMs`. */
export function getInkAtTime(strokes: readonly Stroke[], timeMs: number): Stroke[] {
  return strokes
    .map((stroke) => getStrokeAtTime(stroke, timeMs))
    .filter(({ length }) => length > 0);
}

// A stored straight line has only its two ends, so the finger's position is interpolated.
function getStrokeAtTime(stroke: Stroke, timeMs: number): Stroke {
  const drawnPoints = stroke.filter(({ t }) => t <= timeMs);
  const previous = drawnPoints.at(-1);
  const next = stroke[drawnPoints.length];
  if (previous === undefined || next === undefined) return drawnPoints;

  const fraction = (timeMs - previous.t) / (next.t - previous.t);
  const x = previous.x + (next.x - previous.x) * fraction;
  const y = previous.y + (next.y - previous.y) * fraction;
  return [...drawnPoints, { x, y, t: timeMs }];
}
