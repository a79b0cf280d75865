import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { SLEEP_QUALITY_LABELS } from '../../domain/entries/entryLabels';
import type { EntryFormContext } from '../../domain/forms/entryForm';
import { createSleepFormSchema, createSleepFormValues } from '../../domain/forms/sleepForm';
import {
  changeSleepTimes,
  getSleepSchedule,
  type SleepSchedule,
} from '../../domain/forms/sleepTimes';
import { useRecordForm } from '../../hooks/useRecordForm';
import { Card } from '../ui';
import { EntryFormScreen } from './EntryFormScreen';
import { ScoreSlider } from './fields/ScoreSlider';
import { SleepTimesCard } from './fields/SleepTimesCard';
import { FormField } from './FormField';
import { FormHeader } from './FormHeader';
import { DateButton } from './HeaderButtons';

export function SleepForm({ context }: { context: EntryFormContext<'sleep'> }): ReactNode {
  const { entry, getOffsetMinutes } = context;
  const { dateTimePicker } = useServices();
  const form = useRecordForm(createSleepFormSchema, () => createSleepFormValues(context));
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const schedule = getSleepSchedule({ start, end });

  const changeSchedule = (changes: Partial<SleepSchedule>): void => {
    const times = changeSleepTimes({ start, end }, changes, getOffsetMinutes);
    form.setValue('start', times.start, { shouldDirty: true });
    form.setValue('end', times.end, { shouldDirty: true });
  };
  const pickTime = async (key: 'bedMinuteOfDay' | 'wakeMinuteOfDay'): Promise<void> => {
    const minuteOfDay = await dateTimePicker.pickTime(schedule[key]);
    if (minuteOfDay !== null) changeSchedule({ [key]: minuteOfDay });
  };

  const header = (
    <FormHeader title="Sleep">
      <DateButton value={schedule.wakeDate} onChange={(wakeDate) => changeSchedule({ wakeDate })} />
    </FormHeader>
  );

  return (
    <EntryFormScreen form={form} entry={entry} header={header}>
      <FormField control={control} name="end">
        {({ error }) => (
          <SleepTimesCard
            times={{ start, end }}
            error={error}
            onPressBedtime={() => void pickTime('bedMinuteOfDay')}
            onPressWakeTime={() => void pickTime('wakeMinuteOfDay')}
          />
        )}
      </FormField>
      <FormField control={control} name="details.quality">
        {(field) => (
          <Card>
            <ScoreSlider
              {...field}
              label="Quality"
              scaleLabels={SLEEP_QUALITY_LABELS}
              color="sleep"
              testID="sleep.quality"
            />
          </Card>
        )}
      </FormField>
    </EntryFormScreen>
  );
}
