/** Strokes for storage: each point is `[x, y, t]` in integers, with `t` counted from the first point. */
export type CompactInk = readonly (readonly (readonly [number, number, number])[])[];

/** Accepted ink of one level, laid out on one line. */
export interface WritingSample {
  /** ISO datetime. */
  readonly writtenAt: string;
  readonly ink: CompactInk;
}
