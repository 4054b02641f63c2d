import { reaction } from 'mobx';

import { spokenStrings } from '../../content/strings/spokenStrings';
import { toSpeakableCase } from '../../domain/levels/getSpokenWord';
import type { EffectPlayer } from '../../services/EffectPlayer';
import type { DownloadState, HandwritingModelStore } from '../HandwritingModelStore';
import { makeStoreObservable } from '../makeStoreObservable';
import type { Route } from '../navigation/routes';
import type { RouteStack } from '../navigation/RouteStack';
import type { VoiceStore } from '../VoiceStore';

const setupInstructions: Readonly<Record<DownloadState, string>> = {
  downloading: spokenStrings.welcome,
  offline: spokenStrings.connectToStart,
  failed: spokenStrings.downloadFailed,
};

/** Speaks the instruction of each new screen or stage, after silencing the previous one. */
export class InstructionStore {
  private isForeground = true;
  private activeRoute: Route | undefined = undefined;

  constructor(
    private readonly routeStack: RouteStack,
    private readonly handwritingModel: HandwritingModelStore,
    private readonly voice: VoiceStore,
    private readonly effectPlayer: EffectPlayer,
  ) {
    makeStoreObservable(this);
  }

  /** Identifies the visible screen together with its stage. Null in the background. */
  get viewKey(): string | null {
    const entry = this.routeStack.currentEntry;
    if (entry === undefined || !this.isForeground) return null;
    return `${entry.key}/${this.getStageName(entry.route)}`;
  }

  /** Returns the disposer. */
  startReactions(): () => void {
    const disposeReaction = reaction(() => this.viewKey, this.switchView);
    return () => {
      disposeReaction();
      this.switchView(null);
    };
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
  }

  async giveInstruction(): Promise<void> {
    const route = this.activeRoute;
    switch (route?.name) {
      case 'Setup':
        return this.voice.speakUtterances([setupInstructions[this.handwritingModel.downloadState]]);
      case 'Home':
        return this.voice.speakUtterances([spokenStrings.home]);
      case 'ListPicker':
        return this.voice.speakUtterances([spokenStrings.myWords, spokenStrings.pickList]);
      case 'Category': {
        const tileName = toSpeakableCase(route.collection.content.name);
        return this.voice.speakUtterances([tileName, spokenStrings.pickLevel]);
      }
      case 'LevelPlay':
        return route.levelPlay.giveInstruction();
      case 'LevelComplete':
        return route.levelComplete.giveInstruction();
      case 'Gate':
        return this.voice.speakUtterances(route.announcement);
      case 'Error':
        return this.voice.speakUtterances([spokenStrings.renderError]);
    }
  }

  private switchView(viewKey: string | null): void {
    const previousRoute = this.activeRoute;
    if (previousRoute?.name === 'LevelPlay') previousRoute.levelPlay.suspendLevel();
    if (previousRoute?.name === 'LevelComplete') previousRoute.levelComplete.suspendCelebration();
    this.voice.stopSpeaking();
    this.effectPlayer.stopChimes();

    this.activeRoute = viewKey === null ? undefined : this.routeStack.currentRoute;
    void this.giveInstruction();
  }

  /** A download counts as a stage for each of its states, since each has its own instruction. */
  private getStageName(route: Route): string {
    const { downloadState } = this.handwritingModel;
    if (route.name === 'Setup') return downloadState;
    if (route.name !== 'LevelPlay') return '';
    return route.levelPlay.isWaitingForModel ? downloadState : route.levelPlay.stage;
  }
}
