import { createContext } from 'react';
import type { FieldPathByValue } from 'react-hook-form';

import type { ListForm } from '../../domain/wordLists/listForm';

export type TextFieldName = FieldPathByValue<ListForm, string>;

/** A request waits until its field takes it, because that field may not be rendered yet. */
export interface FocusRequest {
  readonly fieldName: TextFieldName;
  readonly onFulfilled: () => void;
}

export const FocusRequestContext = createContext<FocusRequest | null>(null);
