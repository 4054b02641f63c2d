import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { CollectionIcon } from '../../components/CollectionIcon';
import { getCollectionTheme } from '../../components/getCollectionTheme';
import { LevelPicture } from '../../components/LevelPicture';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

import { HomeTile } from './HomeTile';

/** As fractions of the tile's width. */
const ICON_WIDTH_RATIO = 0.64;
const WIDE_TILE_ICON_WIDTH_RATIO = 0.33;
const PREVIEW_WIDTH_RATIO = 0.15;

const PREVIEW_LEVEL_COUNT = 3;

interface CategoryTileProps {
  readonly category: CollectionStore;
  readonly width: number;
  readonly height: number;
  /** A tile that spans several columns also shows the pictures of its first levels. */
  readonly isWide: boolean;
}

export const CategoryTile = observer(function CategoryTile({
  category,
  width,
  height,
  isWide,
}: CategoryTileProps): ReactElement {
  const { playFlow } = useStores();
  const { content, starCount, isLocked, isComplete } = category;
  const iconWidth = width * (isWide ? WIDE_TILE_ICON_WIDTH_RATIO : ICON_WIDTH_RATIO);
  const previewLevels = isWide ? content.levels.slice(0, PREVIEW_LEVEL_COUNT) : [];
  return (
    <HomeTile
      name={content.name}
      status={{ starCount, isLocked, isComplete }}
      accent={getCollectionTheme(content.id).accent}
      width={width}
      height={height}
      renderPicture={(size) => (
        <>
          <CollectionIcon collection={content} size={size} maxWidth={iconWidth} />
          {previewLevels.map((level) => (
            <LevelPicture
              key={level.id}
              level={level}
              size={Math.min(size, width * PREVIEW_WIDTH_RATIO)}
            />
          ))}
        </>
      )}
      onPress={() => playFlow.openCollection(category)}
    />
  );
});
