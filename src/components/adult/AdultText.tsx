import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fontFamilies } from '../theme';

interface AdultTextProps extends TextProps {
  readonly variant?: keyof typeof textStyles;
  readonly color?: string;
  readonly isCentered?: boolean;
}

/** Text on an adult screen. It follows the system font scale, so give it room to wrap. */
export function AdultText({
  variant = 'body',
  color = textStyles[variant].color,
  isCentered = false,
  style,
  ...textProps
}: AdultTextProps): ReactElement {
  return (
    <Text
      style={[textStyles[variant], { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const textStyles = StyleSheet.create({
  display: { fontFamily: fontFamilies.heading, fontSize: 30, lineHeight: 36, color: colors.text },
  title: { fontFamily: fontFamilies.heading, fontSize: 24, lineHeight: 30, color: colors.text },
  heading: { fontFamily: fontFamilies.heading, fontSize: 18, lineHeight: 24, color: colors.text },
  label: { fontFamily: fontFamilies.bodyBold, fontSize: 16, lineHeight: 22, color: colors.text },
  body: { fontFamily: fontFamilies.body, fontSize: 16, lineHeight: 22, color: colors.text },
  caption: {
    fontFamily: fontFamilies.body,
    fontSize: 14,
    lineHeight: 20,
    color: colors.secondaryText,
  },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
