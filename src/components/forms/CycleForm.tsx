import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { getLocalDate } from '../../domain/dates/zonedTime';
import { CYCLE_EVENT_KINDS, type CycleEventKind } from '../../domain/entries/entryDetails';
import { CYCLE_EVENT_LABELS, FLOW_LABELS } from '../../domain/entries/entryLabels';
import {
  createCycleFormSchema,
  createCycleFormValues,
  suggestCycleEventKind,
} from '../../domain/forms/cycleForm';
import type { EntryFormContext } from '../../domain/forms/entryForm';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSuggestedValue } from '../../hooks/useSuggestedValue';
import type { IconName } from '../../theme';
import { AppText, Card, FieldError, Icon, Section } from '../ui';
import { EntryFormScreen } from './EntryFormScreen';
import { ChoiceTiles, listScaleOptions } from './fields/ChoiceTiles';
import { FlowDrawing } from './fields/FlowDrawing';
import { TagPicker } from './fields/TagPicker';
import { FormField } from './FormField';
import { TimeHeader } from './TimeHeader';

const KIND_OPTIONS = CYCLE_EVENT_KINDS.map((value) => ({
  value,
  label: CYCLE_EVENT_LABELS[value],
}));
const KIND_ICONS: Record<CycleEventKind, IconName> = {
  periodStart: 'water',
  periodEnd: 'checkmark-circle',
  spotting: 'ellipsis-horizontal',
  symptom: 'flower',
};
const FLOW_OPTIONS = listScaleOptions(FLOW_LABELS);

interface CycleFormProps {
  context: EntryFormContext<'cycle'>;
  defaultKind?: CycleEventKind;
}

export function CycleForm({ context, defaultKind }: CycleFormProps): ReactNode {
  const form = useRecordForm(createCycleFormSchema, () =>
    createCycleFormValues(context, defaultKind),
  );
  const { control } = form;
  const [start, flow] = useWatch({ control, name: ['start', 'details.flow'] });
  const suggestedKind = suggestCycleEventKind(context.recentEntries, getLocalDate(start), flow);
  useSuggestedValue(form, 'details.kind', context.entry || defaultKind ? null : suggestedKind);

  return (
    <EntryFormScreen form={form} entry={context.entry} header={<TimeHeader title="Cycle" />}>
      <FormField control={control} name="details.kind">
        {(field) => (
          <Card>
            <ChoiceTiles
              {...field}
              label="What happened"
              options={KIND_OPTIONS}
              color="cycle"
              minTileWidth={120}
              renderPicture={(kind, color) => <Icon name={KIND_ICONS[kind]} color={color} />}
              testID="cycle.kind"
            />
          </Card>
        )}
      </FormField>
      <FormField control={control} name="details.flow">
        {(field) => (
          <Card>
            <AppText variant="bodyStrong">Flow</AppText>
            <ChoiceTiles
              {...field}
              label="Flow"
              options={FLOW_OPTIONS}
              onClear={() => field.onChange(null)}
              color="cycle"
              minTileWidth={60}
              renderPicture={(level, color) => <FlowDrawing flow={level} color={color} />}
              testID="cycle.flow"
            />
            <FieldError message={field.error} />
          </Card>
        )}
      </FormField>
      <Section title="Symptoms">
        <FormField control={control} name="details.symptoms">
          {(field) => (
            <TagPicker
              {...field}
              ownTagLabel="Your own symptom"
              color="cycle"
              testID="cycle.symptom"
            />
          )}
        </FormField>
      </Section>
    </EntryFormScreen>
  );
}
