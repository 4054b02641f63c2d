import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';

import { AdultText } from '../../components/adult/AdultText';
import { pressStyles } from '../../components/adult/pressStyles';
import { accents, colors, controlSizes, spacing } from '../../components/theme';
import { editorStrings } from '../../content/strings/wordListStrings';
import type { ListForm } from '../../domain/wordLists/listForm';
import { normalizeWord } from '../../domain/wordLists/normalizeWord';

import { FieldError } from './FieldError';
import { FormField } from './FormField';

interface HintFieldProps {
  readonly control: Control<ListForm>;
  readonly index: number;
  readonly onFocus: () => void;
}

/** The spoken hint of a row: one line of text that opens into a field. */
export function HintField({ control, index, onFocus }: HintFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: `rows.${index}.hint` });
  const [isEditing, setIsEditing] = useState(false);
  const errorMessage = fieldState.error?.message;
  const hint = normalizeWord(field.value);

  if (!isEditing && errorMessage === undefined) {
    const summary = hint === '' ? undefined : editorStrings.formatHintSummary(hint);
    return (
      <Pressable
        role="button"
        accessibilityLabel={editorStrings.formatAddHintLabel(index + 1)}
        accessibilityHint={summary}
        onPress={() => setIsEditing(true)}
        style={({ pressed }) => [styles.summary, pressed && pressStyles.pressed]}
      >
        <AdultText
          variant="caption"
          color={summary ? colors.secondaryText : accents.violet.border}
          style={styles.text}
        >
          {summary ?? editorStrings.addHint}
        </AdultText>
      </Pressable>
    );
  }
  return (
    <View style={styles.editor}>
      <AdultText variant="caption" color={colors.text} style={styles.text}>
        {editorStrings.hint}
      </AdultText>
      <FormField
        name={field.name}
        accessibilityLabel={editorStrings.formatHintLabel(index + 1)}
        placeholder={editorStrings.hintPlaceholder}
        value={field.value}
        errorMessage={errorMessage}
        autoFocus={isEditing}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={field.onChange}
        onFocus={() => {
          setIsEditing(true);
          onFocus();
        }}
        onSubmitEditing={() => setIsEditing(false)}
      />
      {errorMessage === undefined ? (
        <AdultText variant="caption" style={styles.text}>
          {editorStrings.hintHelp}
        </AdultText>
      ) : (
        <FieldError message={errorMessage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: controlSizes.adult, justifyContent: 'center', paddingVertical: spacing.sm },
  editor: { gap: spacing.xs, paddingVertical: spacing.md },
  text: { paddingHorizontal: spacing.xs },
});
