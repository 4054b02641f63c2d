import { getSpeakPraise, spokenStrings } from '../../content/strings/spokenStrings';
import { getSpokenWord } from '../../domain/levels/getSpokenWord';
import type { SpeakOutcome } from '../../domain/progress/progress';
import { CancellationScope } from '../async/CancellationScope';
import { makeStoreObservable } from '../makeStoreObservable';

import { type AnswerOutcome, captureAnswer } from './captureAnswer';
import type { LevelContext } from './levelContext';

const FALLBACK_MISS_COUNT = 3;
const MAX_ENGINE_RETRY_COUNT = 1;
/** The system can interrupt every capture, for example while another app records. */
const SKIP_INTERRUPTION_COUNT = 3;

export class SpeakStageStore {
  isListening = false;
  /** The microphone's input level, from 0 to 1. */
  inputLevel = 0;
  missCount = 0;
  /** Set as soon as the stage is decided. Its final utterance may still be playing. */
  outcome: SpeakOutcome | null = null;
  private isActive = false;
  private engineErrorCount = 0;
  private interruptionCount = 0;
  private readonly scope = new CancellationScope();

  constructor(
    private readonly context: LevelContext,
    private readonly onFinish: () => void,
  ) {
    makeStoreObservable(this);
  }

  get attemptCount(): number {
    return this.missCount + (this.outcome === 'matched' ? 1 : 0);
  }

  async giveInstruction(): Promise<void> {
    const { level, microphone, voice } = this.context;
    this.isActive = true;
    // The stage was suspended during its final utterance.
    if (this.outcome !== null) return this.onFinish();
    if (!microphone.isSpeakStageEnabled) return this.skipStage();

    const signal = this.startTask();
    await voice.speakUtterances([spokenStrings.tapMicrophone, getSpokenWord(level)]);
    // The status refresh that a return to the foreground starts can end during the utterances.
    if (!signal.aborted && !microphone.isSpeakStageEnabled) this.skipStage();
  }

  /** Cancels a capture without a miss. */
  async replayWord(): Promise<void> {
    if (!this.isActive || this.outcome !== null) return;
    this.cancelTask();
    await this.context.voice.speakUtterances([getSpokenWord(this.context.level)]);
  }

  async pressMicrophone(): Promise<void> {
    const { microphone, navigation } = this.context;
    if (!this.isActive || this.isListening || this.outcome !== null) return;
    if (!microphone.isSpeakStageEnabled) return this.skipStage();
    if (microphone.status === 'on') return this.listenForWord();

    microphone.markSetupOffered();
    navigation.openGatedScreen('MicrophoneSetup', [spokenStrings.askGrownUp]);
  }

  suspendStage(): void {
    this.isActive = false;
    this.cancelTask();
  }

  private cancelTask(): void {
    this.scope.cancelTask();
    this.isListening = false;
    this.inputLevel = 0;
  }

  private startTask(): AbortSignal {
    this.cancelTask();
    return this.scope.startTask();
  }

  private async listenForWord(): Promise<void> {
    const signal = this.startTask();
    this.context.voice.stopSpeaking();
    this.isListening = true;
    const answerOutcome = await captureAnswer(this.context, signal, this.setInputLevel);
    if (!signal.aborted) await this.handleAnswer(answerOutcome);
  }

  private setInputLevel(inputLevel: number): void {
    if (this.isListening) this.inputLevel = inputLevel;
  }

  private async handleAnswer(answerOutcome: AnswerOutcome): Promise<void> {
    this.cancelTask();
    this.engineErrorCount = answerOutcome === 'failed' ? this.engineErrorCount + 1 : 0;
    switch (answerOutcome) {
      case 'matched':
        this.context.effectPlayer.playChime('success');
        return this.finishStage('matched', getSpeakPraise(this.context.runIndex));
      case 'missed':
        return this.handleMiss();
      case 'failed':
        return this.engineErrorCount > MAX_ENGINE_RETRY_COUNT
          ? this.skipStage()
          : this.listenForWord();
      case 'unavailable':
        this.skipStage();
        return this.context.microphone.refreshStatus();
      case 'cancelled':
        this.interruptionCount++;
        if (this.interruptionCount === SKIP_INTERRUPTION_COUNT) this.skipStage();
        return;
    }
  }

  private async handleMiss(): Promise<void> {
    const { level, voice } = this.context;
    this.missCount++;
    if (this.missCount === FALLBACK_MISS_COUNT) {
      return this.finishStage('fallback', spokenStrings.moveOnToWrite);
    }

    const signal = this.startTask();
    if (this.missCount === 1) {
      await voice.speakUtterances([spokenStrings.listenAgain, getSpokenWord(level)], 'slow');
    } else {
      await voice.speakUtterances([spokenStrings.oneMoreTime, getSpokenWord(level)]);
    }
    if (!signal.aborted) await this.listenForWord();
  }

  private async finishStage(outcome: SpeakOutcome, finalUtterance: string): Promise<void> {
    this.outcome = outcome;
    const signal = this.startTask();
    await this.context.voice.speakUtterances([finalUtterance]);
    if (!signal.aborted) this.onFinish();
  }

  private skipStage(): void {
    this.outcome = 'skipped';
    this.onFinish();
  }
}
