import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '../../components/adult/PressableCard';
import { TitledText } from '../../components/adult/TitledText';
import { colors, spacing } from '../../components/theme';

interface ShortcutCardProps {
  readonly icon: Icon;
  readonly label: string;
  readonly detail: string;
  readonly onPress: () => void;
}

export function ShortcutCard({
  icon: CardIcon,
  label,
  detail,
  onPress,
}: ShortcutCardProps): ReactElement {
  return (
    <PressableCard
      accessibilityLabel={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.card}
    >
      <CardIcon size={26} weight="bold" color={colors.adultPrimary} />
      <View style={styles.texts}>
        <TitledText title={label} message={detail} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: { flexShrink: 1 },
});
