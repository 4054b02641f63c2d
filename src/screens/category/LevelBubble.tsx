import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridItem } from '../../components/childGrid/GridItem';
import { getCollectionTheme } from '../../components/getCollectionTheme';
import { LockBadge } from '../../components/LockBadge';
import { StarRow } from '../../components/StarRow';
import { colors, radii, shadows, spacing } from '../../components/theme';
import { getTileLabel } from '../../content/strings/childStrings';
import type { Level } from '../../domain/levels/level';
import { useStores } from '../../stores/useStores';

import { LevelPreview } from './LevelPreview';

interface LevelBubbleProps {
  readonly level: Level;
  readonly width: number;
  readonly height: number;
  readonly isLocked: boolean;
  readonly isHighlighted: boolean;
  readonly isPointedAt: boolean;
}

export const LevelBubble = observer(function LevelBubble({
  level,
  isLocked,
  ...itemProps
}: LevelBubbleProps): ReactElement {
  const { playFlow, progress } = useStores();
  const { width, height } = itemProps;
  const starCount = progress.getStarCount(level.id);
  const { accent } = getCollectionTheme(level.categoryId);
  return (
    <GridItem
      {...itemProps}
      accessibilityLabel={getTileLabel(level.word, { starCount, isLocked })}
      borderRadius={width === height ? height / 2 : radii.childCard}
      faceColor={isLocked ? colors.lockedSurface : colors.surface}
      edgeColor={starCount > 0 ? accent.fill : colors.surfaceEdge}
      onPress={() => playFlow.openLevel(level)}
    >
      <View style={[styles.preview, isLocked && styles.lockedPreview]}>
        <LevelPreview level={level} width={width} height={height} />
      </View>
      {isLocked ? (
        <LockBadge size={height * 0.36} />
      ) : (
        <View style={styles.stars}>
          <StarRow starCount={starCount} starSize={height * 0.2} />
        </View>
      )}
    </GridItem>
  );
});

const styles = StyleSheet.create({
  preview: { marginBottom: spacing.xs },
  lockedPreview: { opacity: 0.5 },
  stars: {
    position: 'absolute',
    bottom: -14,
    paddingVertical: 3,
    paddingHorizontal: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.badge,
  },
});
