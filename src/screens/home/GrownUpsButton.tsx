import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, controlSizes, radii, spacing } from '../../components/theme';
import { childStrings } from '../../content/strings/childStrings';

/** Small and flat, so that it does not invite a child's tap. */
export function GrownUpsButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={childStrings.grownUps}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <UsersIcon size={26} weight="fill" color={colors.secondaryText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.md,
    width: controlSizes.adult,
    height: controlSizes.adult,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.translucentSurface,
  },
  pressed: { backgroundColor: colors.border },
});
