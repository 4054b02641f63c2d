import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { adultStrings } from '../../content/strings/adultStrings';
import { DeferredMount } from '../DeferredMount';
import { colors, spacing } from '../theme';

import { AdultText } from './AdultText';
import { columnStyle } from './columnStyle';
import { IconButton } from './IconButton';

/** The header does not scroll, so its title grows less than the body text. */
const MAX_TITLE_FONT_SCALE = 1.5;

interface AdultScreenProps {
  readonly title?: string;
  readonly backIcon?: 'back' | 'close';
  readonly onBack: () => void;
  /** Stays below the body while the body scrolls. */
  readonly footer?: ReactNode;
  /** An `AdultScrollView`, or a list with `columnStyle` as its `contentContainerStyle`. */
  readonly children: ReactNode;
}

export function AdultScreen({
  title,
  backIcon = 'back',
  onBack,
  footer,
  children,
}: AdultScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={[columnStyle, styles.header]}>
        <IconButton
          icon={backIcon === 'back' ? ArrowLeftIcon : XIcon}
          accessibilityLabel={adultStrings[backIcon]}
          onPress={onBack}
        />
        {title !== undefined && (
          <AdultText
            variant="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AdultText>
        )}
      </View>
      <View style={styles.body}>
        <DeferredMount>{children}</DeferredMount>
      </View>
      {footer !== undefined && <View style={[columnStyle, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.adultBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  body: { flex: 1 },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
