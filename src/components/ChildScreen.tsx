import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scenery } from './scenery/Scenery';
import type { SceneryName } from './scenery/sceneries';

const DEFAULT_GROUND_HEIGHT_RATIO = 0.2;

interface ChildScreenProps {
  readonly scenery: SceneryName;
  /** The distance from the bottom of the safe area up to the horizon, in dp. */
  readonly groundHeight?: number;
  readonly children: ReactNode;
}

/** Draws the scenery edge to edge and lays `children` out inside the safe area. */
export function ChildScreen({ scenery, groundHeight, children }: ChildScreenProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const horizonY = height - bottom - (groundHeight ?? height * DEFAULT_GROUND_HEIGHT_RATIO);
  return (
    <View style={styles.screen}>
      <Scenery name={scenery} width={width} height={height} horizonY={horizonY} />
      <View style={[styles.safeArea, { top, right, bottom, left }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  safeArea: { position: 'absolute' },
});
