import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';

import { Picture } from '../Picture';
import { colors } from '../theme';

import { MediaRow } from './MediaRow';
import { PressableCard } from './PressableCard';

interface ActionCardProps {
  readonly pictureName: string;
  readonly label: string;
  readonly detail: string;
  readonly onPress: () => void;
}

/** A card with a picture that opens another screen. */
export function ActionCard({ pictureName, label, detail, onPress }: ActionCardProps): ReactElement {
  return (
    <PressableCard accessibilityLabel={label} accessibilityHint={detail} onPress={onPress}>
      <MediaRow
        media={<Picture name={pictureName} size={44} />}
        title={label}
        message={detail}
        accessory={<CaretRightIcon size={16} weight="bold" color={colors.secondaryText} />}
      />
    </PressableCard>
  );
}
