import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../components/theme';

interface CardRowOrColumnProps {
  readonly isRow: boolean;
  readonly children: ReactNode;
}

/** Fills the card and spaces `children` evenly. */
export function CardRowOrColumn({ isRow, children }: CardRowOrColumnProps): ReactElement {
  return <View style={[styles.content, isRow && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.xs,
  },
  row: { flexDirection: 'row' },
});
