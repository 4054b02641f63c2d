import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSceneryScale } from '../scenery/getSceneryScale';
import { spacing } from '../theme';

/** In scenery units. On less ground the mascot would cover the landmarks. */
const MIN_GROUND_HEIGHT = 110;
const MASCOT_SIZE_RATIO = 0.76;

interface GridMascotProps {
  readonly groundHeight: number;
  readonly renderMascot: (size: number) => ReactElement;
}

/** Stands in the foreground of a grid screen whose rows leave room. */
export function GridMascot({ groundHeight, renderMascot }: GridMascotProps): ReactElement | null {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  if (groundHeight < MIN_GROUND_HEIGHT * getSceneryScale(width)) return null;
  return (
    <View style={[styles.mascot, { bottom: bottom + spacing.sm }]}>
      {renderMascot(groundHeight * MASCOT_SIZE_RATIO)}
    </View>
  );
}

const styles = StyleSheet.create({
  // Centers the mascot between the left and the middle landmark.
  mascot: { position: 'absolute', width: '62%', alignItems: 'center' },
});
