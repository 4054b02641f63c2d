import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationDialog } from '../../components/adult/ConfirmationDialog';
import { editorStrings } from '../../content/strings/wordListStrings';
import { useStores } from '../../stores/useStores';

interface DiscardGuardProps {
  readonly hasChanges: boolean;
  readonly message: string;
  /** Closes a view inside the screen. Without it, going back closes the screen. */
  readonly onClose?: () => void;
}

/** Asks before going back with unsaved changes. Render at most one at a time. */
export function DiscardGuard({
  hasChanges,
  message,
  onClose,
}: DiscardGuardProps): ReactElement | null {
  const { navigation } = useStores();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = useCallback(() => {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }, []);
  const interceptor = hasChanges ? openDialog : (onClose ?? null);
  const closeView = onClose ?? navigation.closeScreen;

  useEffect(() => {
    navigation.setBackInterceptor(interceptor);
    return () => navigation.setBackInterceptor(null);
  }, [navigation, interceptor]);

  if (!isDialogOpen) return null;
  return (
    <ConfirmationDialog
      title={editorStrings.discardTitle}
      message={message}
      confirmLabel={editorStrings.discardConfirm}
      cancelLabel={editorStrings.discardCancel}
      onConfirm={() => {
        setIsDialogOpen(false);
        closeView();
      }}
      onCancel={() => setIsDialogOpen(false)}
    />
  );
}
