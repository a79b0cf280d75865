import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { addMinutes } from '../../domain/dates/zonedTime';
import { ACTIVITY_INTENSITIES } from '../../domain/entries/entryDetails';
import {
  createActivityFormSchema,
  createActivityFormValues,
  DEFAULT_ACTIVITY_MINUTES,
  parseActivityMinutes,
  suggestActivityStart,
} from '../../domain/forms/activityForm';
import type { EntryFormContext } from '../../domain/forms/entryForm';
import { capitalizeLabel } from '../../domain/text/labels';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSuggestedValue } from '../../hooks/useSuggestedValue';
import { AppText, Card } from '../ui';
import { EntryFormScreen } from './EntryFormScreen';
import { ChoiceTiles } from './fields/ChoiceTiles';
import { NumberStepper } from './fields/NumberStepper';
import { TagPicker } from './fields/TagPicker';
import { FormField } from './FormField';
import { TimeHeader } from './TimeHeader';

const DURATION_OPTIONS = ['15', '30', '45', '60', '90'].map((minutes) => ({
  value: minutes,
  label: minutes,
  spokenLabel: `${minutes} minutes`,
}));
const INTENSITY_OPTIONS = ACTIVITY_INTENSITIES.map((value) => ({
  value,
  label: capitalizeLabel(value),
}));

export function ActivityForm({ context }: { context: EntryFormContext<'activity'> }): ReactNode {
  const { entry, defaultTime, formatter } = context;
  const form = useRecordForm(createActivityFormSchema, () => createActivityFormValues(context));
  const { control } = form;
  const [start, minutesText] = useWatch({ control, name: ['start', 'details.minutes'] });
  const minutes = parseActivityMinutes(minutesText);
  const end = { ...start, instant: addMinutes(start.instant, minutes ?? 0) };
  useSuggestedValue(
    form,
    'start',
    entry || !minutes ? null : suggestActivityStart(defaultTime, minutes),
  );

  return (
    <EntryFormScreen form={form} entry={entry} header={<TimeHeader title="Activity" />}>
      <FormField control={control} name="details.kind">
        {(field) => (
          <TagPicker
            {...field}
            isSingleChoice
            ownTagLabel="Your own activity"
            color="activity"
            testID="activity.kind"
          />
        )}
      </FormField>
      <FormField control={control} name="details.minutes">
        {(field) => (
          <Card>
            <NumberStepper
              {...field}
              label="Duration"
              unitLabel="minutes"
              isInteger
              step={5}
              startValue={DEFAULT_ACTIVITY_MINUTES}
              color="activity"
              testID="activity.minutes"
            />
            <AppText variant="caption" color="textMuted" isCentered testID="activity.times">
              {formatter.formatTime(start)} to {formatter.formatTime(end)}
            </AppText>
            <ChoiceTiles
              {...field}
              label="Common durations"
              options={DURATION_OPTIONS}
              color="activity"
              minTileWidth={48}
              testID="activity.preset"
            />
          </Card>
        )}
      </FormField>
      <FormField control={control} name="details.intensity">
        {(field) => (
          <Card>
            <AppText variant="bodyStrong">Intensity</AppText>
            <ChoiceTiles
              {...field}
              label="Intensity"
              options={INTENSITY_OPTIONS}
              onClear={() => field.onChange(null)}
              color="activity"
              testID="activity.intensity"
            />
          </Card>
        )}
      </FormField>
    </EntryFormScreen>
  );
}
