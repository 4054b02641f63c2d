import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { accents, colors, controlSizes, radii, spacing, textButtonAccent } from '../theme';

import { AdultText } from './AdultText';
import { pressStyles } from './pressStyles';
import { RaisedPressable } from './RaisedPressable';

const variantColors = {
  primary: { backgroundColor: textButtonAccent.fill, contentColor: colors.onAccent },
  secondary: { backgroundColor: accents.violet.background, contentColor: accents.violet.border },
  text: { backgroundColor: 'transparent', contentColor: accents.violet.border },
  destructive: { backgroundColor: colors.error, contentColor: colors.onAccent },
} as const;

interface AdultButtonProps {
  readonly label: string;
  /** Replaces `label` for a screen reader, where several buttons have the same text. */
  readonly accessibilityLabel?: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof variantColors;
  readonly icon?: Icon;
  readonly iconWeight?: 'bold' | 'fill';
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
}

export function AdultButton({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  iconWeight = 'bold',
  isBusy = false,
  isDisabled = false,
}: AdultButtonProps): ReactElement {
  const { backgroundColor, contentColor } = variantColors[variant];
  const pressableProps = {
    accessibilityLabel,
    'aria-busy': isBusy,
    disabled: isBusy || isDisabled,
    onPress: () => onPress(),
  };
  const content = (
    <View style={styles.content}>
      {isBusy && <ActivityIndicator aria-hidden color={contentColor} />}
      {!isBusy && ButtonIcon && <ButtonIcon size={20} weight={iconWeight} color={contentColor} />}
      <AdultText
        variant={variant === 'primary' ? 'heading' : 'label'}
        color={contentColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AdultText>
    </View>
  );

  if (variant === 'primary') {
    return (
      <RaisedPressable
        {...pressableProps}
        faceColor={backgroundColor}
        edgeColor={textButtonAccent.border}
        style={isDisabled && pressStyles.disabled}
      >
        {content}
      </RaisedPressable>
    );
  }
  return (
    <Pressable
      {...pressableProps}
      role="button"
      style={({ pressed }) => [
        styles.flatButton,
        { backgroundColor },
        pressed && pressStyles.pressed,
        isDisabled && pressStyles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  flatButton: { borderRadius: radii.control },
  content: {
    minHeight: controlSizes.adult,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
