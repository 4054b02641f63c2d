import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { reportStrings } from '../../content/strings/reportStrings';
import type { LevelCollection } from '../../domain/levels/levelCollection';
import { CollectionIcon } from '../CollectionIcon';
import { getAccentByIndex } from '../getAccentByIndex';
import { getCollectionTheme } from '../getCollectionTheme';
import { Star } from '../Star';
import { colors, radii, spacing } from '../theme';

import { AdultText } from './AdultText';
import { useIsLargeText } from './useIsLargeText';

const TILE_SIZE = 44;
const CATEGORY_ICON_SIZE = 32;
const MAX_CATEGORY_ICON_WIDTH = 38;

interface CollectionProgressProps {
  readonly title: string;
  readonly collection: LevelCollection;
  readonly completedLevelCount: number;
  readonly starCount: number;
  readonly isLocked: boolean;
}

/** A collection's picture, progress bar and stars. The view around it has the label. */
export function CollectionProgress({
  title,
  collection,
  completedLevelCount,
  starCount,
  isLocked,
}: CollectionProgressProps): ReactElement {
  const isList = collection.kind === 'list';
  const accent = isList
    ? getAccentByIndex(collection.order)
    : getCollectionTheme(collection.id).accent;
  const isLargeText = useIsLargeText();
  const completedPercent = (100 * completedLevelCount) / collection.levels.length;
  return (
    <View style={styles.row}>
      {!isLargeText && (
        <View style={[styles.tile, { backgroundColor: accent.background }]}>
          <CollectionIcon
            collection={collection}
            size={isList ? TILE_SIZE : CATEGORY_ICON_SIZE}
            maxWidth={MAX_CATEGORY_ICON_WIDTH}
          />
        </View>
      )}
      <View style={styles.middle}>
        <View style={!isLargeText && styles.textRow}>
          <AdultText variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </AdultText>
          <AdultText variant="caption" style={styles.fraction}>
            {reportStrings.formatFraction(completedLevelCount, collection.levels.length)}
          </AdultText>
        </View>
        <View style={styles.bar}>
          <View
            style={[styles.bar, { width: `${completedPercent}%`, backgroundColor: accent.fill }]}
          />
        </View>
      </View>
      <View style={styles.stars}>
        {isLocked ? (
          <LockKeyIcon size={20} weight="fill" color={colors.secondaryText} />
        ) : (
          <>
            <Star size={20} isEarned={starCount > 0} />
            <AdultText variant="label">{starCount}</AdultText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  middle: { flex: 1, gap: spacing.xs },
  textRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  fraction: { flexShrink: 0 },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.faintGuide },
  stars: { minWidth: 46, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
