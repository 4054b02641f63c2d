import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  type FieldArrayWithId,
  type FieldErrors,
  useFieldArray,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import { listFormMessages } from '../../content/strings/wordListStrings';
import { createListFormSchema } from '../../domain/wordLists/createListFormSchema';
import type { ListForm } from '../../domain/wordLists/listForm';

import { createRowActions, type RowActions } from './createRowActions';
import type { FocusRequest, TextFieldName } from './focusRequest';
import { RowScroller } from './RowScroller';

export interface ListEditor {
  readonly form: UseFormReturn<ListForm>;
  readonly rowFields: FieldArrayWithId<ListForm, 'rows'>[];
  readonly rowActions: RowActions;
  readonly scroller: RowScroller;
  readonly focusRequest: FocusRequest | null;
  readonly requestFocus: (fieldName: TextFieldName) => void;
  /** The text that the paste view opens with, or null while it is closed. */
  readonly pastedText: string | null;
  readonly setPastedText: (text: string | null) => void;
  readonly showFirstError: (errors: FieldErrors<ListForm>) => void;
}

/** Subscribes to no field value, so typing does not re-render the component that calls it. */
export function useListEditor(savedForm: ListForm, otherListNames: readonly string[]): ListEditor {
  const form = useForm<ListForm>({
    defaultValues: savedForm,
    resolver: standardSchemaResolver(createListFormSchema(otherListNames, listFormMessages)),
    mode: 'onChange',
    // The library can focus only a rendered field.
    shouldFocusError: false,
  });
  const { fields, insert, move, remove, replace } = useFieldArray({
    control: form.control,
    name: 'rows',
  });
  const [scroller] = useState(() => new RowScroller());
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(null);
  const [pastedText, setPastedText] = useState<string | null>(null);

  useEffect(() => scroller.clearTarget, [scroller]);

  const requestFocus = useCallback((fieldName: TextFieldName) => {
    setFocusRequest({ fieldName, onFulfilled: () => setFocusRequest(null) });
  }, []);

  // Memoized so that adding a row does not re-render the rows before it.
  const rowActions = useMemo(() => {
    const rowArray = { insert, move, remove, replace };
    return createRowActions({
      form,
      rowArray,
      scroller,
      requestFocus,
      onPasteRefused: setPastedText,
    });
  }, [form, insert, move, remove, replace, scroller, requestFocus]);

  const showFirstError = (errors: FieldErrors<ListForm>): void => {
    if (errors.name !== undefined) {
      scroller.scrollToTop();
      requestFocus('name');
      return;
    }
    const index = form
      .getValues('rows')
      .findIndex((_, rowIndex) => errors.rows?.[rowIndex] !== undefined);
    scroller.scrollToRow(index);
    requestFocus(`rows.${index}.${errors.rows?.[index]?.text ? 'text' : 'hint'}`);
  };

  return {
    form,
    rowFields: fields,
    rowActions,
    scroller,
    focusRequest,
    requestFocus,
    pastedText,
    setPastedText,
    showFirstError,
  };
}
