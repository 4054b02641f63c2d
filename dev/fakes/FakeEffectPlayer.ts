import type { ChimeName, EffectPlayer } from '../../src/services/EffectPlayer';

const CHIME_DURATION_MS = 500;

export class FakeEffectPlayer implements EffectPlayer {
  readonly playedChimes: ChimeName[] = [];
  hapticCount = 0;
  private chimeEndTimeMs = 0;

  get isChimePlaying(): boolean {
    return Date.now() < this.chimeEndTimeMs;
  }

  playChime(name: ChimeName): void {
    this.playedChimes.push(name);
    this.chimeEndTimeMs = Date.now() + CHIME_DURATION_MS;
  }

  stopChimes(): void {
    this.chimeEndTimeMs = 0;
  }

  playLightHaptic(): void {
    this.hapticCount += 1;
  }
}
