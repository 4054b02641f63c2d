import type { LevelPlayStore } from '../../stores/levelPlay/LevelPlayStore';

export interface LevelPlayProps {
  readonly levelPlay: LevelPlayStore;
}
