import { type ReactElement, useState } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { adultStrings } from '../../content/strings/adultStrings';
import { colors, radii, spacing } from '../theme';

import { AdultButton } from './AdultButton';
import { AdultText } from './AdultText';

interface ConfirmationDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** Asks before a destructive action. It is open for as long as it is rendered. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = adultStrings.cancel,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.lg;
  const [isConfirmed, setIsConfirmed] = useState(false);

  // iOS can freeze if a screen closes while its modal is fading out, so `onConfirm` waits for
  // `onDismiss`. Android has no such event.
  const confirmAction = Platform.OS === 'ios' ? () => setIsConfirmed(true) : onConfirm;

  return (
    <Modal
      visible={!isConfirmed}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
      onDismiss={isConfirmed ? onConfirm : undefined}
    >
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingVertical }]}>
        <View aria-modal onAccessibilityEscape={onCancel} style={styles.dialog}>
          <AdultText variant="title" role="heading" isCentered>
            {title}
          </AdultText>
          <AdultText color={colors.secondaryText} isCentered style={styles.message}>
            {message}
          </AdultText>
          <AdultButton variant="destructive" label={confirmLabel} onPress={confirmAction} />
          <AdultButton variant="secondary" label={cancelLabel} onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.text, opacity: 0.55 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.childCard,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.md },
});
