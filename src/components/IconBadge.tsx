import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii } from './theme';

interface IconBadgeProps {
  readonly icon: Icon;
  readonly iconWeight?: 'bold' | 'fill';
  readonly iconColor?: string;
  readonly backgroundColor: string;
  readonly size: number;
  /** The offsets from the edges of the parent view. */
  readonly style: StyleProp<ViewStyle>;
}

/** A disc with a white outline and an icon, positioned over a corner of its parent view. */
export function IconBadge({
  icon: BadgeIcon,
  iconWeight = 'bold',
  iconColor = colors.onAccent,
  backgroundColor,
  size,
  style,
}: IconBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }, style]}>
      <BadgeIcon size={size * 0.54} weight={iconWeight} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
});
