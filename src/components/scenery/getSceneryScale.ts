const PHONE_WIDTH = 390;
const MAX_SCALE = 1.5;

/** Returns the dp per scenery unit. */
export function getSceneryScale(screenWidth: number): number {
  return Math.min(screenWidth / PHONE_WIDTH, MAX_SCALE);
}
