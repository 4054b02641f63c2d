import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { accents, colors, radii, spacing } from '../theme';

import { AdultButton } from './AdultButton';
import { AdultText } from './AdultText';

const toneThemes = {
  info: { icon: InfoIcon, accent: accents.blue },
  success: { icon: CheckCircleIcon, accent: accents.green },
  warning: { icon: WarningCircleIcon, accent: accents.amber },
  error: { icon: WarningCircleIcon, accent: accents.coral },
} as const;

export type NoticeTone = keyof typeof toneThemes;

interface NoticeBannerProps {
  readonly tone: NoticeTone;
  readonly title?: string;
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** A message in the flow of the screen. A screen reader announces it when it appears. */
export function NoticeBanner({ tone, title, message, action }: NoticeBannerProps): ReactElement {
  const { icon: ToneIcon, accent } = toneThemes[tone];
  const announcement = title ?? message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View style={[styles.banner, { backgroundColor: accent.background }]}>
      <View accessible role="alert" style={styles.row}>
        <ToneIcon size={22} weight="fill" color={accent.border} />
        <View style={styles.texts}>
          {title !== undefined && <AdultText variant="label">{title}</AdultText>}
          <AdultText variant="caption" color={colors.text}>
            {message}
          </AdultText>
        </View>
      </View>
      {action && (
        <View style={styles.action}>
          <AdultButton variant="text" label={action.label} onPress={action.onPress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderRadius: radii.control },
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, justifyContent: 'center' },
  action: { borderRadius: radii.control, backgroundColor: colors.surface },
});
