import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { AdultCard } from './AdultCard';
import { SectionTitle } from './SectionTitle';

interface SectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** A title above one card. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <AdultCard style={styles.card}>{children}</AdultCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.lg },
});
