import type { ReactElement } from 'react';

import { getGlyphIconText } from '../domain/levels/glyphIcon';
import type { LevelCollection } from '../domain/levels/levelCollection';

import { getAccentByIndex } from './getAccentByIndex';
import { GlyphText } from './GlyphText';
import { LetterTile } from './LetterTile';
import { Picture } from './Picture';
import { accents } from './theme';

const letterColors = [accents.coral.fill, accents.amber.fill, accents.blue.fill];
const digitColors = [accents.blue.fill, accents.violet.fill, accents.green.fill];

interface CollectionIconProps {
  readonly collection: Pick<LevelCollection, 'name' | 'order' | 'iconAsset'>;
  readonly size: number;
  /** Lets "ABC" and "123" be wider than `size`. */
  readonly maxWidth?: number;
}

/** The picture of a category, or the color and initial of a custom list. */
export function CollectionIcon({
  collection,
  size,
  maxWidth = size,
}: CollectionIconProps): ReactElement {
  const { name, order, iconAsset } = collection;
  if (iconAsset === null) {
    return <LetterTile text={name} accent={getAccentByIndex(order)} size={size} />;
  }
  const text = getGlyphIconText(iconAsset);
  if (text === null) {
    return <Picture name={iconAsset} size={size} />;
  }
  return (
    <GlyphText
      text={text}
      maxWidth={maxWidth}
      maxHeight={size * 0.8}
      characterColors={/\d/.test(text) ? digitColors : letterColors}
      weight="bold"
    />
  );
}
