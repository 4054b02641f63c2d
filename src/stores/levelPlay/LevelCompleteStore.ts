import { getLevelPraise, spokenStrings } from '../../content/strings/spokenStrings';
import type { Stroke } from '../../domain/ink/stroke';
import type { Level } from '../../domain/levels/level';
import type { LevelCollection } from '../../domain/levels/levelCollection';
import type { ChimeName } from '../../services/EffectPlayer';
import { RestartableTimer } from '../async/RestartableTimer';
import { makeStoreObservable } from '../makeStoreObservable';

import type { LevelContext } from './levelContext';

const STAR_INTERVAL_MS = 450;
const STAR_CHIMES: readonly ChimeName[] = ['firstStar', 'secondStar', 'thirdStar'];

export interface LevelResult {
  /** The stars of this run, which can be fewer than the stored best. */
  readonly starCount: number;
  /** The child's accepted ink on one line. Empty after Skip. */
  readonly ink: readonly Stroke[];
  /** True if this run completed the last unfinished level of its category or list. */
  readonly didCompleteCollection: boolean;
}

/** Sequences the celebration: the stars land one by one, then the confetti falls. */
export class LevelCompleteStore {
  readonly level: Level;
  readonly collection: LevelCollection;
  landedStarCount = 0;
  isConfettiVisible = false;
  private readonly starTimer = new RestartableTimer();

  constructor(
    private readonly context: LevelContext,
    readonly result: LevelResult,
  ) {
    this.level = context.level;
    this.collection = context.collection.content;
    makeStoreObservable(this);
  }

  giveInstruction(): Promise<void> {
    const { runIndex, voice } = this.context;
    if (this.isConfettiVisible) return voice.speakUtterances([spokenStrings.playNext]);

    this.starTimer.restart(STAR_INTERVAL_MS, this.showNextStar);
    const collectionPraise = this.result.didCompleteCollection
      ? [spokenStrings.collectionComplete]
      : [];
    return voice.speakUtterances([
      getLevelPraise(runIndex),
      ...collectionPraise,
      spokenStrings.playNext,
    ]);
  }

  suspendCelebration(): void {
    this.starTimer.cancel();
  }

  private showNextStar(): void {
    const { effectPlayer } = this.context;
    const chimeName = STAR_CHIMES[this.landedStarCount];
    const hasShownAllStars = this.landedStarCount === this.result.starCount;
    if (hasShownAllStars || chimeName === undefined) return this.showConfetti();

    this.landedStarCount++;
    effectPlayer.playChime(chimeName);
    effectPlayer.playLightHaptic();
    this.starTimer.restart(STAR_INTERVAL_MS, this.showNextStar);
  }

  private showConfetti(): void {
    this.isConfettiVisible = true;
    if (this.result.didCompleteCollection) {
      this.context.effectPlayer.playChime('collectionComplete');
    }
  }
}
