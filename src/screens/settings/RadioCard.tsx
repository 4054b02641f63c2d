import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AdultText } from '../../components/adult/AdultText';
import { pressStyles } from '../../components/adult/pressStyles';
import { useIsLargeText } from '../../components/adult/useIsLargeText';
import { Badge } from '../../components/Badge';
import { colors, radii, spacing } from '../../components/theme';

interface RadioCardProps {
  readonly label: string;
  readonly isChecked: boolean;
  readonly onPress: () => void;
  /** A picture of the option's effect. */
  readonly children: ReactNode;
}

export function RadioCard({ label, isChecked, onPress, children }: RadioCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="radio"
      accessibilityLabel={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        !isLargeText && styles.equalWidth,
        isChecked && styles.checked,
        pressed && pressStyles.pressed,
      ]}
    >
      {children}
      <AdultText variant="label" isCentered style={styles.label}>
        {label}
      </AdultText>
      {isChecked && (
        <Badge size={28} backgroundColor={colors.adultPrimary} position={styles.badge}>
          <CheckIcon size={14} weight="bold" color={colors.onAccent} />
        </Badge>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  equalWidth: { flex: 1 },
  checked: { borderColor: colors.adultPrimary, backgroundColor: colors.adultBackground },
  label: { fontSize: 14 },
  badge: { top: -10, right: -8 },
});
