import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildScreen } from '../../components/ChildScreen';
import { Entrance } from '../../components/Entrance';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import { useStores } from '../../stores/useStores';

import { CategoryTile } from './CategoryTile';
import { getHomeLayout } from './getHomeLayout';
import { HomeHeader } from './HomeHeader';
import { MyWordsTile } from './MyWordsTile';

/** The part of the header that is below the horizon, where the mascot stands. */
const HEADER_GROUND_RATIO = 0.36;

export const HomeScreen = observer(function HomeScreen(): ReactElement {
  const { categories, lists } = useStores().catalog;
  const safeAreaSize = useSafeAreaSize();
  const hasLists = lists.length > 0;
  const { margin, rowGap, headerHeight, gridHeight, tileWidth, tileHeight, firstTileWidth } =
    getHomeLayout(categories.length + (hasLists ? 1 : 0), safeAreaSize);

  return (
    <ChildScreen
      scenery="day"
      groundHeight={gridHeight + headerHeight * HEADER_GROUND_RATIO}
      // On a phone the mascot and the play button would cover the trees.
      landmarkArea={safeAreaSize.isTablet ? 'full' : 'none'}
    >
      <HomeHeader height={headerHeight} />
      <View style={[styles.grid, { rowGap, paddingHorizontal: margin }]}>
        {categories.map((category, index) => {
          const width = index === 0 ? firstTileWidth : tileWidth;
          return (
            <Entrance key={category.content.id} staggerIndex={index}>
              <CategoryTile
                category={category}
                width={width}
                height={tileHeight}
                isWide={width > tileWidth}
              />
            </Entrance>
          );
        })}
        {hasLists && (
          <Entrance staggerIndex={categories.length}>
            <MyWordsTile width={tileWidth} height={tileHeight} />
          </Entrance>
        )}
      </View>
    </ChildScreen>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
