import { screen, waitFor } from '@testing-library/react-native';

import { levelPlayStrings } from '../../../src/content/strings/levelPlayStrings';
import type { Point } from '../../../src/domain/ink/stroke';

import { CANVAS_LABEL_PATTERN, parseCanvasLabel, projectPoints } from './canvasGeometry';
import { CanvasTouches } from './CanvasTouches';
import { createTrace, type Ink } from './sampleInk';

export function getCurrentGlyph(): { character: string; glyphIndex: number } {
  return parseCanvasLabel(screen.getByLabelText(CANVAS_LABEL_PATTERN).props['aria-label']);
}

export function toCanvasPoints(points: readonly Point[]): Point[] {
  const svg = screen.getByTestId('current-glyph', { includeHiddenElements: true });
  const { minX, minY, vbWidth, vbHeight, width } = svg.props;
  return projectPoints(points, `${minX} ${minY} ${vbWidth} ${vbHeight}`, width);
}

/** Waits for the canvas, then draws `ink` on the current glyph with one finger. */
export async function drawInk(ink: Ink): Promise<void> {
  await screen.findByLabelText(CANVAS_LABEL_PATTERN);
  const touches = new CanvasTouches();
  for (const stroke of ink) {
    await touches.startStroke(0, toCanvasPoints(stroke));
    await touches.liftPointer(0);
  }
}

/** Traces the guide of the current glyph and of each glyph that the canvas then slides to. */
export async function traceRemainingGlyphs(): Promise<void> {
  await screen.findByLabelText(CANVAS_LABEL_PATTERN);
  const { character, glyphIndex } = getCurrentGlyph();
  await drawInk(createTrace(character));
  if (screen.queryByLabelText(levelPlayStrings.nextGlyph) === null) return;

  await waitFor(() => expect(getCurrentGlyph().glyphIndex).toBeGreaterThan(glyphIndex), {
    interval: 300,
  });
  await traceRemainingGlyphs();
}
