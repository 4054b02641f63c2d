import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows } from './theme';

/** The white card that holds the task of a child screen. It centers its children. */
export function ChildCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.childCard,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
