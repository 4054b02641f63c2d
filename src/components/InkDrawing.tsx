import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { getInkBounds } from '../domain/ink/geometry/getInkBounds';
import type { Stroke } from '../domain/ink/stroke';

import { formatInkPath } from './formatInkPath';
import { StrokePath } from './StrokePath';
import { colors } from './theme';

/** In glyph units. */
const STROKE_WIDTH = 11;

interface InkDrawingProps {
  readonly strokes: readonly Stroke[];
  readonly width: number;
  readonly height: number;
}

/** Draws a child's strokes, scaled to fit and centered in `width` by `height`. */
export function InkDrawing({ strokes, width, height }: InkDrawingProps): ReactElement {
  const bounds = getInkBounds(strokes);
  const viewBox = [
    bounds.minX - STROKE_WIDTH,
    bounds.minY - STROKE_WIDTH,
    bounds.width + 2 * STROKE_WIDTH,
    bounds.height + 2 * STROKE_WIDTH,
  ].join(' ');
  return (
    <Svg width={width} height={height} viewBox={viewBox}>
      <StrokePath d={formatInkPath(strokes)} stroke={colors.ink} strokeWidth={STROKE_WIDTH} />
    </Svg>
  );
}
