import { memo, type ReactElement } from 'react';

import { GlyphPath } from '../../../components/GlyphPath';
import { StrokePath } from '../../../components/StrokePath';
import { colors } from '../../../components/theme';
import { getDistance } from '../../../domain/ink/geometry/getDistance';
import { resampleStroke } from '../../../domain/ink/geometry/resampleStroke';
import { getGuideStrokes } from '../../../domain/ink/getGuideStrokes';
import type { Point } from '../../../domain/ink/stroke';
import { formatSmoothPath } from '../../../domain/touch/formatSmoothPath';
import type { GuideStyle } from '../../../domain/writing/writeHelp';

import { canvasColors, GUIDE_WIDTH } from './canvasStyle';

/** In glyph units. */
const DOT_SPACING = 8.4;
const DOT_DIAMETER = 4.4;
const MIN_DOT_DISTANCE = 6;

const guideColors = {
  faint: colors.faintGuide,
  dark: canvasColors.darkGuide,
  dotted: canvasColors.dottedGuide,
  matched: canvasColors.matchedGuide,
};

interface GlyphGuideProps {
  readonly character: string;
  readonly variant: GuideStyle | 'matched';
}

export const GlyphGuide = memo(function GlyphGuide({
  character,
  variant,
}: GlyphGuideProps): ReactElement | null {
  if (variant === 'hidden') return null;
  return (
    <>
      <GlyphPath
        testID={`${variant}-guide`}
        character={character}
        stroke={guideColors[variant]}
        strokeWidth={GUIDE_WIDTH}
      />
      {variant === 'dotted' && (
        <StrokePath d={formatDotsPath(character)} stroke={colors.text} strokeWidth={DOT_DIAMETER} />
      )}
    </>
  );
});

/** A dash pattern would print overlapping dots where the guide retraces or crosses itself. */
function formatDotsPath(character: string): string {
  const dots: Point[] = [];
  for (const stroke of getGuideStrokes(character)) {
    for (const point of resampleStroke(stroke, DOT_SPACING)) {
      if (dots.every((dot) => getDistance(dot, point) >= MIN_DOT_DISTANCE)) dots.push(point);
    }
  }
  return dots.map((dot) => formatSmoothPath([dot])).join('');
}
