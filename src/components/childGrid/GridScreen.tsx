import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChildScreen } from '../ChildScreen';
import { Entrance } from '../Entrance';
import type { SceneryName } from '../scenery/sceneries';
import { useSafeAreaSize } from '../useSafeAreaSize';

import { getGridLayout, GRID_TOP_PADDING, type GridItemShape } from './getGridLayout';
import { GridMascot } from './GridMascot';

const MAX_STAGGER_INDEX = 12;

interface GridScreenProps<Item> {
  readonly scenery: SceneryName;
  readonly header: ReactElement;
  readonly items: readonly Item[];
  readonly itemShape: GridItemShape;
  /** The item to scroll into view. Without one the scroll position stays. */
  readonly focusedItem: Item | undefined;
  readonly isSpeaking: boolean;
  readonly getItemKey: (item: Item) => string;
  readonly renderItem: (item: Item, size: { width: number; height: number }) => ReactElement;
}

/** A child screen whose virtualized grid scrolls out from behind the hills. */
export function GridScreen<Item>({
  scenery,
  header,
  items,
  itemShape,
  focusedItem,
  isSpeaking,
  getItemKey,
  renderItem,
}: GridScreenProps<Item>): ReactElement {
  const layout = getGridLayout(itemShape, items.length, useSafeAreaSize());
  const { columnCount, columnWidth, rowHeight, groundHeight } = layout;
  const listRef = useRef<FlatList<Item>>(null);
  const focusedIndex = items.findIndex((item) => item === focusedItem);

  // The focused item goes in the second row, so that the child sees what came before it.
  const scrollToFocusedItem = useCallback(() => {
    if (focusedIndex < 0) return;
    const topRowIndex = Math.max(0, Math.floor(focusedIndex / columnCount) - 1);
    listRef.current?.scrollToOffset({ offset: topRowIndex * rowHeight, animated: false });
  }, [columnCount, focusedIndex, rowHeight]);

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
            <Entrance
              staggerIndex={Math.min(index, MAX_STAGGER_INDEX)}
              style={[styles.cell, { width: columnWidth, height: rowHeight }]}
            >
              {renderItem(item, layout.itemSize)}
            </Entrance>
          )}
          windowSize={3}
          showsVerticalScrollIndicator={false}
          onContentSizeChange={scrollToFocusedItem}
          style={{ marginBottom: groundHeight }}
          contentContainerStyle={[styles.content, { paddingBottom: layout.landmarkHeight }]}
        />
      </ChildScreen>
      <GridMascot groundHeight={groundHeight} isSpeaking={isSpeaking} />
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
