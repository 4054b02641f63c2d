import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultCard } from '../../components/adult/AdultCard';
import { AdultText } from '../../components/adult/AdultText';
import { getCollectionTheme } from '../../components/getCollectionTheme';
import { LevelPicture } from '../../components/LevelPicture';
import { StarRow } from '../../components/StarRow';
import { radii, spacing } from '../../components/theme';
import { reportStrings } from '../../content/strings/reportStrings';
import type { Level } from '../../domain/levels/level';
import type { Progress } from '../../domain/progress/progress';

/** A custom word's letter tile covers the whole frame. */
const FRAME_SIZE = 76;
const PICTURE_SIZE = 60;

interface LevelSummaryProps {
  readonly level: Level;
  readonly progress: Progress | undefined;
  readonly isLocked: boolean;
}

export function LevelSummary({ level, progress, isLocked }: LevelSummaryProps): ReactElement {
  const { accent } = getCollectionTheme(level.categoryId);
  const starCount = progress?.stars ?? 0;
  const unplayedStatus = isLocked ? reportStrings.lockedLevel : reportStrings.notPlayed;
  return (
    <AdultCard style={styles.card}>
      <View style={[styles.picture, { backgroundColor: accent.background }]}>
        <LevelPicture level={level} size={level.kind === 'custom' ? FRAME_SIZE : PICTURE_SIZE} />
      </View>
      <View style={styles.details}>
        <View accessible role="img" accessibilityLabel={reportStrings.formatStarCount(starCount)}>
          <StarRow starCount={starCount} starSize={34} />
        </View>
        <AdultText variant="caption">
          {progress?.completedAt
            ? reportStrings.formatLastPlayed(progress.completedAt)
            : unplayedStatus}
        </AdultText>
      </View>
    </AdultCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  picture: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.adultCard,
  },
  details: { flex: 1, gap: spacing.xs },
});
