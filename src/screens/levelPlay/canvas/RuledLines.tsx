import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { RULED_LINES } from '../../../domain/ink/glyphTable';
import type { GlyphViewport } from '../../../domain/touch/glyphViewport';

import { canvasColors } from './canvasStyle';

/** In dp. */
const LINE_WIDTH = 2;

interface RuledLinesProps {
  readonly viewport: GlyphViewport;
}

/** The top line lies on the top edge of the parent view. */
export const RuledLines = memo(function RuledLines({
  viewport: { width, scale },
}: RuledLinesProps): ReactElement {
  const midlineY = LINE_WIDTH + RULED_LINES.midline * scale;
  const baselineY = LINE_WIDTH + RULED_LINES.baseline * scale;
  return (
    <Svg width={width} height={baselineY + LINE_WIDTH} style={{ marginTop: -LINE_WIDTH }}>
      <Rect
        y={midlineY}
        width={width}
        height={baselineY - midlineY}
        fill={canvasColors.lowerBand}
      />
      <Path
        d={`M0 ${LINE_WIDTH}H${width}`}
        stroke={canvasColors.ruledLine}
        strokeWidth={LINE_WIDTH}
      />
      <Path
        d={`M0 ${midlineY}H${width}`}
        stroke={canvasColors.ruledLine}
        strokeWidth={LINE_WIDTH}
        strokeDasharray="9 7"
      />
      <Path
        d={`M0 ${baselineY}H${width}`}
        stroke={canvasColors.baseline}
        strokeWidth={1.5 * LINE_WIDTH}
      />
    </Svg>
  );
});
