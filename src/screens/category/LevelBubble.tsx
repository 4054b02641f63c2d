import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type GridCell, GridItem } from '../../components/childGrid/GridItem';
import { getAccentByIndex } from '../../components/getAccentByIndex';
import { getCollectionTheme } from '../../components/getCollectionTheme';
import { LockBadge } from '../../components/LockBadge';
import { StarRow } from '../../components/StarRow';
import { colors, radii, shadows, spacing } from '../../components/theme';
import { getTileLabel } from '../../content/strings/childStrings';
import type { Level } from '../../domain/levels/level';
import { useStores } from '../../stores/useStores';

import { LevelPreview } from './LevelPreview';

interface LevelBubbleProps extends GridCell {
  readonly level: Level;
  readonly isLocked: boolean;
  readonly isHighlighted: boolean;
  /** The idle prompt's hand points at this item. */
  readonly isPromptTarget: boolean;
}

export const LevelBubble = observer(function LevelBubble({
  level,
  isLocked,
  isPromptTarget,
  ...itemProps
}: LevelBubbleProps): ReactElement {
  const { idlePrompt, playFlow, progress } = useStores();
  const { width, height } = itemProps;
  const starCount = progress.getStarCount(level.id);
  return (
    <GridItem
      {...itemProps}
      accessibilityLabel={getTileLabel(level.word, { starCount, isLocked })}
      borderRadius={width === height ? height / 2 : radii.childCard}
      {...getBubbleColors(level, starCount, isLocked)}
      isPointedAt={isPromptTarget && idlePrompt.isHandVisible}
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

function getBubbleColors(
  level: Level,
  starCount: number,
  isLocked: boolean,
): { faceColor: string; edgeColor: string } {
  if (level.kind === 'custom') {
    const { fill, border } = getAccentByIndex(level.order);
    return { faceColor: fill, edgeColor: border };
  }
  const { accent } = getCollectionTheme(level.categoryId);
  return {
    faceColor: isLocked ? colors.lockedSurface : colors.surface,
    edgeColor: starCount > 0 ? accent.fill : colors.surfaceEdge,
  };
}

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
