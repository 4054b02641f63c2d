import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Entrance } from '../Entrance';
import { LoopAnimation } from '../LoopAnimation';

import { MascotBody } from './MascotBody';
import { MascotCrayon } from './MascotCrayon';
import { MascotEyes } from './MascotEyes';
import { MascotFeet } from './MascotFeet';
import { MascotLowerBeak } from './MascotLowerBeak';
import { breathing, jumping } from './mascotMotion';
import { type MascotPose, mascotPoses } from './mascotPoses';
import { MascotShadow } from './MascotShadow';
import { MascotUpperBeak } from './MascotUpperBeak';
import { MascotWing } from './MascotWing';
import { usePoseTransition } from './usePoseTransition';

const DRAWING_WIDTH = 240;
const DRAWING_HEIGHT = 210;

interface MascotProps {
  /** By default the mascot gestures while it speaks, and is idle otherwise. */
  readonly pose?: MascotPose;
  /** Moves the beak, in any pose. */
  readonly isSpeaking?: boolean;
  /** The width in dp. The height is 7/8 of it. */
  readonly size: number;
}

/** Pip the parrot. */
export const Mascot = memo(function Mascot({
  isSpeaking = false,
  pose = isSpeaking ? 'speaking' : 'idle',
  size,
}: MascotProps): ReactElement {
  const poseTransition = usePoseTransition();
  const scale = size / DRAWING_WIDTH;
  const { tilt, leftWingAngle, rightWingAngle, gaze } = mascotPoses[pose];
  const isCheering = pose === 'cheering';
  return (
    <View aria-hidden style={[styles.mascot, { width: size, height: DRAWING_HEIGHT * scale }]}>
      <MascotShadow scale={scale} />
      <LoopAnimation {...jumping} isPlaying={isCheering} style={styles.group}>
        <MascotFeet scale={scale} />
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
            <MascotLowerBeak
              scale={scale}
              isOpen={isSpeaking || isCheering || pose === 'speaking'}
              isMoving={isSpeaking}
            />
            <MascotUpperBeak scale={scale} />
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
