import { observer } from 'mobx-react-lite';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AdultText } from '../../components/adult/AdultText';
import { pressStyles } from '../../components/adult/pressStyles';
import { LevelPicture } from '../../components/LevelPicture';
import { colors, radii, spacing } from '../../components/theme';
import type { Level } from '../../domain/levels/level';
import { applyLetterCase } from '../../domain/writing/getWritingTarget';
import { useStores } from '../../stores/useStores';

import type { LevelSelection } from './LevelSelection';

/** Select all re-renders every checkbox, and the picture is most of one. */
const MemoizedLevelPicture = memo(LevelPicture);

interface LevelCheckboxProps {
  readonly level: Level;
  readonly selection: LevelSelection;
}

export const LevelCheckbox = observer(function LevelCheckbox({
  level,
  selection,
}: LevelCheckboxProps): ReactElement {
  const { letterCase } = useStores().settings.values;
  const isChecked = selection.isSelected(level);
  return (
    <Pressable
      role="checkbox"
      aria-label={level.word}
      aria-checked={isChecked}
      onPress={() => selection.toggleLevel(level)}
      style={({ pressed }) => [
        styles.tile,
        isChecked && styles.checkedTile,
        pressed && pressStyles.pressed,
      ]}
    >
      <MemoizedLevelPicture level={level} size={40} />
      <AdultText variant="label" isCentered>
        {applyLetterCase(level.word, letterCase)}
      </AdultText>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <CheckIcon size={12} weight="bold" color={colors.onAccent} />}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingTop: spacing.lg,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  checkedTile: { borderColor: colors.adultPrimary },
  box: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.adultPrimary, backgroundColor: colors.adultPrimary },
});
