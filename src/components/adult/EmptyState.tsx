import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '../mascot/Mascot';
import type { MascotPose } from '../mascot/mascotPoses';
import { colors, spacing } from '../theme';

import { AdultText } from './AdultText';

interface EmptyStateProps {
  readonly pose?: MascotPose;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
}

export function EmptyState({ pose = 'writing', title, message }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.mascot}>
        <Mascot pose={pose} size={168} />
      </View>
      <View style={styles.texts}>
        <AdultText variant="title" role="heading" isCentered>
          {title}
        </AdultText>
        <AdultText color={colors.secondaryText} isCentered>
          {message}
        </AdultText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  mascot: { alignItems: 'center' },
  texts: { gap: spacing.xs },
});
