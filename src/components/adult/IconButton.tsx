import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, controlSizes, radii } from '../theme';

import { pressStyles } from './pressStyles';

interface IconButtonProps {
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
  readonly icon: Icon;
  readonly iconWeight?: 'bold' | 'fill';
  readonly color?: string;
  readonly backgroundColor?: string;
  readonly isDisabled?: boolean;
}

export function IconButton({
  accessibilityLabel,
  onPress,
  icon: ButtonIcon,
  iconWeight = 'bold',
  color = colors.text,
  backgroundColor,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        pressed && pressStyles.pressed,
        isDisabled && pressStyles.disabled,
      ]}
    >
      <ButtonIcon size={24} weight={iconWeight} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlSizes.adult,
    height: controlSizes.adult,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
