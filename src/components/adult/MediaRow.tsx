import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { TitledText } from './TitledText';
import { useIsLargeText } from './useIsLargeText';

interface MediaRowProps extends ComponentProps<typeof TitledText> {
  readonly media: ReactNode;
  /** A control or an indicator at the end of the row. */
  readonly accessory?: ReactNode;
}

/** A picture beside a title and a message. Large text moves below the picture. */
export function MediaRow({ media, accessory, ...textProps }: MediaRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={accessory === undefined && styles.topAligned}>{media}</View>
        <View style={styles.middle}>{!isLargeText && <TitledText {...textProps} />}</View>
        {accessory}
      </View>
      {isLargeText && <TitledText {...textProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAligned: { alignSelf: 'flex-start' },
  middle: { flex: 1 },
});
