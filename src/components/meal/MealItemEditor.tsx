import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import type { MealItem } from '../../domain/entries/entryDetails';
import { createItemInput, type MealItemInput } from '../../domain/forms/mealForm';
import { SPACING, useIsLargeText } from '../../theme';
import { Button, Chip, ChipRow, FieldError, Row, TextField, type TextFieldProps } from '../ui';

interface MealItemEditorProps {
  item: MealItemInput;
  errors?: FieldErrors<MealItemInput>;
  suggestions: MealItem[];
  onChange: (item: MealItemInput) => void;
  onFocus: () => void;
  onDone: (item: MealItemInput) => void;
  onRemove: () => void;
}

/** The fields of one item. Each keystroke goes to the form, so saving never loses one. */
export function MealItemEditor(props: MealItemEditorProps): ReactNode {
  const { item, errors, suggestions, onChange, onFocus, onDone, onRemove } = props;
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const bindField = (key: keyof MealItemInput): Omit<TextFieldProps, 'label'> => ({
    value: item[key],
    onChangeText: (text) => onChange({ ...item, [key]: text }),
    onFocus,
    onSubmitEditing: () => onDone(item),
    fill: 'surfaceRaised',
    testID: `meal.item.${key}`,
  });
  const applySuggestion = (suggestion: MealItem): void => {
    const hasAmount = item.portion !== '' || item.kcal !== '';
    onDone(hasAmount ? { ...item, name: suggestion.name } : createItemInput(suggestion, formatter));
  };
  return (
    <View style={styles.editor}>
      <TextField
        {...bindField('name')}
        label="Item"
        autoFocus={item.name === ''}
        error={errors?.name?.message}
      />
      {suggestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              icon="add"
              label={suggestion.name}
              onPress={() => applySuggestion(suggestion)}
              testID="meal.item.suggestion"
            />
          ))}
        </ChipRow>
      )}
      <View style={[styles.amounts, !isLargeText && styles.row]}>
        <TextField
          {...bindField('portion')}
          label="Portion"
          placeholder="e.g. 1 bowl"
          style={!isLargeText && styles.portion}
        />
        <TextField
          {...bindField('kcal')}
          label="kcal"
          inputMode="decimal"
          style={!isLargeText && styles.kcal}
        />
      </View>
      <FieldError message={errors?.portion?.message ?? errors?.kcal?.message} />
      <Row isSpread isWrapping style={styles.actions}>
        <Button variant="text" label="Remove" onPress={onRemove} />
        <Button variant="text" label="Done" onPress={() => onDone(item)} testID="meal.item.done" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.xs },
  amounts: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  portion: { flex: 3 },
  kcal: { flex: 2 },
  actions: { marginHorizontal: -SPACING.sm },
});
