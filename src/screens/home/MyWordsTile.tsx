import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { customListTheme } from '../../components/getCollectionTheme';
import { Picture } from '../../components/Picture';
import { childStrings } from '../../content/strings/childStrings';
import { useStores } from '../../stores/useStores';

import { HomeTile } from './HomeTile';

interface MyWordsTileProps {
  readonly width: number;
  readonly height: number;
}

export const MyWordsTile = observer(function MyWordsTile({
  width,
  height,
}: MyWordsTileProps): ReactElement {
  const { catalog, playFlow } = useStores();
  const isComplete = catalog.lists.every((list) => list.isComplete);
  return (
    <HomeTile
      name={childStrings.myWords}
      status={{ starCount: catalog.listStarCount, isComplete }}
      accent={customListTheme.accent}
      width={width}
      height={height}
      renderPicture={(size) => <Picture name="heart-with-ribbon" size={size} />}
      onPress={playFlow.openMyWords}
    />
  );
});
