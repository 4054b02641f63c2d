import { getGuideStrokes } from '../ink/getGuideStrokes';
import { getGlyph, RULED_LINES } from '../ink/glyphTable';
import { createStrokeStart } from '../ink/strokeStart';

import type { Drawing, DrawingPath } from './drawing';
import { worksheetPalette } from './worksheetPalette';

// Lengths are in glyph units. At `MIN_LINE_WIDTH` a printed capital is about 15 mm tall.
const MIN_LINE_WIDTH = 980;
const SIDE_MARGIN = 24;
const LETTER_GAP = 26;
const SPACE_WIDTH = 30;
const REPEAT_GAP = 84;
const TRACING_LINE_TOP = 12;
const EMPTY_LINE_TOP = 182;
const HEIGHT = 316;

const START_DOT_PATH = 'M-5 0a5 5 0 1 0 10 0a5 5 0 1 0 -10 0';
const ARROW_PATH = 'M0 0H16M23 0L16 -4V4Z';

/**
 * Draws `text` in dots on a ruled line, as many times as it fits, above an empty ruled line.
 * A long text widens the drawing, so it prints smaller and is never cut.
 */
export function drawTracingLines(text: string): Drawing {
  const textWidth = [...text].reduce((sum, character) => sum + getAdvance(character), -LETTER_GAP);
  const width = Math.max(MIN_LINE_WIDTH, textWidth + 2 * SIDE_MARGIN);
  const repeatCount = Math.floor((width - 2 * SIDE_MARGIN + REPEAT_GAP) / (textWidth + REPEAT_GAP));

  const paths = [TRACING_LINE_TOP, EMPTY_LINE_TOP].flatMap((top) => drawRuledLines(top, width));
  for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex++) {
    const markerPath = repeatIndex === 0 ? START_DOT_PATH + ARROW_PATH : START_DOT_PATH;
    let x = SIDE_MARGIN + repeatIndex * (textWidth + REPEAT_GAP);
    for (const character of text) {
      if (character !== ' ') {
        paths.push(drawDottedGlyph(character, x), drawStartMarker(character, x, markerPath));
      }
      x += getAdvance(character);
    }
  }
  return { width, height: HEIGHT, paths, imageFrames: [] };
}

function getAdvance(character: string): number {
  return (character === ' ' ? SPACE_WIDTH : getGlyph(character).width) + LETTER_GAP;
}

function drawRuledLines(top: number, width: number): DrawingPath[] {
  const drawLine = (y: number, stroke: string): DrawingPath => ({
    d: `M1 ${top + y}H${width - 1}`,
    stroke,
    strokeWidth: 1.8,
  });
  return [
    drawLine(RULED_LINES.top, worksheetPalette.ruledLine),
    { ...drawLine(RULED_LINES.midline, worksheetPalette.ruledLine), strokeDasharray: '12 12' },
    drawLine(RULED_LINES.baseline, worksheetPalette.baseline),
  ];
}

function drawDottedGlyph(character: string, x: number): DrawingPath {
  return {
    d: getGlyph(character).strokePaths.join(''),
    transform: `translate(${x} ${TRACING_LINE_TOP})`,
    stroke: worksheetPalette.dots,
    strokeWidth: 5,
    strokeDasharray: '0.1 9.85',
  };
}

/** Marks only the first stroke: at this size a marker on every stroke hides a small letter. */
function drawStartMarker(character: string, x: number, d: string): DrawingPath {
  const [firstStroke = []] = getGuideStrokes(character);
  const start = createStrokeStart(firstStroke);
  const position = `${x + start.x} ${TRACING_LINE_TOP + start.y}`;
  return {
    d,
    transform: `translate(${position}) rotate(${Math.round(start.angleDegrees)})`,
    fill: worksheetPalette.startMarker,
    stroke: worksheetPalette.startMarker,
    strokeWidth: 2,
  };
}
