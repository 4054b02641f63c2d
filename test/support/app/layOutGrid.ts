import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';

import { advanceTime } from './advanceTime';

/** Enough for a list to mount its remaining rows in batches. */
const BATCH_RENDER_MS = 500;

/** Jest sends no layout events, and without them a grid mounts only its first rows. */
export async function layOutGrid(): Promise<void> {
  const { width, height } = Dimensions.get('window');
  const scrollView = screen.UNSAFE_getAllByType(FlatList).at(-1).findByType('RCTScrollView');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  fireEvent(scrollView, 'contentSizeChange', width, 2 * height);
  await advanceTime(BATCH_RENDER_MS);
}
