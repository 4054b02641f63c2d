import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Accent, radii, spacing } from '../theme';

interface IconDiscProps {
  readonly icon: Icon;
  readonly accent: Accent;
}

export function IconDisc({ icon: DiscIcon, accent }: IconDiscProps): ReactElement {
  return (
    <View style={[styles.disc, { backgroundColor: accent.background }]}>
      <DiscIcon size={24} weight="fill" color={accent.border} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: spacing.md, borderRadius: radii.pill },
});
