import type { ReactElement } from 'react';

import { Badge } from './Badge';
import { Picture } from './Picture';
import { accents } from './theme';

/** Marks the tile of a collection whose levels are all complete. */
export function TrophyBadge({ size }: { readonly size: number }): ReactElement {
  return (
    <Badge size={size} backgroundColor={accents.violet.fill}>
      <Picture name="trophy" size={size * 0.68} />
    </Badge>
  );
}
