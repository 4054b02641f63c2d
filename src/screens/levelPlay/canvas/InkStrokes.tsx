import { memo, type ReactElement } from 'react';

import { StrokePath } from '../../../components/StrokePath';
import type { Stroke } from '../../../domain/ink/stroke';
import { formatSmoothPath } from '../../../domain/touch/formatSmoothPath';

import { INK_WIDTH } from './canvasStyle';

interface InkStrokesProps {
  readonly testID?: string;
  readonly strokes: readonly Stroke[];
  readonly color: string;
}

export const InkStrokes = memo(function InkStrokes({
  testID,
  strokes,
  color,
}: InkStrokesProps): ReactElement {
  return (
    <>
      {strokes.map((stroke, index) => (
        <StrokePath
          key={index}
          testID={testID}
          d={formatSmoothPath(stroke)}
          stroke={color}
          strokeWidth={INK_WIDTH}
        />
      ))}
    </>
  );
});
