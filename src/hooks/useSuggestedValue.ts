import { useEffect, useEffectEvent } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import type { RecordForm } from './useRecordForm';

/** Keeps a field at suggestedValue until the user sets it. Null leaves the field as it is. */
export function useSuggestedValue<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Draft,
>(
  { getFieldState, setValue }: RecordForm<Values, Draft>,
  name: Name,
  suggestedValue: FieldPathValue<Values, Name> | null,
): void {
  const applySuggestion = useEffectEvent(() => {
    if (suggestedValue !== null && !getFieldState(name).isTouched) setValue(name, suggestedValue);
  });
  // An object is compared by value, because each render creates a new one.
  const suggestionKey = JSON.stringify(suggestedValue);
  useEffect(() => applySuggestion(), [suggestionKey]);
}
