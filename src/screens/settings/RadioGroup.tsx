import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultText } from '../../components/adult/AdultText';
import { Section } from '../../components/adult/Section';
import { useIsLargeText } from '../../components/adult/useIsLargeText';
import { spacing } from '../../components/theme';

interface RadioGroupProps {
  readonly title: string;
  readonly caption: string;
  /** One `RadioCard` for each option. */
  readonly children: ReactNode;
}

export function RadioGroup({ title, caption, children }: RadioGroupProps): ReactElement {
  const flexDirection = useIsLargeText() ? 'column' : 'row';
  return (
    <Section title={title}>
      <View
        role="radiogroup"
        accessibilityLabel={title}
        style={[styles.options, { flexDirection }]}
      >
        {children}
      </View>
      <AdultText variant="caption">{caption}</AdultText>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
