import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { GlyphPath } from '../../../components/GlyphPath';
import { StrokePath } from '../../../components/StrokePath';
import { accents, colors } from '../../../components/theme';
import { getGlyph, RULED_LINES } from '../../../domain/ink/glyphTable';
import { canvasColors } from '../canvas/canvasStyle';

import type { WordProgressProps } from './WordProgress';

/** In glyph units. */
const BLANK_WIDTH = 56;
const GLYPH_GAP = 28;
const STROKE_WIDTH = 14;
const VIEW_BOX_HEIGHT = RULED_LINES.descender + 2 * STROKE_WIDTH;

/** The word for writing from memory: a blank of one width for each glyph until it is written. */
export const MaskedWord = observer(function MaskedWord({
  canvas: { glyphs, glyphIndex },
  maxWidth,
  maxHeight,
}: WordProgressProps): ReactElement {
  const advances = glyphs.map(
    ({ character, assessment }) =>
      GLYPH_GAP + (assessment === 'matched' ? getGlyph(character).width : BLANK_WIDTH),
  );
  const getOffset = (index: number): number =>
    advances.slice(0, index).reduce((sum, advance) => sum + advance, 0);
  const viewBoxWidth = getOffset(glyphs.length);
  const scale = Math.min(maxWidth / viewBoxWidth, maxHeight / VIEW_BOX_HEIGHT);
  return (
    <Svg
      width={viewBoxWidth * scale}
      height={VIEW_BOX_HEIGHT * scale}
      viewBox={`${-GLYPH_GAP / 2} ${-STROKE_WIDTH} ${viewBoxWidth} ${VIEW_BOX_HEIGHT}`}
    >
      {glyphs.map(({ character, assessment }, index) => (
        <G key={index} transform={`translate(${getOffset(index)} 0)`}>
          {assessment === 'matched' && (
            <GlyphPath
              character={character}
              stroke={accents.green.fill}
              strokeWidth={STROKE_WIDTH}
            />
          )}
          {assessment !== 'matched' && character !== ' ' && (
            <StrokePath
              d={`M0 ${RULED_LINES.baseline}h${BLANK_WIDTH}`}
              stroke={index === glyphIndex ? colors.ink : canvasColors.pendingGlyph}
              strokeWidth={STROKE_WIDTH}
            />
          )}
        </G>
      ))}
    </Svg>
  );
});
