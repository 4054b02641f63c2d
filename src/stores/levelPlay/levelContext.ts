import type { Level } from '../../domain/levels/level';
import type { EffectPlayer } from '../../services/EffectPlayer';
import type { InkRecognizer } from '../../services/InkRecognizer';
import type { SpeechListener } from '../../services/SpeechListener';
import type { CollectionStore } from '../CollectionStore';
import type { HandwritingModelStore } from '../HandwritingModelStore';
import type { MicrophoneStore } from '../MicrophoneStore';
import type { NavigationStore } from '../navigation/NavigationStore';
import type { ProgressStore } from '../ProgressStore';
import type { SettingsStore } from '../SettingsStore';
import type { VoiceStore } from '../VoiceStore';

export interface PlayDependencies {
  readonly effectPlayer: EffectPlayer;
  readonly inkRecognizer: InkRecognizer;
  readonly speechListener: SpeechListener;
  readonly handwritingModel: HandwritingModelStore;
  readonly microphone: MicrophoneStore;
  readonly navigation: NavigationStore;
  readonly progress: ProgressStore;
  readonly settings: SettingsStore;
  readonly voice: VoiceStore;
}

/** What the stores of one level run share. */
export interface LevelContext extends PlayDependencies {
  readonly level: Level;
  readonly collection: CollectionStore;
  /** The number of earlier runs since launch. It rotates the praise. */
  readonly runIndex: number;
}
