import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';

import { AdultText } from './AdultText';

interface HeadlineProps {
  readonly variant?: 'title' | 'display';
  readonly title: string;
  readonly message: string;
}

/** The centered text below a `MascotScene`. */
export function Headline({ variant = 'title', title, message }: HeadlineProps): ReactElement {
  return (
    <View style={styles.texts}>
      <AdultText variant={variant} role="heading" isCentered>
        {title}
      </AdultText>
      <AdultText color={colors.secondaryText} isCentered>
        {message}
      </AdultText>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, paddingVertical: spacing.xs },
});
