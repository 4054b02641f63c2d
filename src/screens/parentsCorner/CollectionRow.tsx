import { observer } from 'mobx-react-lite';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CollectionProgress } from '../../components/adult/CollectionProgress';
import { pressStyles } from '../../components/adult/pressStyles';
import { colors, radii, spacing } from '../../components/theme';
import { reportStrings } from '../../content/strings/reportStrings';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

interface CollectionRowProps {
  readonly collection: CollectionStore;
  readonly isFirst: boolean;
}

export const CollectionRow = observer(function CollectionRow({
  collection,
  isFirst,
}: CollectionRowProps): ReactElement {
  const { navigation } = useStores();
  const { content, completedLevelCount, starCount, isLocked } = collection;
  const summary = isLocked
    ? reportStrings.locked
    : reportStrings.formatProgress(completedLevelCount, content.levels.length, starCount);
  return (
    <View style={[styles.cardSegment, isFirst && styles.cardStart]}>
      <Pressable
        role="button"
        accessibilityLabel={`${content.name}, ${summary}`}
        onPress={() => navigation.openAdultScreen({ name: 'CollectionReport', collection })}
        style={({ pressed }) => [styles.row, pressed && pressStyles.pressed]}
      >
        <CollectionProgress
          title={content.name}
          collection={content}
          completedLevelCount={completedLevelCount}
          starCount={starCount}
          isLocked={isLocked}
        />
        <CaretRightIcon size={16} weight="bold" color={colors.secondaryText} />
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  cardSegment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  cardStart: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.adultCard,
    borderTopRightRadius: radii.adultCard,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
