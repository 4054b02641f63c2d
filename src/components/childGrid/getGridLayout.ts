import { getSceneryScale } from '../scenery/getSceneryScale';
import { controlSizes, spacing } from '../theme';
import type { SafeAreaSize } from '../useSafeAreaSize';

/** A bubble is round. A card fits a short word, and a wide card a long word or a list name. */
export type GridItemShape = 'bubble' | 'card' | 'wideCard';

/** Room above the first row for its highlight and badges, in dp. */
export const GRID_TOP_PADDING = spacing.md;

/** In scenery units. */
const MIN_GROUND_HEIGHT = 60;
const MAX_GROUND_HEIGHT = 190;
const LANDMARK_HEIGHT = 50;

/** How much of the last visible row shows. A cut row tells the child that the grid scrolls. */
const CUT_ROW_FRACTION = 0.55;

const phoneMetrics = {
  minItemWidths: { bubble: controlSizes.childMain, card: 150, wideCard: 300 },
  cardHeight: controlSizes.childMain,
  headerHeight: 92,
  sideMargin: 20,
  columnGap: spacing.lg,
  rowGap: 30,
};

const tabletMetrics = {
  minItemWidths: { bubble: 136, card: 280, wideCard: 420 },
  cardHeight: 144,
  headerHeight: 124,
  sideMargin: 56,
  columnGap: spacing.xxl,
  rowGap: 40,
};

interface GridLayout {
  readonly headerHeight: number;
  readonly columnCount: number;
  readonly columnWidth: number;
  readonly rowHeight: number;
  readonly visibleRowCount: number;
  readonly itemSize: { readonly width: number; readonly height: number };
  readonly groundHeight: number;
  /** How far the landmarks rise above the horizon. */
  readonly landmarkHeight: number;
}

/** Fits as many columns as the width allows. The ground takes the height that the rows leave. */
export function getGridLayout(
  shape: GridItemShape,
  itemCount: number,
  { width, height, isTablet }: SafeAreaSize,
): GridLayout {
  const metrics = isTablet ? tabletMetrics : phoneMetrics;
  const { minItemWidths, cardHeight, headerHeight, sideMargin, columnGap, rowGap } = metrics;
  const scale = getSceneryScale(width);

  const rowWidth = width - 2 * sideMargin + columnGap;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minItemWidths[shape] + columnGap)));
  const columnWidth = Math.floor(rowWidth / columnCount);
  const maxItemHeight = shape === 'bubble' ? columnWidth - columnGap : cardHeight;

  const rowCount = Math.ceil(itemCount / columnCount);
  const skyHeight =
    height - headerHeight - GRID_TOP_PADDING - (MIN_GROUND_HEIGHT + LANDMARK_HEIGHT) * scale;
  const rowHeight = Math.max(
    controlSizes.childMain + rowGap,
    fitRowHeight(maxItemHeight + rowGap, rowCount, skyHeight),
  );
  const itemHeight = Math.min(maxItemHeight, rowHeight - rowGap);
  const spareHeight = Math.max(0, skyHeight - rowCount * rowHeight);

  return {
    headerHeight,
    columnCount,
    columnWidth,
    rowHeight,
    visibleRowCount: Math.max(1, Math.ceil(skyHeight / rowHeight)),
    itemSize: {
      width: shape === 'bubble' ? itemHeight : columnWidth - columnGap,
      height: itemHeight,
    },
    groundHeight: Math.min(MIN_GROUND_HEIGHT * scale + spareHeight, MAX_GROUND_HEIGHT * scale),
    landmarkHeight: LANDMARK_HEIGHT * scale,
  };
}

/** Returns the height nearest to `preferredHeight` that shows every row, or cuts the last visible one. */
function fitRowHeight(preferredHeight: number, rowCount: number, skyHeight: number): number {
  const fittingRowCount = skyHeight / preferredHeight;
  if (rowCount <= Math.round(fittingRowCount)) {
    return Math.min(preferredHeight, Math.floor(skyHeight / rowCount));
  }
  return Math.floor(skyHeight / (Math.floor(fittingRowCount) + CUT_ROW_FRACTION));
}
