import { getLevelIntroduction, spokenStrings } from '../../content/strings/spokenStrings';
import type { Stroke } from '../../domain/ink/stroke';
import type { Level } from '../../domain/levels/level';
import type { LevelCollection } from '../../domain/levels/levelCollection';
import type { LevelRun } from '../../domain/progress/progress';
import type { DownloadState } from '../HandwritingModelStore';
import { makeStoreObservable } from '../makeStoreObservable';

import type { LevelContext } from './levelContext';
import { ListenStageStore } from './ListenStageStore';
import { SpeakStageStore } from './SpeakStageStore';
import { type WriteResult, WriteStageStore } from './WriteStageStore';

export type Stage = 'listen' | 'speak' | 'write';

const downloadInstructions: Readonly<Record<DownloadState, string>> = {
  downloading: spokenStrings.downloadingAgain,
  offline: spokenStrings.askToConnect,
  failed: spokenStrings.downloadFailed,
};

/** One run of a level: Listen, then Speak, then Write. */
export class LevelPlayStore {
  stage: Stage = 'listen';
  readonly level: Level;
  readonly collection: LevelCollection;
  readonly listen: ListenStageStore;
  readonly speak: SpeakStageStore;
  readonly write: WriteStageStore;

  constructor(
    private readonly context: LevelContext,
    private readonly onComplete: (run: LevelRun, ink: readonly Stroke[]) => void,
  ) {
    this.level = context.level;
    this.collection = context.collection.content;
    this.listen = new ListenStageStore(context, () => this.finishListenStage());
    this.speak = new SpeakStageStore(context, () => this.startWriteStage());
    this.write = new WriteStageStore(context, (result) => this.completeLevel(result));
    makeStoreObservable(this);
  }

  /** When true, the download screen takes the place of the canvas. */
  get isWaitingForModel(): boolean {
    return this.stage === 'write' && !this.context.handwritingModel.isReady;
  }

  /** True while the voice says the level's word. */
  get isSpeakingWord(): boolean {
    const { currentUtterance } = this.context.voice;
    return currentUtterance !== null && getLevelIntroduction(this.level).includes(currentUtterance);
  }

  /** True while the child is answering, or the ink is being recognized. */
  get isBusy(): boolean {
    return this.speak.isListening || this.write.canvas.isTouched || this.write.isRecognizing;
  }

  private get stageStore(): ListenStageStore | SpeakStageStore | WriteStageStore {
    const storesByStage = { listen: this.listen, speak: this.speak, write: this.write };
    return storesByStage[this.stage];
  }

  giveInstruction(): Promise<void> {
    if (!this.isWaitingForModel) return this.stageStore.giveInstruction();

    const { handwritingModel, voice } = this.context;
    return voice.speakUtterances([downloadInstructions[handwritingModel.downloadState]]);
  }

  replayWord(): Promise<void> {
    return this.stageStore.replayWord();
  }

  /** Closes the microphone, abandons pending work and ignores input until `giveInstruction`. */
  suspendLevel(): void {
    this.stageStore.suspendStage();
  }

  private finishListenStage(): void {
    this.suspendLevel();
    if (this.context.microphone.isSpeakStageEnabled) this.stage = 'speak';
    else this.startWriteStage();
  }

  private startWriteStage(): void {
    this.suspendLevel();
    this.stage = 'write';
    void this.context.handwritingModel.refreshStatus();
  }

  private completeLevel({ ink, ...writeRun }: WriteResult): void {
    const speakOutcome = this.speak.outcome ?? 'skipped';
    this.onComplete({ speakOutcome, speakAttempts: this.speak.attemptCount, ...writeRun }, ink);
  }
}
