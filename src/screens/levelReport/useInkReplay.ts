import { useEffect, useState } from 'react';

import type { Stroke } from '../../domain/ink/stroke';

import { getInkAtTime } from './getInkAtTime';

interface InkReplay {
  /** All of the strokes, except during a replay. */
  readonly visibleStrokes: readonly Stroke[];
  readonly startReplay: () => void;
}

/** Replays `strokes`, whose timestamps start at 0, at the speed that they were drawn. */
export function useInkReplay(strokes: readonly Stroke[]): InkReplay {
  const [clock, setClock] = useState({ startedAtMs: 0, elapsedMs: Infinity });
  const durationMs = strokes.at(-1)?.at(-1)?.t ?? 0;

  useEffect(() => {
    if (clock.elapsedMs >= durationMs) return undefined;
    const frameId = requestAnimationFrame(() =>
      setClock({ ...clock, elapsedMs: Date.now() - clock.startedAtMs }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [clock, durationMs]);

  return {
    visibleStrokes: getInkAtTime(strokes, clock.elapsedMs),
    startReplay: () => setClock({ startedAtMs: Date.now(), elapsedMs: 0 }),
  };
}
