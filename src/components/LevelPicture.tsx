import { memo, type ReactElement } from 'react';

import type { Level } from '../domain/levels/level';

import { getAccentByIndex } from './getAccentByIndex';
import { LetterTile } from './LetterTile';
import { PaintBlot } from './PaintBlot';
import { Picture } from './Picture';

interface LevelPictureProps {
  readonly level: Level;
  readonly size: number;
}

/** The square picture of a level of any kind. */
export const LevelPicture = memo(function LevelPicture({
  level,
  size,
}: LevelPictureProps): ReactElement {
  switch (level.kind) {
    case 'color':
      return <PaintBlot color={level.pictureAsset} size={size} />;
    case 'custom':
      return <LetterTile text={level.word} accent={getAccentByIndex(level.order)} size={size} />;
    case 'letter':
    case 'number':
    case 'word':
      return <Picture name={level.pictureAsset} size={size} />;
  }
});
