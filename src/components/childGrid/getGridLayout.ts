import { spacing } from '../theme';
import type { SafeAreaSize } from '../useSafeAreaSize';

/** A bubble is round. A card fits a short word, and a wide card a long word or a list name. */
export type GridItemShape = 'bubble' | 'card' | 'wideCard';

const phoneMetrics = {
  minItemWidths: { bubble: 96, card: 150, wideCard: 300 },
  cardHeight: 96,
  sideMargin: 20,
  columnGap: spacing.lg,
  rowGap: 30,
};

const tabletMetrics = {
  minItemWidths: { bubble: 136, card: 220, wideCard: 330 },
  cardHeight: 132,
  sideMargin: 56,
  columnGap: spacing.xxl,
  rowGap: 44,
};

export interface GridLayout {
  readonly columnCount: number;
  readonly columnGap: number;
  readonly itemWidth: number;
  readonly itemHeight: number;
  readonly rowHeight: number;
}

/** Fits as many columns as the width allows, and stretches the items to fill them. */
export function getGridLayout(shape: GridItemShape, { width, isTablet }: SafeAreaSize): GridLayout {
  const { minItemWidths, cardHeight, sideMargin, columnGap, rowGap } = isTablet
    ? tabletMetrics
    : phoneMetrics;
  const widthWithLastGap = width - 2 * sideMargin + columnGap;
  const columnCount = Math.max(
    1,
    Math.floor(widthWithLastGap / (minItemWidths[shape] + columnGap)),
  );
  const itemWidth = Math.floor(widthWithLastGap / columnCount - columnGap);
  const itemHeight = shape === 'bubble' ? itemWidth : cardHeight;
  return { columnCount, columnGap, itemWidth, itemHeight, rowHeight: itemHeight + rowGap };
}
