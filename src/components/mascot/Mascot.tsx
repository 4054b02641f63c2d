import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Ellipse, Rect } from 'react-native-svg';

import { Entrance } from '../Entrance';
import { LoopAnimation } from '../LoopAnimation';

import { MascotBeak } from './MascotBeak';
import { MascotBody } from './MascotBody';
import { MascotCrayon } from './MascotCrayon';
import { MascotEyes } from './MascotEyes';
import { MascotLayer } from './MascotLayer';
import { breathing, jumping } from './mascotMotion';
import { type MascotPose, mascotPoses } from './mascotPoses';
import { MascotWing } from './MascotWing';
import { usePoseTransition } from './usePoseTransition';

const DRAWING_WIDTH = 240;
const DRAWING_HEIGHT = 210;

interface MascotProps {
  readonly pose: MascotPose;
  /** Moves the beak, in any pose. */
  readonly isSpeaking?: boolean;
  /** The width in dp. The height is 7/8 of it. */
  readonly size: number;
}

/** Pip the parrot. */
export const Mascot = memo(function Mascot({
  pose,
  isSpeaking = false,
  size,
}: MascotProps): ReactElement {
  const poseTransition = usePoseTransition();
  const scale = size / DRAWING_WIDTH;
  const { tilt, leftWingAngle, rightWingAngle, gaze } = mascotPoses[pose];
  const isCheering = pose === 'cheering';
  return (
    <View aria-hidden style={[styles.mascot, { width: size, height: DRAWING_HEIGHT * scale }]}>
      <MascotLayer bounds={[66, 193, 108, 16]} scale={scale}>
        <Ellipse cx={120} cy={201} rx={52} ry={7} fill="#2B2350" fillOpacity={0.13} />
      </MascotLayer>
      <LoopAnimation {...jumping} isPlaying={isCheering} style={styles.group}>
        <MascotLayer bounds={[84, 184, 72, 18]} scale={scale}>
          <Rect x={86} y={186} width={28} height={15} rx={7.5} fill="#F7902F" />
          <Rect x={126} y={186} width={28} height={15} rx={7.5} fill="#F7902F" />
        </MascotLayer>
        <Animated.View
          style={[styles.group, poseTransition, { transform: [{ rotate: `${tilt}deg` }] }]}
        >
          <LoopAnimation {...breathing} style={styles.group}>
            {pose === 'writing' && (
              <Entrance style={styles.group}>
                <MascotCrayon scale={scale} />
              </Entrance>
            )}
            <MascotWing scale={scale} angle={leftWingAngle} isWaving={isCheering} />
            <View style={[styles.group, styles.mirrored]}>
              <MascotWing
                scale={scale}
                angle={rightWingAngle}
                isWaving={isCheering || pose === 'encouraging'}
              />
            </View>
            <MascotBody scale={scale} />
            <MascotEyes scale={scale} gaze={gaze} isSmiling={isCheering} />
            <MascotBeak
              scale={scale}
              isOpen={isSpeaking || isCheering || pose === 'speaking'}
              isMoving={isSpeaking}
            />
          </LoopAnimation>
        </Animated.View>
      </LoopAnimation>
    </View>
  );
});

const styles = StyleSheet.create({
  mascot: { pointerEvents: 'none' },
  // The origin is between the feet.
  group: { position: 'absolute', width: '100%', height: '100%', transformOrigin: '50% 90%' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
