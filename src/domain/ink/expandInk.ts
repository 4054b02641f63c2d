import type { CompactInk } from '../progress/writingSample';

import type { Stroke } from './stroke';

export function expandInk(ink: CompactInk): Stroke[] {
  return ink.map((stroke) => stroke.map(([x, y, t]) => ({ x, y, t })));
}
