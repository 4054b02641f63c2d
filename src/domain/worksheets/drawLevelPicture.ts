import { getGlyph, RULED_LINES } from '../ink/glyphTable';
import type { Level } from '../levels/level';

import type { Drawing, DrawingPath, ImageFrame } from './drawing';
import { worksheetPalette } from './worksheetPalette';

const SIDE = 100;
const MAX_COLUMN_COUNT = 5;
/** From this count on, pictures are in rows of five, as in a ten-frame. */
const MIN_TEN_FRAME_COUNT = 10;
const INITIAL_SCALE = 0.46;

const CRAYON_PATH = 'M47 -2H53L61 20H64V96Q64 100 60 100H40Q36 100 36 96V20H39Z';
const CRAYON_WRAPPER_PATH =
  'M36 29H64V34H36ZM36 86H64V91H36ZM50 44A7 16 0 0 0 50 76A7 16 0 0 0 50 44';
const TILE_PATH =
  'M30 10H70A20 20 0 0 1 90 30V70A20 20 0 0 1 70 90H30A20 20 0 0 1 10 70V30A20 20 0 0 1 30 10Z';

/** Draws the square picture at the start of a worksheet row. */
export function drawLevelPicture(level: Level): Drawing {
  const emptyDrawing = { width: SIDE, height: SIDE, paths: [], imageFrames: [] };
  switch (level.kind) {
    case 'letter':
    case 'word':
      return { ...emptyDrawing, imageFrames: layOutImageGrid(1) };
    case 'number':
      return { ...emptyDrawing, imageFrames: layOutImageGrid(Number(level.word)) };
    case 'color':
      return { ...emptyDrawing, paths: drawCrayon(level.pictureAsset) };
    case 'custom':
      return { ...emptyDrawing, paths: drawLetterTile(level.word.charAt(0).toUpperCase()) };
  }
}

function layOutImageGrid(imageCount: number): ImageFrame[] {
  const columnCount =
    imageCount >= MIN_TEN_FRAME_COUNT ? MAX_COLUMN_COUNT : Math.ceil(Math.sqrt(imageCount));
  const size = SIDE / columnCount;
  const top = (SIDE - size * Math.ceil(imageCount / columnCount)) / 2;
  return Array.from({ length: imageCount }, (_, index) => ({
    x: size * (index % columnCount),
    y: top + size * Math.floor(index / columnCount),
    size,
  }));
}

/** The outline keeps a white crayon visible on paper. */
function drawCrayon(fill: string): DrawingPath[] {
  const outline = {
    transform: `rotate(40 ${SIDE / 2} ${SIDE / 2})`,
    stroke: worksheetPalette.secondaryText,
    strokeWidth: 1.4,
  };
  return [
    { ...outline, d: CRAYON_PATH, fill },
    { ...outline, d: CRAYON_WRAPPER_PATH, fill: worksheetPalette.paper },
  ];
}

function drawLetterTile(initial: string): DrawingPath[] {
  const glyph = getGlyph(initial);
  const x = (SIDE - glyph.width * INITIAL_SCALE) / 2;
  const y = (SIDE - RULED_LINES.baseline * INITIAL_SCALE) / 2;
  return [
    {
      d: TILE_PATH,
      fill: worksheetPalette.tile,
      stroke: worksheetPalette.border,
      strokeWidth: 1.2,
    },
    {
      d: glyph.strokePaths.join(''),
      transform: `translate(${x} ${y}) scale(${INITIAL_SCALE})`,
      stroke: worksheetPalette.tileLetter,
      strokeWidth: 16,
    },
  ];
}
