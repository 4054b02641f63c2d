import { COLUMN_PADDING, MAX_COLUMN_WIDTH } from './columnStyle';

/** Returns the width in dp that `columnStyle` leaves for its content. */
export function getContentWidth(screenWidth: number): number {
  return Math.min(screenWidth, MAX_COLUMN_WIDTH) - 2 * COLUMN_PADDING;
}
