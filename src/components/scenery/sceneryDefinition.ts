import type { ReactElement } from 'react';

export interface SceneryItem {
  /** SVG elements in scenery units (1 dp on a 390 dp phone). A standing shape's origin is its base. */
  readonly shape: ReactElement;
  /** A fraction of the screen's width. */
  readonly x: number;
  /** In the sky, a fraction of the sky's height. On the ground, scenery units below the horizon. */
  readonly y: number;
  readonly scale?: number;
  /** Leaves the item out on a phone, where it would crowd its neighbors or the content. */
  readonly isTabletOnly?: boolean;
}

/** Items are drawn in order, so the nearest comes last. */
export interface SceneryDefinition {
  readonly skyColors: readonly [top: string, bottom: string];
  readonly hillColors?: readonly [far: string, middle: string, near: string];
  /** A shape for a free corner of the header, in an 80x80 square centered on the origin. */
  readonly emblem?: ReactElement;
  readonly skyItems: readonly SceneryItem[];
  readonly groundItems: readonly SceneryItem[];
}
