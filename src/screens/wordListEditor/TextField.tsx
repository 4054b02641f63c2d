import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, controlSizes, fontFamilies, radii, spacing } from '../../components/theme';

/** `maxLength` is omitted because it cuts pasted text without a message. */
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  readonly ref?: Ref<TextInput>;
  readonly accessibilityLabel: string;
  /** Marks the field as invalid. The caller displays the message. */
  readonly errorMessage: string | undefined;
}

export function TextField({
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      accessibilityHint={errorMessage}
      placeholderTextColor={colors.secondaryText}
      style={[
        styles.field,
        inputProps.value === '' && styles.empty,
        isFocused && styles.focused,
        errorMessage !== undefined && styles.invalid,
        style,
      ]}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: controlSizes.adult,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.bodyBold,
    fontSize: 16,
  },
  empty: { fontFamily: fontFamilies.body },
  focused: { borderColor: colors.adultPrimary },
  invalid: { borderColor: colors.error },
});
