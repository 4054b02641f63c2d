import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii } from './theme';

const OVERHANG_RATIO = 0.14;

interface BadgeProps {
  readonly size: number;
  readonly backgroundColor: string;
  /** Offsets from the edges of the parent view. By default it overhangs the top right corner. */
  readonly position?: Pick<ViewStyle, 'top' | 'right'>;
  readonly children: ReactNode;
}

/** A disc with a white outline, positioned over its parent view. */
export function Badge({
  size,
  backgroundColor,
  position = { top: -size * OVERHANG_RATIO, right: -size * OVERHANG_RATIO },
  children,
}: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, position, { width: size, height: size, backgroundColor }]}>
      {children}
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
