/** Stroke widths in glyph units. */
export const INK_WIDTH = 9;
export const GUIDE_WIDTH = 17;

/** The palette of the ruled paper and what is printed on it. */
export const canvasColors = {
  ruledLine: '#BFDDF7',
  baseline: '#FFB3B3',
  lowerBand: '#F5F9FF',
  darkGuide: '#C9C0EC',
  dottedGuide: '#DAD1FC',
  matchedGuide: '#BBEBCD',
  rejectedInk: '#B5A3FC',
  pendingGlyph: '#A9A1CB',
} as const;

export const SLIDE_DURATION_MS = 380;
