import { Asset } from 'expo-asset';

import collectionComplete from '../../assets/sounds/collectionComplete.wav';
import firstStar from '../../assets/sounds/firstStar.wav';
import glyphMatched from '../../assets/sounds/glyphMatched.wav';
import secondStar from '../../assets/sounds/secondStar.wav';
import success from '../../assets/sounds/success.wav';
import thirdStar from '../../assets/sounds/thirdStar.wav';
import type { ChimeName } from '../../src/services/EffectPlayer';
import { FakeEffectPlayer } from '../fakes/FakeEffectPlayer';

const chimeAssets = { collectionComplete, firstStar, glyphMatched, secondStar, success, thirdStar };

export class BrowserEffectPlayer extends FakeEffectPlayer {
  private readonly audioElements = new Map<ChimeName, HTMLAudioElement>();

  override playChime(name: ChimeName): void {
    super.playChime(name);
    this.audioElements.get(name)?.pause();
    const audioElement = new Audio(Asset.fromModule(chimeAssets[name]).uri);
    this.audioElements.set(name, audioElement);
    audioElement.play().catch(() => {
      // `play` rejects before the first user gesture, and when `pause` interrupts it.
    });
  }

  override stopChimes(): void {
    super.stopChimes();
    for (const audioElement of this.audioElements.values()) audioElement.pause();
  }
}
