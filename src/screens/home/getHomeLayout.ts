import { BUTTON_EDGE_HEIGHT, controlSizes, spacing } from '../../components/theme';
import type { SafeAreaSize } from '../../components/useSafeAreaSize';

const phoneMetrics = {
  columnCount: 2,
  margin: spacing.lg,
  columnGap: spacing.lg,
  headerRatio: 0.24,
};
const portraitTabletMetrics = { columnCount: 3, margin: 40, columnGap: 28, headerRatio: 0.3 };
const landscapeTabletMetrics = { ...portraitTabletMetrics, columnCount: 4, headerRatio: 0.35 };

const ROW_GAP_RATIO = 0.016;

export interface HomeLayout {
  readonly margin: number;
  readonly rowGap: number;
  readonly headerHeight: number;
  readonly gridHeight: number;
  readonly tileWidth: number;
  readonly tileHeight: number;
  /** The first tile also spans the cells that would stay empty, so that the grid has no hole. */
  readonly firstTileWidth: number;
}

/** Fits every tile on the screen. The header shrinks before a tile falls below its minimum size. */
export function getHomeLayout(
  tileCount: number,
  { width, height, isTablet }: SafeAreaSize,
): HomeLayout {
  const tabletMetrics = width > height ? landscapeTabletMetrics : portraitTabletMetrics;
  const { columnCount, margin, columnGap, headerRatio } = isTablet ? tabletMetrics : phoneMetrics;
  const rowCount = Math.ceil(tileCount / columnCount);
  const emptyCellCount = rowCount * columnCount - tileCount;

  const columnWidth = Math.floor((width - 2 * margin + columnGap) / columnCount);
  const rowGap = BUTTON_EDGE_HEIGHT + Math.floor(Math.max(width, height) * ROW_GAP_RATIO);
  const bottomMargin = margin - spacing.md;
  const preferredRowHeight = Math.floor((height * (1 - headerRatio) - bottomMargin) / rowCount);
  const tileHeight = Math.max(controlSizes.childMain, preferredRowHeight - rowGap);
  const gridHeight = rowCount * (tileHeight + rowGap) + bottomMargin;

  return {
    margin,
    rowGap,
    headerHeight: height - gridHeight,
    gridHeight,
    tileWidth: columnWidth - columnGap,
    tileHeight,
    firstTileWidth: columnWidth * (1 + emptyCellCount) - columnGap,
  };
}
