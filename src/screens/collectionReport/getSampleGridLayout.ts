import { COLUMN_PADDING, MAX_COLUMN_WIDTH } from '../../components/adult/columnStyle';
import type { Level } from '../../domain/levels/level';

export const CELL_GAP = 10;

/** In dp, at a font scale of 1. */
const MIN_CHARACTER_CELL_WIDTH = 100;
const MIN_WORD_CELL_WIDTH = 150;

interface GridLayout {
  readonly columnCount: number;
  readonly cellWidth: number;
}

/** Fits as many cells as possible across the adult content column. */
export function getSampleGridLayout(
  levels: readonly Pick<Level, 'kind'>[],
  screenWidth: number,
  fontScale: number,
): GridLayout {
  const gridWidth = Math.min(screenWidth, MAX_COLUMN_WIDTH) - 2 * COLUMN_PADDING;
  const hasWords = levels.some(({ kind }) => kind !== 'letter' && kind !== 'number');
  const minCellWidth =
    (hasWords ? MIN_WORD_CELL_WIDTH : MIN_CHARACTER_CELL_WIDTH) * Math.max(1, fontScale);
  const columnCount = Math.max(1, Math.floor((gridWidth + CELL_GAP) / (minCellWidth + CELL_GAP)));
  return { columnCount, cellWidth: (gridWidth + CELL_GAP) / columnCount - CELL_GAP };
}
