import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { accents, spacing } from '../theme';

import { AdultCard } from './AdultCard';
import { AdultText } from './AdultText';

export function CheckList({ items }: { readonly items: readonly string[] }): ReactElement {
  return (
    <AdultCard style={styles.card}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <CheckCircleIcon size={24} weight="fill" color={accents.green.border} />
          <AdultText variant="label" style={styles.text}>
            {item}
          </AdultText>
        </View>
      ))}
    </AdultCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
