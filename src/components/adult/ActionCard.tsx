import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Picture } from '../Picture';
import { colors } from '../theme';
import { cardStyle } from './AdultCard';
import { MediaRow } from './MediaRow';
import { pressStyles } from './pressStyles';

interface ActionCardProps {
  readonly pictureName: string;
  readonly label: string;
  readonly detail: string;
  readonly onPress: () => void;
}

/** A card with a picture that opens another screen. */
export function ActionCard({ pictureName, label, detail, onPress }: ActionCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && pressStyles.pressed]}
    >
      <MediaRow
        media={<Picture name={pictureName} size={44} />}
        title={label}
        message={detail}
        accessory={<CaretRightIcon size={16} weight="bold" color={colors.secondaryText} />}
      />
    </Pressable>
  );
}
