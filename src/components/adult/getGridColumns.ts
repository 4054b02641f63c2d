import { getContentWidth } from './getContentWidth';

export const CELL_GAP = 10;

interface GridColumns {
  readonly columnCount: number;
  readonly cellWidth: number;
}

/** Fits as many cells as possible across the adult content column. Widths are in dp. */
export function getGridColumns(screenWidth: number, minCellWidth: number): GridColumns {
  const rowWidth = getContentWidth(screenWidth) + CELL_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minCellWidth + CELL_GAP)));
  return { columnCount, cellWidth: rowWidth / columnCount - CELL_GAP };
}
