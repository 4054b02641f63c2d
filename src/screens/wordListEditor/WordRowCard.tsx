import { memo, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultCard } from '../../components/adult/AdultCard';
import { controlSizes, shadows, spacing } from '../../components/theme';
import { editorStrings } from '../../content/strings/wordListStrings';
import type { ListForm } from '../../domain/wordLists/listForm';
import { suggestSpelling } from '../../domain/wordLists/suggestSpelling';

import type { RowActions } from './createRowActions';
import { DragHandle } from './DragHandle';
import { FieldError } from './FieldError';
import { FormField } from './FormField';
import { HintField } from './HintField';
import { RowButtons } from './RowButtons';
import { useWordField } from './useWordField';

interface WordRowCardProps {
  readonly form: UseFormReturn<ListForm>;
  readonly rowActions: RowActions;
  readonly index: number;
  readonly isDragging: boolean;
  readonly onDragStart: () => void;
  readonly onFocus: (index: number) => void;
}

export const WordRowCard = memo(function WordRowCard({
  form,
  rowActions,
  index,
  isDragging,
  onDragStart,
  onFocus,
}: WordRowCardProps): ReactElement {
  const { text, errorMessage, changeText, applySpelling } = useWordField(form, index, rowActions);
  const spelling = suggestSpelling(text);

  return (
    <AdultCard style={[styles.card, isDragging && styles.draggedCard]}>
      <View style={styles.controls}>
        <DragHandle index={index} onDragStart={onDragStart} onMove={rowActions.moveRow} />
        <FormField
          name={`rows.${index}.text`}
          accessibilityLabel={editorStrings.formatWordLabel(index + 1)}
          placeholder={editorStrings.wordPlaceholder}
          value={text}
          errorMessage={errorMessage}
          // A single-line input loses the line ends of a pasted list. Return still submits.
          multiline
          submitBehavior="submit"
          scrollEnabled={false}
          returnKeyType="next"
          autoCapitalize="none"
          onChangeText={changeText}
          onFocus={() => onFocus(index)}
          onSubmitEditing={() => rowActions.submitRow(index)}
          style={styles.field}
        />
        <RowButtons
          form={form}
          index={index}
          isBlank={text.trim() === ''}
          onDelete={rowActions.deleteRow}
        />
      </View>
      <View style={styles.details}>
        {errorMessage !== undefined && (
          <View style={styles.error}>
            <FieldError message={errorMessage} />
            {spelling !== null && (
              <AdultButton
                variant="secondary"
                label={editorStrings.formatSuggestion(spelling)}
                onPress={() => applySpelling(spelling)}
              />
            )}
          </View>
        )}
        <HintField control={form.control} index={index} onFocus={() => onFocus(index)} />
      </View>
    </AdultCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, padding: 0, paddingTop: spacing.md },
  draggedCard: { boxShadow: shadows.button },
  controls: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  field: { flex: 1 },
  details: { paddingLeft: controlSizes.adult, paddingRight: spacing.md },
  error: { alignItems: 'flex-start', gap: spacing.sm, paddingTop: spacing.sm },
});
