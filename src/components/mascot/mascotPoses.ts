export type MascotPose = 'idle' | 'speaking' | 'listening' | 'writing' | 'encouraging' | 'cheering';

/** Angles are in degrees; a wing hangs down at 0. `gaze` is in units of the 240x210 drawing. */
interface PoseGeometry {
  readonly tilt: number;
  readonly leftWingAngle: number;
  readonly rightWingAngle: number;
  readonly gaze: { readonly x: number; readonly y: number };
}

export const mascotPoses: Readonly<Record<MascotPose, PoseGeometry>> = {
  idle: { tilt: 0, leftWingAngle: 8, rightWingAngle: 8, gaze: { x: 0, y: 0 } },
  speaking: { tilt: -3, leftWingAngle: 10, rightWingAngle: 105, gaze: { x: 0, y: 0 } },
  listening: { tilt: 9, leftWingAngle: 152, rightWingAngle: 8, gaze: { x: 3, y: -2 } },
  writing: { tilt: -4, leftWingAngle: 10, rightWingAngle: 70, gaze: { x: 3, y: 3 } },
  encouraging: { tilt: -7, leftWingAngle: 14, rightWingAngle: 135, gaze: { x: 2, y: 0 } },
  cheering: { tilt: 0, leftWingAngle: 128, rightWingAngle: 128, gaze: { x: 0, y: 0 } },
};
