/** A position in glyph units: y points down, with the top line at 0 and the baseline at 100. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface InkPoint extends Point {
  /** Timestamp in milliseconds. */
  readonly t: number;
}

/** The points from one touch-down to its release. */
export type Stroke = readonly InkPoint[];
