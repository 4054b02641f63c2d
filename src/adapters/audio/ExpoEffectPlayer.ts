import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import collectionComplete from '../../../assets/sounds/collectionComplete.wav';
import firstStar from '../../../assets/sounds/firstStar.wav';
import glyphMatched from '../../../assets/sounds/glyphMatched.wav';
import secondStar from '../../../assets/sounds/secondStar.wav';
import success from '../../../assets/sounds/success.wav';
import thirdStar from '../../../assets/sounds/thirdStar.wav';
import type { ChimeName, EffectPlayer } from '../../services/EffectPlayer';

import type { AudioSession } from './AudioSession';
import { runBestEffort } from './runBestEffort';

const chimeAssets: Record<ChimeName, number> = {
  collectionComplete,
  firstStar,
  glyphMatched,
  secondStar,
  success,
  thirdStar,
};

/** It never calls `setAudioModeAsync`, which would replace the category that AudioSession sets. */
export class ExpoEffectPlayer implements EffectPlayer {
  private readonly audioSession: AudioSession;
  private readonly players = new Map<ChimeName, AudioPlayer>();
  /** Chimes that were requested and have neither started nor been stopped. */
  private readonly pendingChimes = new Set<ChimeName>();

  constructor(audioSession: AudioSession) {
    this.audioSession = audioSession;
  }

  playChime(name: ChimeName): void {
    this.pendingChimes.add(name);
    runBestEffort(async () => {
      const player = this.getPlayer(name);
      // On Android a finished player that was not paused restarts as soon as it is rewound.
      player.pause();
      if (player.currentTime > 0) await player.seekTo(0);
      await this.audioSession.preparePlayback();
      const wasPending = this.pendingChimes.delete(name);
      if (wasPending) player.play();
    });
  }

  stopChimes(): void {
    this.pendingChimes.clear();
    for (const player of this.players.values()) runBestEffort(() => player.pause());
  }

  playLightHaptic(): void {
    runBestEffort(() => impactAsync(ImpactFeedbackStyle.Light));
  }

  private getPlayer(name: ChimeName): AudioPlayer {
    // By default a player deactivates the iOS audio session when it ends, which cuts off the voice.
    const player =
      this.players.get(name) ??
      createAudioPlayer(chimeAssets[name], { keepAudioSessionActive: true });
    this.players.set(name, player);
    return player;
  }
}
