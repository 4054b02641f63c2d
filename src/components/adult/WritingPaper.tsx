import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { getInkBounds } from '../../domain/ink/geometry/getInkBounds';
import { RULED_LINES } from '../../domain/ink/glyphTable';
import type { Stroke } from '../../domain/ink/stroke';
import { formatInkPath } from '../formatInkPath';
import { colors, radii } from '../theme';

/** In glyph units. */
const STROKE_WIDTH = 9;
const MARGIN = 22;
const RULE_OVERHANG = 600;
/** As a fraction of the ink's width, so that a long word also stays clear of the sides. */
const MIN_SIDE_MARGIN_RATIO = 0.07;

interface WritingPaperProps {
  readonly word: string;
  /** Drawn in ink. */
  readonly strokes: readonly Stroke[];
  /** Drawn in gray, under `strokes`. */
  readonly faintStrokes?: readonly Stroke[];
  readonly height: number;
}

/** One line of writing on ruled paper, scaled to fit `height` and the parent view's width. */
export function WritingPaper({
  word,
  strokes,
  faintStrokes = [],
  height,
}: WritingPaperProps): ReactElement {
  const bounds = getInkBounds([...faintStrokes, ...strokes]);
  const sideMargin = Math.max(MARGIN, bounds.width * MIN_SIDE_MARGIN_RATIO);
  // Every lower-case word has room for descenders, so that "cat" and "dog" have the same scale.
  const minBottom = /[a-z]/.test(word) ? RULED_LINES.descender : RULED_LINES.baseline;
  const left = bounds.minX - sideMargin;
  const width = bounds.width + 2 * sideMargin;
  const top = Math.min(bounds.minY, RULED_LINES.top) - MARGIN;
  const bottom = Math.max(bounds.minY + bounds.height, minBottom) + MARGIN;
  // The view can be wider than the view box, so the rules extend beyond the box.
  const formatRule = (y: number): string =>
    `M${left - RULE_OVERHANG} ${y}h${width + 2 * RULE_OVERHANG}`;

  return (
    <View style={styles.paper}>
      <Svg width="100%" height={height} viewBox={`${left} ${top} ${width} ${bottom - top}`}>
        <G stroke={colors.border} strokeWidth={2}>
          <Path d={formatRule(RULED_LINES.top) + formatRule(RULED_LINES.baseline)} />
          <Path d={formatRule(RULED_LINES.midline)} strokeDasharray="8 8" />
        </G>
        <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
          <Path d={formatInkPath(faintStrokes)} stroke={colors.surfaceEdge} />
          {strokes.length > 0 && (
            <Path testID="sample-ink" d={formatInkPath(strokes)} stroke={colors.ink} />
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    borderRadius: radii.control,
    backgroundColor: colors.adultBackground,
    overflow: 'hidden',
  },
});
