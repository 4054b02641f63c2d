import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { childStrings } from '../../content/strings/childStrings';
import { LoopAnimation } from '../LoopAnimation';
import { fullRotation } from '../motion';
import { accents, colors } from '../theme';

/** In units of the 100x100 drawing. */
const RADIUS = 46;
const RING_WIDTH = 8;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const INDETERMINATE_ARC_FRACTION = 0.28;
const ROTATION_DURATION_MS = 1800;

interface DownloadRingProps {
  /** From 0 to 1, or null when the size of the download is unknown. */
  readonly progress: number | null;
  readonly size: number;
  readonly children: ReactNode;
}

export function DownloadRing({ progress, size, children }: DownloadRingProps): ReactElement {
  const arcLength = CIRCUMFERENCE * (progress ?? INDETERMINATE_ARC_FRACTION);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={childStrings.download.progressLabel}
      aria-valuenow={progress === null ? undefined : Math.round(progress * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <LoopAnimation
        keyframes={fullRotation}
        durationMs={ROTATION_DURATION_MS}
        easing="linear"
        isPlaying={progress === null}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle
            r={RADIUS}
            fill={colors.translucentSurface}
            stroke={colors.surface}
            strokeWidth={RING_WIDTH}
          />
          <Circle
            r={RADIUS}
            transform="rotate(-90)"
            fill="none"
            stroke={accents.amber.fill}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
          />
        </Svg>
      </LoopAnimation>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
