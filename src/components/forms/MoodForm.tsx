import type { ReactNode } from 'react';
import { ENERGY_LABELS, STRESS_LABELS } from '../../domain/entries/entryLabels';
import type { EntryFormContext } from '../../domain/forms/entryForm';
import { createMoodFormSchema, createMoodFormValues } from '../../domain/forms/moodForm';
import { useRecordForm } from '../../hooks/useRecordForm';
import { Card, Section } from '../ui';
import { EntryFormScreen } from './EntryFormScreen';
import { MoodField } from './fields/MoodField';
import { ScoreSlider } from './fields/ScoreSlider';
import { TagPicker } from './fields/TagPicker';
import { FormField } from './FormField';
import { TimeHeader } from './TimeHeader';

export function MoodForm({ context }: { context: EntryFormContext<'mood'> }): ReactNode {
  const form = useRecordForm(createMoodFormSchema, () => createMoodFormValues(context));
  const { control } = form;
  return (
    <EntryFormScreen form={form} entry={context.entry} header={<TimeHeader title="Mood" />}>
      <FormField control={control} name="details.mood">
        {(field) => <MoodField {...field} />}
      </FormField>
      <Card>
        <FormField control={control} name="details.energy">
          {(field) => (
            <ScoreSlider
              {...field}
              label="Energy"
              scaleLabels={ENERGY_LABELS}
              color="mood"
              testID="mood.energy"
            />
          )}
        </FormField>
        <FormField control={control} name="details.stress">
          {(field) => (
            <ScoreSlider
              {...field}
              label="Stress"
              scaleLabels={STRESS_LABELS}
              color="mood"
              testID="mood.stress"
            />
          )}
        </FormField>
      </Card>
      <Section title="What's behind it?">
        <FormField control={control} name="details.factors">
          {(field) => (
            <TagPicker {...field} ownTagLabel="Your own factor" color="mood" testID="mood.factor" />
          )}
        </FormField>
      </Section>
    </EntryFormScreen>
  );
}
