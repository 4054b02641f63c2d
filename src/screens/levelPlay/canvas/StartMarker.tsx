import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';

import { LoopAnimation } from '../../../components/LoopAnimation';
import { PointingHand } from '../../../components/PointingHand';
import { accents, colors, radii } from '../../../components/theme';
import type { StrokeStart } from '../../../domain/ink/strokeStart';
import { type GlyphViewport, toCanvasPoint } from '../../../domain/touch/glyphViewport';

import { GUIDE_WIDTH } from './canvasStyle';

const PULSE_DURATION_MS = 1400;

const haloPulse: CSSAnimationKeyframes = { '50%': { transform: [{ scale: 1.65 }] } };

interface StartMarkerProps {
  readonly start: StrokeStart;
  readonly viewport: GlyphViewport;
  readonly isPointedAt: boolean;
}

/** Shows where the next stroke starts and in which direction it goes. */
export function StartMarker({ start, viewport, isPointedAt }: StartMarkerProps): ReactElement {
  const size = GUIDE_WIDTH * viewport.scale * 0.9;
  const { x, y } = toCanvasPoint(start, viewport);
  return (
    <View
      testID="start-marker"
      style={[styles.marker, { left: x - size / 2, top: y - size / 2, width: size, height: size }]}
    >
      <LoopAnimation
        keyframes={haloPulse}
        durationMs={PULSE_DURATION_MS}
        style={[styles.disc, styles.halo]}
      />
      <View style={[styles.disc, { transform: [{ rotate: `${start.angleDegrees}deg` }] }]}>
        <ArrowRightIcon size={size * 0.64} weight="bold" color={colors.onAccent} />
      </View>
      {isPointedAt && <PointingHand />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  disc: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: accents.green.fill,
  },
  halo: { opacity: 0.25, transform: [{ scale: 1.35 }] },
});
