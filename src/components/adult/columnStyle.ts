import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

export const MAX_COLUMN_WIDTH = 680;
export const COLUMN_PADDING = spacing.lg;

/** Centers adult content on a tablet. Give it to a list as its `contentContainerStyle`. */
export const { columnStyle } = StyleSheet.create({
  columnStyle: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: COLUMN_PADDING,
  },
});
