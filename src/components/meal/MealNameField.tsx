import { useState, type ReactNode } from 'react';
import type { DetailsOf } from '../../domain/entries/entry';
import { getMealName } from '../../domain/entries/summarizeEntry';
import type { FieldProps } from '../forms/FormField';
import { Chip, ChipRow, TextField } from '../ui';

interface MealNameFieldProps extends FieldProps<string> {
  suggestions: DetailsOf<'meal'>[];
  onSelectSuggestion: (meal: DetailsOf<'meal'>) => void;
}

export function MealNameField(props: MealNameFieldProps): ReactNode {
  const { value, onChange, error, suggestions, onSelectSuggestion } = props;
  const [appliedName, setAppliedName] = useState<string | null>(null);
  const applySuggestion = (meal: DetailsOf<'meal'>): void => {
    setAppliedName(meal.name);
    onSelectSuggestion(meal);
  };
  return (
    <>
      <TextField
        label="Name"
        placeholder="What did you eat?"
        value={value}
        onChangeText={onChange}
        error={error}
        testID="meal.name"
      />
      {suggestions.length > 0 && value !== appliedName && (
        <ChipRow isScrollable>
          {suggestions.map((meal) => (
            <Chip
              key={meal.name}
              icon="refresh"
              label={getMealName(meal)}
              spokenLabel={`Use ${meal.name} again`}
              onPress={() => applySuggestion(meal)}
              testID="meal.suggestion"
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
