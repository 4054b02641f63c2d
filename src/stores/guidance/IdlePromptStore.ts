import { reaction } from 'mobx';

import { RestartableTimer } from '../async/RestartableTimer';
import { makeStoreObservable } from '../makeStoreObservable';
import type { NavigationStore } from '../navigation/NavigationStore';
import type { VoiceStore } from '../VoiceStore';

import type { InstructionStore } from './InstructionStore';

const IDLE_DELAY_MS = 8000;
const MAX_PROMPT_COUNT = 3;

/** Repeats the instruction and shows the pointing hand when the child gives no input. */
export class IdlePromptStore {
  private promptCount = 0;
  private readonly timer = new RestartableTimer();

  constructor(
    private readonly instructions: InstructionStore,
    private readonly navigation: NavigationStore,
    private readonly voice: VoiceStore,
  ) {
    makeStoreObservable(this);
  }

  /** Without a voice the hand is the only instruction, so it does not wait for a prompt. */
  get isHandVisible(): boolean {
    return this.isAwaitingInput && (this.promptCount > 0 || !this.voice.hasOfflineVoice);
  }

  private get isAwaitingInput(): boolean {
    const { currentAudience, currentRoute } = this.navigation;
    const isLevelBusy = currentRoute?.name === 'LevelPlay' && currentRoute.levelPlay.isBusy;
    return this.instructions.viewKey !== null && currentAudience === 'child' && !isLevelBusy;
  }

  private get canPrompt(): boolean {
    return this.isAwaitingInput && !this.voice.isSpeaking && this.promptCount < MAX_PROMPT_COUNT;
  }

  /** Returns the disposer. */
  startReactions(): () => void {
    const disposeViewReaction = reaction(() => this.instructions.viewKey, this.resetPrompts);
    const disposeTimerReaction = reaction(() => this.canPrompt, this.restartTimer);
    return () => {
      disposeViewReaction();
      disposeTimerReaction();
      this.timer.cancel();
    };
  }

  /** Call on every touch. */
  resetPrompts(): void {
    this.promptCount = 0;
    this.restartTimer();
  }

  private restartTimer(): void {
    if (this.canPrompt) this.timer.restart(IDLE_DELAY_MS, this.promptChild);
    else this.timer.cancel();
  }

  private promptChild(): void {
    this.promptCount++;
    void this.instructions.giveInstruction();
  }
}
