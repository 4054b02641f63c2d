import type { Stroke } from './stroke';
import type { CompactInk } from '../progress/writingSample';

export function expandInk(ink: CompactInk): Stroke[] {
  return ink.map((stroke) => stroke.map(([x, y, t]) => ({ x, y, t })));
}
