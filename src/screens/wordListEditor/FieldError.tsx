import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AdultText } from '../../components/adult/AdultText';
import { colors, spacing } from '../../components/theme';

export function FieldError({ message }: { readonly message: string }): ReactElement {
  return (
    <AdultText
      variant="caption"
      role="alert"
      aria-live="polite"
      color={colors.error}
      style={styles.message}
    >
      {message}
    </AdultText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
});
