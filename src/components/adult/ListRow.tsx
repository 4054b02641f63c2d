import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { colors, controlSizes, spacing } from '../theme';
import { AdultText } from './AdultText';
import { pressStyles } from './pressStyles';

interface ListRowProps {
  readonly label: string;
  /** A short value, such as "2 lists". */
  readonly detail?: string;
  readonly icon: Icon;
  readonly iconWeight?: 'bold' | 'fill';
  readonly onPress: () => void;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
}

/** One entry of a menu inside an `AdultCard`. */
export function ListRow({
  label,
  detail,
  icon: RowIcon,
  iconWeight = 'fill',
  onPress,
  isBusy = false,
}: ListRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      accessibilityHint={detail}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && pressStyles.pressed]}
    >
      <RowIcon size={24} weight={iconWeight} color={colors.adultPrimary} />
      <View style={styles.texts}>
        <AdultText variant="label" style={styles.label}>
          {label}
        </AdultText>
        {detail !== undefined && <AdultText variant="caption">{detail}</AdultText>}
      </View>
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
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
