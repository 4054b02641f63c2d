import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod/mini';

import type { Stroke } from '../../src/domain/ink/stroke';

export interface InkSample {
  /** The character, or an empty string for a scribble or doodle. */
  readonly label: string;
  readonly strokes: readonly Stroke[];
}

const rowSchema = z.object({
  label: z.string(),
  strokes: z.array(z.array(z.tuple([z.number(), z.number()]))),
});

/** Reads every JSON Lines file in `directory`. */
export function readInkSamples(directory: string): InkSample[] {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.jsonl'));
  if (fileNames.length === 0) {
    throw new Error(`directory "${directory}" contains no .jsonl file`);
  }
  return fileNames
    .sort()
    .flatMap((fileName) => readFileSync(path.join(directory, fileName), 'utf8').trim().split('\n'))
    .map((line) => rowSchema.parse(JSON.parse(line)))
    .map(({ label, strokes }) => ({
      label,
      strokes: strokes.map((stroke) => stroke.map(([x, y]) => ({ x, y, t: 0 }))),
    }));
}
