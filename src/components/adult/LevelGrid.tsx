import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Level } from '../../domain/levels/level';
import { spacing } from '../theme';
import { useSafeAreaSize } from '../useSafeAreaSize';

import { columnStyle } from './columnStyle';
import { CELL_GAP, getGridColumns } from './getGridColumns';
import { virtualizationProps } from './virtualizationProps';

interface LevelGridProps {
  readonly levels: readonly Level[];
  /** In dp, at a font scale of 1. */
  readonly minCellWidth: number;
  readonly renderLevel: (level: Level) => ReactElement;
  readonly header: ReactElement;
  readonly footer?: ReactElement | null;
}

/** The scrolling body of an `AdultScreen` that has one cell for each level. */
export function LevelGrid({
  levels,
  minCellWidth,
  renderLevel,
  header,
  footer,
}: LevelGridProps): ReactElement {
  const { width } = useSafeAreaSize();
  const { fontScale } = useWindowDimensions();
  const { columnCount, cellWidth } = getGridColumns(width, minCellWidth * Math.max(1, fontScale));
  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      {...virtualizationProps}
      data={levels}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: cellWidth }]}>{renderLevel(item)}</View>
      )}
      contentContainerStyle={[columnStyle, styles.content]}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  row: { gap: CELL_GAP },
  cell: { marginBottom: CELL_GAP },
});
