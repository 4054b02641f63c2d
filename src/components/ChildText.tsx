import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fontFamilies } from './theme';

interface ChildTextProps extends TextProps {
  readonly fontSize: number;
  readonly color?: string;
}

/** Text on a child screen. It is large and also spoken, so it ignores the system font scale. */
export function ChildText({
  fontSize,
  color = colors.text,
  style,
  ...textProps
}: ChildTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, { fontSize, color }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.heading, includeFontPadding: false },
});
