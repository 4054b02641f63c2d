import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { colors, controlSizes, spacing } from '../theme';

import { AdultText } from './AdultText';
import { pressStyles } from './pressStyles';

interface ListRowProps {
  readonly label: string;
  readonly icon: Icon;
  readonly iconWeight?: 'bold' | 'fill';
  readonly onPress: () => void;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
}

/** One entry of a menu inside an `AdultCard`. */
export function ListRow({
  label,
  icon: RowIcon,
  iconWeight = 'fill',
  onPress,
  isBusy = false,
}: ListRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && pressStyles.pressed]}
    >
      <RowIcon size={24} weight={iconWeight} color={colors.adultPrimary} />
      <AdultText variant="label" style={styles.label}>
        {label}
      </AdultText>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.adultPrimary} />
      ) : (
        <CaretRightIcon size={16} weight="bold" color={colors.secondaryText} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlSizes.adult,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
