import { type ReactElement, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Rect } from 'react-native-svg';

import { CollectionIcon } from '../../components/CollectionIcon';
import { Decoration } from '../../components/Decoration';
import { Entrance } from '../../components/Entrance';
import { Mascot } from '../../components/mascot/Mascot';
import { palette } from '../../components/scenery/palette';
import { sceneries } from '../../components/scenery/sceneries';
import { radii } from '../../components/theme';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import { VerticalGradient } from '../../components/VerticalGradient';
import { useStores } from '../../stores/useStores';

/** `x` and `y` locate each icon's center, as fractions of the hero's width and height. */
const iconPlacements = [
  { categoryId: 'animals', x: 0.12, y: 0.58, rotate: '-10deg' },
  { categoryId: 'colors', x: 0.24, y: 0.25, rotate: '-6deg' },
  { categoryId: 'numbers', x: 0.5, y: 0.18, rotate: '0deg' },
  { categoryId: 'school', x: 0.76, y: 0.25, rotate: '10deg' },
  { categoryId: 'hospital', x: 0.88, y: 0.56, rotate: '8deg' },
] as const;

interface PurchaseHeroProps {
  readonly isCelebrating: boolean;
}

/** Pip among the paid categories. It takes the height that the rest of the screen leaves. */
export function PurchaseHero({ isCelebrating }: PurchaseHeroProps): ReactElement {
  const { catalog } = useStores();
  const { isTablet } = useSafeAreaSize();
  const gradientId = useId();
  const [{ width, height }, setSize] = useState({
    width: 0,
    height: 0,
  });
  const iconSize = Math.min(width * 0.18, height * 0.27);
  const [topColor, bottomColor] = sceneries.day.skyColors;

  return (
    <View
      style={[styles.hero, { maxHeight: isTablet ? 400 : 290 }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Decoration>
        <Svg width="100%" height="100%">
          <VerticalGradient id={gradientId} topColor={topColor} bottomColor={bottomColor} />
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          <Ellipse cx="50%" cy="118%" rx="64%" ry="40%" fill={palette.lightGreen} />
        </Svg>
      </Decoration>
      {width > 0 && (
        <Decoration style={styles.stage}>
          {iconPlacements.map(({ categoryId, x, y, rotate }, index) => (
            <View
              key={categoryId}
              style={[
                styles.icon,
                { left: x * width - iconSize, top: y * height - iconSize },
                { width: 2 * iconSize, height: 2 * iconSize, transform: [{ rotate }] },
              ]}
            >
              <Entrance staggerIndex={index}>
                <CollectionIcon
                  collection={catalog.getCollection(categoryId).content}
                  size={iconSize}
                  maxWidth={iconSize * 1.3}
                />
              </Entrance>
            </View>
          ))}
          <Mascot
            pose={isCelebrating ? 'cheering' : 'encouraging'}
            size={Math.min(width * 0.58, height * 0.74)}
          />
        </Decoration>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 110,
    borderRadius: radii.childCard,
    overflow: 'hidden',
  },
  stage: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 8 },
  icon: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
