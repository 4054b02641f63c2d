import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildText } from './ChildText';
import { Star } from './Star';
import { spacing } from './theme';

interface StarTotalProps {
  readonly starCount: number;
  readonly fontSize: number;
}

export function StarTotal({ starCount, fontSize }: StarTotalProps): ReactElement {
  return (
    <View style={styles.total}>
      <Star size={fontSize * 1.25} />
      <ChildText fontSize={fontSize}>{starCount}</ChildText>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
