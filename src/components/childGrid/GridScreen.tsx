import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ChildScreen } from '../ChildScreen';
import { Entrance } from '../Entrance';
import type { SceneryName } from '../scenery/sceneries';
import { useSceneryScale } from '../scenery/useSceneryScale';
import { spacing } from '../theme';
import type { GridLayout } from './getGridLayout';

/** Heights above the bottom of the safe area, in scenery units. */
const HORIZON_HEIGHT = 66;
const LIST_BOTTOM_HEIGHT = 34;
const LANDMARK_TOP_HEIGHT = 112;

const MAX_STAGGER_INDEX = 12;

interface GridScreenProps<Item> {
  readonly scenery: SceneryName;
  readonly header: ReactElement;
  readonly layout: GridLayout;
  readonly items: readonly Item[];
  /** The index of the item to scroll into view, or -1 to keep the scroll position. */
  readonly focusedIndex: number;
  readonly getItemKey: (item: Item) => string;
  readonly renderItem: (item: Item) => ReactElement;
}

/** A child screen whose virtualized grid scrolls out from behind the hills. */
export function GridScreen<Item>({
  scenery,
  header,
  layout,
  items,
  focusedIndex,
  getItemKey,
  renderItem,
}: GridScreenProps<Item>): ReactElement {
  const { columnCount, columnGap, rowHeight } = layout;
  const sceneryScale = useSceneryScale();
  const listRef = useRef<FlatList<Item>>(null);

  // The focused item goes in the second row, so that the child sees what came before it.
  const scrollToFocusedItem = useCallback(() => {
    if (focusedIndex < 0) return;
    const topRowIndex = Math.max(0, Math.floor(focusedIndex / columnCount) - 1);
    listRef.current?.scrollToOffset({ offset: topRowIndex * rowHeight, animated: false });
  }, [columnCount, focusedIndex, rowHeight]);

  useEffect(scrollToFocusedItem, [scrollToFocusedItem]);

  return (
    <ChildScreen scenery={scenery} groundHeight={HORIZON_HEIGHT * sceneryScale} isGroundInFront>
      {header}
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        ref={listRef}
        data={items}
        numColumns={columnCount}
        keyExtractor={getItemKey}
        getItemLayout={(_items, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        renderItem={({ item, index }) => (
          <Entrance
            staggerIndex={Math.min(index, MAX_STAGGER_INDEX)}
            style={{ height: rowHeight, marginHorizontal: columnGap / 2 }}
          >
            {renderItem(item)}
          </Entrance>
        )}
        windowSize={3}
        // Android would detach a row whose badge or highlight still overhangs into the viewport.
        removeClippedSubviews={false}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={scrollToFocusedItem}
        style={{ marginBottom: LIST_BOTTOM_HEIGHT * sceneryScale }}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: (LANDMARK_TOP_HEIGHT - LIST_BOTTOM_HEIGHT) * sceneryScale },
        ]}
      />
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.lg },
});
