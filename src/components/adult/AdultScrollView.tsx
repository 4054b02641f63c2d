import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

import { columnStyle } from './columnStyle';

interface AdultScrollViewProps {
  /** Narrows the column, and centers content that is shorter than the screen. */
  readonly isCentered?: boolean;
  readonly children: ReactNode;
}

/** The scrolling body of an `AdultScreen`. */
export function AdultScrollView({
  isCentered = false,
  children,
}: AdultScrollViewProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[columnStyle, styles.content, isCentered && styles.centered]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.lg },
  centered: { maxWidth: 560, flexGrow: 1, justifyContent: 'center' },
});
