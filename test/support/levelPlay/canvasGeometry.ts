import type { Point } from '../../../src/domain/ink/stroke';

export const CANVAS_LABEL_PATTERN = /^Write (.) here, (\d+) of (\d+)$/;

export function parseCanvasLabel(label: string): { character: string; glyphIndex: number } {
  const [, character, position] = CANVAS_LABEL_PATTERN.exec(label) ?? [];
  if (character === undefined) throw new Error(`label "${label}" is not the canvas's label`);
  return { character, glyphIndex: Number(position) - 1 };
}

/** Converts glyph units to dp by the rendered guide's `viewBox`, so a test traces what a child sees. */
export function projectPoints(points: readonly Point[], viewBox: string, width: number): Point[] {
  const [minX = 0, minY = 0, viewBoxWidth = width] = viewBox.split(' ').map(Number);
  const scale = width / viewBoxWidth;
  return points.map(({ x, y }) => ({ x: (x - minX) * scale, y: (y - minY) * scale }));
}
