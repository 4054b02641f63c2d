import type { Stroke } from '../../src/domain/ink/stroke';

/** In glyph units. */
const WOBBLE_AMPLITUDE = 3;
const WOBBLE_PERIODS_MS = [300, 450, 700, 1200, 2000];
const WOBBLE_PHASES = [0, 1, 2, 3, 4, 5];
const SLANTS = [-0.2, 0, 0.2];

/** Returns `guideStrokes` as unsteady fingers trace them: one copy for each wobble and slant. */
export function simulateTraces(guideStrokes: readonly Stroke[]): Stroke[][] {
  return WOBBLE_PERIODS_MS.flatMap((periodMs) =>
    WOBBLE_PHASES.flatMap((phase) =>
      SLANTS.map((slant) =>
        guideStrokes.map((stroke) => distortStroke(stroke, periodMs, phase, slant)),
      ),
    ),
  );
}

function distortStroke(stroke: Stroke, periodMs: number, phase: number, slant: number): Stroke {
  return stroke.map(({ x, y, t }) => {
    const angle = (2 * Math.PI * t) / periodMs;
    return {
      x: x + slant * y + WOBBLE_AMPLITUDE * Math.sin(angle + phase),
      y: y + WOBBLE_AMPLITUDE * Math.sin(angle - phase),
      t,
    };
  });
}
