import { runInAction } from 'mobx';

import { getLevelIntroduction, spokenStrings } from '../../content/strings/spokenStrings';
import { CancellationScope } from '../async/CancellationScope';
import { makeStoreObservable } from '../makeStoreObservable';

import type { LevelContext } from './levelContext';

export class ListenStageStore {
  /** The forward arrow appears once this is true. */
  hasHeardWord = false;
  private isActive = false;
  private readonly scope = new CancellationScope();

  constructor(
    private readonly context: LevelContext,
    private readonly onFinish: () => void,
  ) {
    makeStoreObservable(this);
  }

  async giveInstruction(): Promise<void> {
    this.isActive = true;
    const signal = this.scope.startTask();
    await this.speakWord(signal);
    if (!signal.aborted) await this.context.voice.speakUtterances([spokenStrings.tapArrow]);
  }

  async replayWord(): Promise<void> {
    if (!this.isActive) return;
    await (this.hasHeardWord ? this.speakWord(this.scope.startTask()) : this.giveInstruction());
  }

  finishStage(): void {
    if (this.isActive && this.hasHeardWord) this.onFinish();
  }

  suspendStage(): void {
    this.isActive = false;
    this.scope.cancelTask();
  }

  private async speakWord(signal: AbortSignal): Promise<void> {
    await this.context.voice.speakUtterances(getLevelIntroduction(this.context.level));
    if (!signal.aborted) runInAction(() => (this.hasHeardWord = true));
  }
}
