import { getControlScale } from '../../components/getControlScale';
import { BUTTON_EDGE_HEIGHT, controlSizes, spacing } from '../../components/theme';
import type { SafeAreaSize } from '../../components/useSafeAreaSize';

const phoneMetrics = {
  columnCount: 2,
  margin: spacing.lg,
  columnGap: spacing.lg,
  headerRatio: 0.26,
};
const portraitTabletMetrics = { columnCount: 3, margin: 40, columnGap: 28, headerRatio: 0.3 };
const landscapeTabletMetrics = { ...portraitTabletMetrics, columnCount: 4, headerRatio: 0.35 };

const ROW_GAP_RATIO = 0.016;
/** Room for the play button below the grown-ups button, in dp. */
const PREFERRED_HEADER_HEIGHT = 188;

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
export function getHomeLayout(tileCount: number, safeAreaSize: SafeAreaSize): HomeLayout {
  const { width, height, isTablet } = safeAreaSize;
  const scale = getControlScale(safeAreaSize);
  const tabletMetrics = width > height ? landscapeTabletMetrics : portraitTabletMetrics;
  const { columnCount, margin, columnGap, headerRatio } = isTablet ? tabletMetrics : phoneMetrics;
  const rowCount = Math.ceil(tileCount / columnCount);
  const emptyCellCount = rowCount * columnCount - tileCount;

  const columnWidth = Math.floor((width - 2 * margin + columnGap) / columnCount);
  const rowGap =
    BUTTON_EDGE_HEIGHT + Math.floor((isTablet ? Math.max(width, height) : height) * ROW_GAP_RATIO);
  const bottomMargin = margin - spacing.md;
  const maxHeaderHeight = Math.max(height * headerRatio, PREFERRED_HEADER_HEIGHT);
  const preferredRowHeight = Math.floor((height - maxHeaderHeight - bottomMargin) / rowCount);
  const tileHeight = Math.max(controlSizes.childMain * scale, preferredRowHeight - rowGap);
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
