import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { ChildCard } from '../../../components/ChildCard';
import { Decoration } from '../../../components/Decoration';
import { colors, radii } from '../../../components/theme';
import { getCanvasLabel } from '../../../content/strings/levelPlayStrings';
import { getGlyphViewport, getTextScale, type Size } from '../../../domain/touch/glyphViewport';
import type { WriteStageStore } from '../../../stores/levelPlay/WriteStageStore';
import { SparkleBurst } from '../SparkleBurst';

import { AnimatedStrokePath } from './AnimatedStrokePath';
import { INK_WIDTH } from './canvasStyle';
import { GlyphStrip } from './GlyphStrip';
import { HintBadge } from './HintBadge';
import { HintLayer } from './HintLayer';
import { StrokeGuidance } from './StrokeGuidance';
import { useDrawingGesture } from './useDrawingGesture';

const SPARKLE_DURATION_MS = 600;
const HINT_BADGE_SIZE_RATIO = 0.16;

interface WritingCanvasProps extends Size {
  readonly write: WriteStageStore;
}

export const WritingCanvas = observer(function WritingCanvas({
  write,
  width,
  height,
}: WritingCanvasProps): ReactElement {
  const { canvas, target } = write;
  const { character, assessment } = canvas.currentGlyph;
  const viewport = useMemo(() => {
    const size = { width, height };
    return getGlyphViewport(character, getTextScale(target.text, size), size);
  }, [character, target.text, width, height]);
  const { gesture, livePathData } = useDrawingGesture(canvas, viewport);
  const shorterSide = Math.min(width, height);
  return (
    <ChildCard style={{ width, height }}>
      <Decoration style={styles.paper}>
        <GlyphStrip write={write} viewport={viewport} />
        <HintLayer write={write} viewport={viewport} />
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <AnimatedStrokePath
            testID="live-ink"
            pathData={livePathData}
            stroke={colors.ink}
            strokeWidth={INK_WIDTH * viewport.scale}
          />
        </Svg>
      </Decoration>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          aria-label={getCanvasLabel(character, canvas.glyphIndex, target.text.length)}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {canvas.hint !== null && (
        <HintBadge hint={canvas.hint} size={shorterSide * HINT_BADGE_SIZE_RATIO} />
      )}
      <Decoration>
        <StrokeGuidance write={write} viewport={viewport} />
      </Decoration>
      {assessment === 'matched' && (
        <SparkleBurst size={shorterSide} durationMs={SPARKLE_DURATION_MS} />
      )}
    </ChildCard>
  );
});

const styles = StyleSheet.create({
  paper: { borderRadius: radii.childCard, overflow: 'hidden' },
});
