import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../theme';

export const { cardStyle } = StyleSheet.create({
  cardStyle: {
    padding: spacing.lg,
    borderRadius: radii.adultCard,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 0 ${colors.faintGuide}`,
  },
});

export function AdultCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[cardStyle, style]} {...viewProps} />;
}
