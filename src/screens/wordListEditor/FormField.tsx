import { type ReactElement, useContext, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { FocusRequestContext, type TextFieldName } from './focusRequest';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps extends Omit<TextFieldProps, 'ref'> {
  readonly name: TextFieldName;
}

/** A `TextField` that takes the focus when it is requested for `name`. */
export function FormField({ name, ...fieldProps }: FormFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const focusRequest = useContext(FocusRequestContext);

  useEffect(() => {
    if (focusRequest?.fieldName !== name) return;
    inputRef.current?.focus();
    focusRequest.onFulfilled();
  }, [focusRequest, name]);

  return <TextField ref={inputRef} {...fieldProps} />;
}
