import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { MEAL_TYPES, type MealType } from '../../domain/entries/entryDetails';
import type { EntryFormContext } from '../../domain/forms/entryForm';
import {
  applyMealSuggestion,
  createMealFormSchema,
  createMealFormValues,
  mergeMealContent,
  suggestMealType,
} from '../../domain/forms/mealForm';
import type { MealContent } from '../../domain/meals/mealContent';
import { suggestMeals } from '../../domain/meals/mealSuggestions';
import { capitalizeLabel } from '../../domain/text/labels';
import { useIncomingMealDraft } from '../../hooks/meal/useMealDraft';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSuggestedValue } from '../../hooks/useSuggestedValue';
import { EntryFormScreen } from '../forms/EntryFormScreen';
import { TagPicker } from '../forms/fields/TagPicker';
import { FormField } from '../forms/FormField';
import { TimeHeader } from '../forms/TimeHeader';
import { Badge, Section, SegmentedControl } from '../ui';
import { CaptureButtons } from './CaptureButtons';
import { MealItemList } from './MealItemList';
import { MealNameField } from './MealNameField';
import { MealPhoto } from './MealPhoto';
import { SavedMealGuidance } from './SavedMealGuidance';

const MEAL_TYPE_OPTIONS = MEAL_TYPES.map((value) => ({ value, label: capitalizeLabel(value) }));

export function MealForm({ context }: { context: EntryFormContext<'meal'> }): ReactNode {
  const { entry, recentEntries, formatter } = context;
  const router = useRouter();
  const form = useRecordForm(createMealFormSchema, () => createMealFormValues(context));
  const { control } = form;
  const [start, mealType] = useWatch({ control, name: ['start', 'details.mealType'] });
  const [draftLabel, setDraftLabel] = useState<string | null>(null);
  const [spokenType, setSpokenType] = useState<MealType | null>(null);
  useSuggestedValue(
    form,
    'details.mealType',
    entry ? null : (spokenType ?? suggestMealType(start)),
  );

  const formId = useIncomingMealDraft((draft) => {
    const details = mergeMealContent(form.getValues('details'), draft, formatter);
    form.setValue('details', details, { shouldDirty: true });
    form.setValue('source', draft.source);
    if (draft.mealType) setSpokenType(draft.mealType);
    if (draft.photo) form.setValue('newPhoto', draft.photo, { shouldDirty: true });
    if (draft.items.length > 0) setDraftLabel(draft.isFromAi ? 'AI draft' : 'Draft');
  });

  const selectSuggestion = (meal: MealContent): void => {
    const details = applyMealSuggestion(form.getValues('details'), meal, formatter);
    form.setValue('details', details, { shouldDirty: true });
  };
  const returnToToday = (): void =>
    router.canDismiss() ? router.dismissAll() : router.replace('/');

  return (
    <EntryFormScreen
      form={form}
      entry={entry}
      header={<TimeHeader title="Meal" />}
      onFinish={entry ? undefined : returnToToday}
    >
      <CaptureButtons formId={formId} />
      <MealPhoto />
      <FormField control={control} name="details.mealType">
        {(field) => (
          <SegmentedControl
            {...field}
            label="Meal type"
            options={MEAL_TYPE_OPTIONS}
            testID="meal.type"
          />
        )}
      </FormField>
      <FormField control={control} name="details.name">
        {(field) => (
          <MealNameField
            {...field}
            suggestions={entry ? [] : suggestMeals(recentEntries, field.value, mealType)}
            onSelectSuggestion={selectSuggestion}
          />
        )}
      </FormField>
      <Section
        title="Items"
        accessory={draftLabel && <Badge label={`${draftLabel} · check before saving`} />}
      >
        <FormField control={control} name="details.items">
          {(field) => <MealItemList {...field} recentMeals={recentEntries} />}
        </FormField>
      </Section>
      <Section title="Possible gut triggers">
        <FormField control={control} name="details.triggerTags">
          {(field) => (
            <TagPicker
              {...field}
              ownTagLabel="Your own trigger"
              color="meal"
              testID="meal.trigger"
            />
          )}
        </FormField>
      </Section>
      {entry && <SavedMealGuidance meal={entry} />}
    </EntryFormScreen>
  );
}
