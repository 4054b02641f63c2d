import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '../../components/adult/SectionTitle';
import { spacing } from '../../components/theme';
import { editorStrings } from '../../content/strings/wordListStrings';
import { countWords, type ListForm } from '../../domain/wordLists/listForm';

import { FieldError } from './FieldError';
import { FormField } from './FormField';

interface EditorHeaderProps {
  readonly control: Control<ListForm>;
  readonly onNameFocus: () => void;
  readonly onNameSubmit: () => void;
}

/** The name field, and the title above the rows. */
export function EditorHeader({
  control,
  onNameFocus,
  onNameSubmit,
}: EditorHeaderProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'name' });
  const wordCount = useWatch({ control, name: 'rows', compute: countWords });
  const errorMessage = fieldState.error?.message;
  return (
    <View style={styles.header}>
      <SectionTitle title={editorStrings.name} />
      <FormField
        name="name"
        accessibilityLabel={editorStrings.name}
        placeholder={editorStrings.namePlaceholder}
        value={field.value}
        errorMessage={errorMessage}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={field.onChange}
        onFocus={onNameFocus}
        onSubmitEditing={onNameSubmit}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <SectionTitle title={editorStrings.words} detail={editorStrings.formatWordCount(wordCount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
