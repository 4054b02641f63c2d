import type { Level } from '../levels/level';
import type { LetterCase } from '../settings/settings';
import { applyLetterCase } from '../writing/getWritingTarget';

import type { Drawing } from './drawing';
import { drawLevelPicture } from './drawLevelPicture';
import { drawTracingLines } from './drawTracingLines';

export interface WorksheetRow {
  readonly picture: Drawing;
  /** The bundled picture that fills `picture.imageFrames`, or null if there are none. */
  readonly pictureName: string | null;
  /** Printed under the picture: "ball" for B, "twelve" for 12, and otherwise the word. */
  readonly caption: string;
  /** The characters to trace. */
  readonly text: string;
  readonly lines: Drawing;
}

export function createWorksheetRow(level: Level, letterCase: LetterCase): WorksheetRow {
  const text = applyLetterCase(level.word, letterCase);
  const picture = drawLevelPicture(level);
  const caption = level.kind === 'number' ? level.spokenAs : level.keyword;
  return {
    picture,
    pictureName: picture.imageFrames.length > 0 ? level.pictureAsset : null,
    caption: applyLetterCase(caption ?? level.word, letterCase),
    text,
    lines: drawTracingLines(text),
  };
}
