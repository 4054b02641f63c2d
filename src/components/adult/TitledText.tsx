import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultText } from './AdultText';

interface TitledTextProps {
  readonly title: string;
  readonly message: string | null;
}

export function TitledText({ title, message }: TitledTextProps): ReactElement {
  return (
    <View style={styles.texts}>
      <AdultText variant="label">{title}</AdultText>
      <AdultText variant="caption">{message}</AdultText>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
