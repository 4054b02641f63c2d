import { type ReactElement, useCallback, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useBackInterceptor } from './useBackInterceptor';
import { ConfirmationDialog } from '../../components/adult/ConfirmationDialog';
import { editorStrings } from '../../content/strings/wordListStrings';
import { hasUnsavedChanges, type ListForm } from '../../domain/wordLists/listForm';

interface DiscardGuardProps {
  readonly control: Control<ListForm>;
  readonly savedForm: ListForm;
  readonly onDiscard: () => void;
}

/** Asks before going back with unsaved changes. */
export function DiscardGuard({
  control,
  savedForm,
  onDiscard,
}: DiscardGuardProps): ReactElement | null {
  const isChanged = useWatch({
    control,
    compute: (form: ListForm) => hasUnsavedChanges(form, savedForm),
  });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = useCallback(() => {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }, []);

  useBackInterceptor(isChanged ? openDialog : null);

  if (!isDialogOpen) return null;
  return (
    <ConfirmationDialog
      title={editorStrings.discardTitle}
      message={editorStrings.discardMessage}
      confirmLabel={editorStrings.discardConfirm}
      cancelLabel={editorStrings.discardCancel}
      onConfirm={() => {
        setIsDialogOpen(false);
        onDiscard();
      }}
      onCancel={() => setIsDialogOpen(false)}
    />
  );
}
