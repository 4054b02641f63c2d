import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { ReactElement } from 'react';

import { Badge } from './Badge';
import { colors } from './theme';

export function LockBadge({ size }: { readonly size: number }): ReactElement {
  return (
    <Badge size={size} backgroundColor={colors.text}>
      <LockKeyIcon size={size * 0.54} weight="fill" color={colors.padlock} />
    </Badge>
  );
}
