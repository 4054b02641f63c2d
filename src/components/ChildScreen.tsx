import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeferredMount } from './DeferredMount';
import { Ground, type LandmarkArea } from './scenery/Ground';
import { sceneries, type SceneryName } from './scenery/sceneries';
import { Sky } from './scenery/Sky';

const DEFAULT_GROUND_HEIGHT_RATIO = 0.2;

interface ChildScreenProps {
  readonly scenery: SceneryName;
  /** The distance from the bottom of the safe area up to the horizon, in dp. */
  readonly groundHeight?: number;
  /** Draws the ground over `children`, so that a list scrolls out from behind the hills. */
  readonly isGroundInFront?: boolean;
  /** Keeps the landmarks out from behind the mascot and the buttons. `none` leaves bare hills. */
  readonly landmarkArea?: LandmarkArea;
  readonly hasSkyItems?: boolean;
  readonly children: ReactNode;
}

/** Draws the scenery edge to edge and lays `children` out inside the safe area. */
export function ChildScreen({
  scenery,
  groundHeight,
  isGroundInFront = false,
  landmarkArea = 'full',
  hasSkyItems = true,
  children,
}: ChildScreenProps): ReactElement {
  const { height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const horizonY = height - bottom - (groundHeight ?? height * DEFAULT_GROUND_HEIGHT_RATIO);
  const ground = (
    <Ground
      scenery={sceneries[scenery]}
      horizonY={horizonY}
      isInFront={isGroundInFront}
      landmarkArea={landmarkArea}
    />
  );
  return (
    <View style={styles.screen}>
      <Sky scenery={sceneries[scenery]} horizonY={horizonY} hasItems={hasSkyItems} />
      {!isGroundInFront && ground}
      <View style={[styles.safeArea, { top, right, bottom, left }]}>
        <DeferredMount>{children}</DeferredMount>
      </View>
      {isGroundInFront && ground}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  safeArea: { position: 'absolute' },
});
