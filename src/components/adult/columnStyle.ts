import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** Centers adult content on a tablet. Give it to a list as its `contentContainerStyle`. */
export const { columnStyle } = StyleSheet.create({
  columnStyle: {
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
