import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CollectionIcon } from '../CollectionIcon';
import { Decoration } from '../Decoration';
import { Entrance } from '../Entrance';
import { Mascot } from '../mascot/Mascot';
import type { MascotPose } from '../mascot/mascotPoses';
import { radii, spacing } from '../theme';

import { SceneBackground } from './SceneBackground';

/** `x` and `y` locate each icon's center, as fractions of the scene's width and height. */
const iconPlacements = [
  { x: 0.13, y: 0.53, rotate: '-10deg' },
  { x: 0.24, y: 0.25, rotate: '-6deg' },
  { x: 0.5, y: 0.18, rotate: '0deg' },
  { x: 0.76, y: 0.25, rotate: '10deg' },
  { x: 0.87, y: 0.52, rotate: '8deg' },
] as const;

// As fractions of the scene's width and height.
const MAX_ICON_SIZE = { width: 0.17, height: 0.25 };
const MAX_MASCOT_SIZE = { width: 0.68, height: 0.74 };
const MAX_ICON_ASPECT_RATIO = 1.3;

interface MascotSceneProps {
  readonly pose: MascotPose;
  /** Up to five, whose icons form an arc above the mascot. Without them the sky has clouds. */
  readonly collections?: readonly ComponentProps<typeof CollectionIcon>['collection'][];
}

/** The mascot on a hill. It takes the height that the rest of the screen leaves. */
export function MascotScene({ pose, collections = [] }: MascotSceneProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const iconSize = Math.min(width * MAX_ICON_SIZE.width, height * MAX_ICON_SIZE.height);
  const mascotSize = Math.min(width * MAX_MASCOT_SIZE.width, height * MAX_MASCOT_SIZE.height);

  const icons = iconPlacements.map(({ x, y, rotate }, index) => {
    const collection = collections[index];
    if (collection === undefined) return null;
    return (
      <View
        key={index}
        style={[
          styles.icon,
          { left: x * width - iconSize, top: y * height - iconSize },
          { width: 2 * iconSize, height: 2 * iconSize, transform: [{ rotate }] },
        ]}
      >
        <Entrance staggerIndex={index}>
          <CollectionIcon
            collection={collection}
            size={iconSize}
            maxWidth={iconSize * MAX_ICON_ASPECT_RATIO}
          />
        </Entrance>
      </View>
    );
  });

  return (
    <View style={styles.scene} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <>
          <SceneBackground width={width} height={height} hasClouds={collections.length === 0} />
          <Decoration style={styles.foreground}>
            {icons}
            <Mascot pose={pose} size={mascotSize} />
          </Decoration>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    minHeight: 110,
    maxHeight: 400,
    borderRadius: radii.childCard,
    overflow: 'hidden',
  },
  foreground: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  icon: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
