/** The fields are the SVG attributes of the same names. Line caps and joins are round. */
export interface DrawingPath {
  readonly d: string;
  readonly transform?: string;
  readonly fill?: string;
  readonly stroke: string;
  readonly strokeWidth: number;
  readonly strokeDasharray?: string;
}

/** A square that holds one copy of the level's bundled picture. */
export interface ImageFrame {
  readonly x: number;
  readonly y: number;
  readonly size: number;
}

/** A vector drawing that both the printed sheet and its preview render. */
export interface Drawing {
  readonly width: number;
  readonly height: number;
  readonly paths: readonly DrawingPath[];
  readonly imageFrames: readonly ImageFrame[];
}
