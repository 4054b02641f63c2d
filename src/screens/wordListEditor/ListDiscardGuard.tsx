import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { editorStrings } from '../../content/strings/wordListStrings';
import { hasUnsavedChanges, type ListForm } from '../../domain/wordLists/listForm';

import { DiscardGuard } from './DiscardGuard';

interface ListDiscardGuardProps {
  readonly control: Control<ListForm>;
  readonly savedForm: ListForm;
}

/** Watches the form in a component of its own, so that the first change re-renders no row. */
export function ListDiscardGuard({ control, savedForm }: ListDiscardGuardProps): ReactElement {
  const hasChanges = useWatch({
    control,
    compute: (form: ListForm) => hasUnsavedChanges(form, savedForm),
  });
  return <DiscardGuard hasChanges={hasChanges} message={editorStrings.discardMessage} />;
}
