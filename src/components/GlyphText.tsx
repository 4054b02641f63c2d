import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { RULED_LINES } from '../domain/ink/glyphTable';

import { GlyphPath } from './GlyphPath';
import { layOutGlyphText } from './layOutGlyphText';
import { colors } from './theme';

/** In glyph units. */
const STROKE_WIDTHS = { regular: 13, bold: 18 } as const;
/** Room for the curves and tails that overshoot a glyph's nominal box, in glyph units. */
const MARGIN = 4;

interface GlyphTextProps {
  /** Letters, digits and spaces. It wraps at one space if that draws it larger. */
  readonly text: string;
  readonly maxWidth: number;
  readonly maxHeight: number;
  /** Limits the height of a capital, so that words beside each other have the same letter size. */
  readonly maxCapitalHeight?: number;
  readonly color?: string;
  /** Overrides `color` by index into `text`, spaces included. */
  readonly characterColors?: readonly string[];
  readonly weight?: keyof typeof STROKE_WIDTHS;
}

/** Draws `text` in the letter forms that the child writes, as large as the limits allow. */
export const GlyphText = memo(function GlyphText({
  text,
  maxWidth,
  maxHeight,
  maxCapitalHeight = maxHeight,
  color = colors.text,
  characterColors,
  weight = 'regular',
}: GlyphTextProps): ReactElement {
  const strokeWidth = STROKE_WIDTHS[weight];
  const layout = layOutGlyphText(text, strokeWidth, maxWidth / maxHeight);
  const width = layout.width + 2 * MARGIN;
  const height = layout.height + 2 * MARGIN;
  const maxScale = maxCapitalHeight / RULED_LINES.baseline;
  const scale = Math.max(0, Math.min(maxWidth / width, maxHeight / height, maxScale));
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`${-MARGIN} ${-MARGIN} ${width} ${height}`}
    >
      {layout.glyphs.map(({ character, index, x, y }) => (
        <GlyphPath
          key={index}
          character={character}
          transform={`translate(${x} ${y})`}
          stroke={characterColors?.[index] ?? color}
          strokeWidth={strokeWidth}
        />
      ))}
    </Svg>
  );
});
