import { reaction } from 'mobx';
import { useEffect, useMemo, useState } from 'react';
import type { ManualGesture } from 'react-native-gesture-handler';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Stroke } from '../../../domain/ink/stroke';
import { formatSmoothPath } from '../../../domain/touch/formatSmoothPath';
import { type GlyphViewport, toGlyphStroke } from '../../../domain/touch/glyphViewport';
import { getDrawingPointer, type TrackedPointer } from '../../../domain/touch/pointerTracking';
import type { CanvasStore } from '../../../stores/levelPlay/CanvasStore';

import { createDrawingGesture } from './createDrawingGesture';
import { useRestTimeout } from './useRestTimeout';

/** A React commit reaches the screen a few frames later, so both layers show a stroke this long. */
const HANDOVER_OVERLAP_MS = 80;

interface DrawingGesture {
  readonly gesture: ManualGesture;
  /** The stroke in progress, and finished strokes that the static layer may not show yet, in dp. */
  readonly livePathData: DerivedValue<string>;
}

export function useDrawingGesture(canvas: CanvasStore, viewport: GlyphViewport): DrawingGesture {
  const pointers = useSharedValue<readonly TrackedPointer[]>([]);
  const pendingStrokes = useSharedValue<readonly Stroke[]>([]);
  /** The timestamp of the last point that the store has received. */
  const [committedTime, setCommittedTime] = useState<number>();

  const gesture = useMemo(
    () =>
      createDrawingGesture({
        pointers,
        pendingStrokes,
        onTouchBegin: () => canvas.beginTouch(),
        onTouchEnd: (stroke) => {
          canvas.endTouch(stroke && toGlyphStroke(stroke, viewport));
          if (stroke !== null) setCommittedTime(stroke.at(-1)?.t);
        },
      }),
    [canvas, pendingStrokes, pointers, viewport],
  );

  useEffect(() => {
    if (committedTime === undefined) return;
    const removeCommittedStrokes = (): void => {
      'worklet';
      pendingStrokes.set(
        pendingStrokes.get().filter((stroke) => stroke.some(({ t }) => t > committedTime)),
      );
    };
    const timer = setTimeout(() => scheduleOnUI(removeCommittedStrokes), HANDOVER_OVERLAP_MS);
    return () => clearTimeout(timer);
  }, [committedTime, pendingStrokes]);

  useEffect(
    () =>
      reaction(
        () => canvas.interruptedTouchCount,
        () => pointers.set([]),
      ),
    [canvas, pointers],
  );

  useRestTimeout(canvas, pointers);

  const livePathData = useDerivedValue(() => {
    const liveStroke = getDrawingPointer(pointers.get())?.stroke ?? [];
    return [...pendingStrokes.get(), liveStroke].map((stroke) => formatSmoothPath(stroke)).join('');
  });

  return { gesture, livePathData };
}
