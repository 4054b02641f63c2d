import { type ReactElement, useCallback, useContext, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChildScreen } from '../ChildScreen';
import type { SceneryName } from '../scenery/sceneries';
import { ScreenVisibilityContext } from '../ScreenVisibilityContext';
import { useSafeAreaSize } from '../useSafeAreaSize';

import { getGridLayout, GRID_TOP_PADDING, type GridItemShape } from './getGridLayout';
import type { GridCell } from './GridItem';
import { GridMascot } from './GridMascot';

interface GridScreenProps<Item> {
  readonly scenery: SceneryName;
  readonly header: ReactElement;
  readonly items: readonly Item[];
  readonly itemShape: GridItemShape;
  /** The item to scroll into view whenever the screen becomes visible. */
  readonly focusedItem: Item | undefined;
  readonly getItemKey: (item: Item) => string;
  readonly renderItem: (item: Item, cell: GridCell) => ReactElement;
  readonly renderMascot: (size: number) => ReactElement;
}

/** A child screen whose virtualized grid scrolls out from behind the hills. */
export function GridScreen<Item>({
  scenery,
  header,
  items,
  itemShape,
  focusedItem,
  getItemKey,
  renderItem,
  renderMascot,
}: GridScreenProps<Item>): ReactElement {
  const layout = getGridLayout(itemShape, items.length, useSafeAreaSize());
  const { columnCount, columnWidth, rowHeight, groundHeight } = layout;
  const isVisible = useContext(ScreenVisibilityContext);
  const listRef = useRef<FlatList<Item>>(null);
  const focusedIndex = items.findIndex((item) => item === focusedItem);

  // The focused item goes in the second row, so that the child sees what came before it.
  const scrollToFocusedItem = useCallback(() => {
    if (!isVisible || focusedIndex < 0) return;
    const topRowIndex = Math.max(0, Math.floor(focusedIndex / columnCount) - 1);
    listRef.current?.scrollToOffset({ offset: topRowIndex * rowHeight, animated: false });
  }, [columnCount, focusedIndex, isVisible, rowHeight]);

  useEffect(scrollToFocusedItem, [scrollToFocusedItem]);

  return (
    <>
      <ChildScreen scenery={scenery} groundHeight={groundHeight} isGroundInFront>
        <View style={{ height: layout.headerHeight }}>{header}</View>
        <FlatList
          // FlatList cannot change numColumns while it is mounted.
          key={columnCount}
          ref={listRef}
          data={items}
          numColumns={columnCount}
          keyExtractor={getItemKey}
          getItemLayout={(_items, index) => ({
            index,
            length: rowHeight,
            offset: index * rowHeight,
          })}
          renderItem={({ item, index }) => (
            <View style={[styles.cell, { width: columnWidth, height: rowHeight }]}>
              {renderItem(item, { ...layout.itemSize, index })}
            </View>
          )}
          initialNumToRender={layout.visibleRowCount}
          maxToRenderPerBatch={2}
          updateCellsBatchingPeriod={16}
          windowSize={5}
          showsVerticalScrollIndicator={false}
          onContentSizeChange={scrollToFocusedItem}
          style={{ marginBottom: groundHeight }}
          contentContainerStyle={[styles.content, { paddingBottom: layout.landmarkHeight }]}
        />
      </ChildScreen>
      <GridMascot groundHeight={groundHeight} renderMascot={renderMascot} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: GRID_TOP_PADDING,
  },
  cell: { alignItems: 'center' },
});
