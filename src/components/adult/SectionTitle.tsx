import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { AdultText } from './AdultText';

interface SectionTitleProps {
  readonly title: string;
  /** Shown at the end of the line, such as "4 of 50". */
  readonly detail?: string;
}

export function SectionTitle({ title, detail }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AdultText variant="heading" role="heading" style={styles.title}>
        {title}
      </AdultText>
      {detail !== undefined && <AdultText variant="caption">{detail}</AdultText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
});
