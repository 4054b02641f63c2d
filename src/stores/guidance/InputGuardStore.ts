import { reaction } from 'mobx';

import { RestartableTimer } from '../async/RestartableTimer';
import { makeStoreObservable } from '../makeStoreObservable';
import type { NavigationStore } from '../navigation/NavigationStore';

import type { InstructionStore } from './InstructionStore';

export const INPUT_GUARD_MS = 500;

/** Blocks touches as a child screen, a stage or the gate appears, so that taps do not carry over. */
export class InputGuardStore {
  isBlocking = false;
  private readonly timer = new RestartableTimer();

  constructor(
    private readonly instructions: InstructionStore,
    private readonly navigation: NavigationStore,
  ) {
    makeStoreObservable(this);
  }

  /** Returns the disposer. */
  startReactions(): () => void {
    const disposeReaction = reaction(() => this.instructions.viewKey, this.blockInput);
    return () => {
      disposeReaction();
      this.timer.cancel();
    };
  }

  private blockInput(): void {
    this.isBlocking = this.navigation.currentAudience !== 'adult';
    this.timer.restart(INPUT_GUARD_MS, this.unblockInput);
  }

  private unblockInput(): void {
    this.isBlocking = false;
  }
}
