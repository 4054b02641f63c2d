export type ChimeName =
  'success' | 'glyphMatched' | 'firstStar' | 'secondStar' | 'thirdStar' | 'collectionComplete';

/** Sound effects and haptics. They are decorative, so no method throws. */
export interface EffectPlayer {
  playChime(name: ChimeName): void;
  stopChimes(): void;
  playLightHaptic(): void;
}
