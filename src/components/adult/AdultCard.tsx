import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../theme';

/** For a pressable card, which cannot be an `AdultCard`. */
export const cardStyle = {
  padding: spacing.lg,
  borderRadius: radii.adultCard,
  backgroundColor: colors.surface,
  boxShadow: `0 2px 0 ${colors.faintGuide}`,
} as const satisfies ViewStyle;

export function AdultCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[cardStyle, style]} {...viewProps} />;
}
