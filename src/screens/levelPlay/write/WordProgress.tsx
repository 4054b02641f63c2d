import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { GlyphText } from '../../../components/GlyphText';
import { accents, colors } from '../../../components/theme';
import type { CanvasStore } from '../../../stores/levelPlay/CanvasStore';
import { Bounce } from '../Bounce';
import { canvasColors } from '../canvas/canvasStyle';

export interface WordProgressProps {
  readonly canvas: CanvasStore;
  readonly maxWidth: number;
  readonly maxHeight: number;
}

/** The whole word, colored by what is written, current, still to come or missing. */
export const WordProgress = observer(function WordProgress({
  canvas: { glyphs, glyphIndex, hint },
  ...limits
}: WordProgressProps): ReactElement {
  const hasMissingGlyphs = hint === 'missingGlyphs';
  const characterColors = glyphs.map(({ assessment }, index) => {
    if (assessment === 'matched') return accents.green.fill;
    if (hasMissingGlyphs) return accents.amber.border;
    return index === glyphIndex ? colors.ink : canvasColors.pendingGlyph;
  });
  return (
    <Bounce isPlaying={hasMissingGlyphs}>
      <GlyphText
        {...limits}
        text={glyphs.map(({ character }) => character).join('')}
        characterColors={characterColors}
      />
    </Bounce>
  );
});
