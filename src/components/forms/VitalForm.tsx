import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { getDefaultTime } from '../../domain/dates/defaultTime';
import type { LocalDate } from '../../domain/dates/localDate';
import {
  createDefaultVitalInput,
  createVitalFormSchema,
  createVitalFormValues,
  TYPED_VITAL_METRICS,
  TYPED_VITALS,
  WATER_PRESETS,
  type TypedVitalMetric,
  type TypedVitalSample,
} from '../../domain/forms/vitalForm';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import type { IconName } from '../../theme';
import { deleteVitalSample, saveVitalSample } from '../../usecases/saveVitalSample';
import { Card, Icon } from '../ui';
import { ChoiceTiles } from './fields/ChoiceTiles';
import { QuantityStepper } from './fields/QuantityStepper';
import { FormField } from './FormField';
import { FormScreen } from './FormScreen';
import { TimeHeader } from './TimeHeader';

const METRIC_OPTIONS = TYPED_VITAL_METRICS.map((value) => ({
  value,
  label: TYPED_VITALS[value].label,
}));
const METRIC_ICONS: Record<TypedVitalMetric, IconName> = {
  hydration: 'pint',
  bodyTemp: 'thermometer',
};

interface VitalFormProps {
  /** The sample being edited, or null for a new one. */
  sample: TypedVitalSample | null;
  /** The day of a new sample; defaults to today. */
  localDate?: LocalDate;
}

/** Logs water or body temperature. */
export function VitalForm({ sample, localDate }: VitalFormProps): ReactNode {
  const { clock } = useServices();
  const formatter = useFormatter();
  const defaultTime = getDefaultTime(localDate, clock.getNow(), clock.getOffsetMinutes);
  const form = useRecordForm(createVitalFormSchema, () =>
    createVitalFormValues(sample, defaultTime, formatter),
  );
  const metric = useWatch({ control: form.control, name: 'metric' });
  const { label } = TYPED_VITALS[metric];
  const saveSample = useUndoableWrite(saveVitalSample, () => `${label} saved`);
  const deleteSample = useUndoableWrite(deleteVitalSample, () => `${label} deleted`);
  const presetOptions = WATER_PRESETS[formatter.units.volume].map((amount) => ({
    value: String(amount),
    label: String(amount),
    spokenLabel: `${amount} ${formatter.units.volume}`,
  }));

  const selectMetric = (newMetric: TypedVitalMetric): void => {
    const value = createDefaultVitalInput(newMetric, formatter);
    form.reset({ start: form.getValues('start'), metric: newMetric, value });
  };

  return (
    <FormScreen
      form={form}
      header={<TimeHeader title={sample ? label : 'Vitals'} />}
      onSave={(draft, options) => saveSample({ ...sample, ...draft }, options)}
      onDelete={sample ? (options) => deleteSample(sample.id, options) : undefined}
    >
      {!sample && (
        <Card>
          <ChoiceTiles
            label="What to log"
            options={METRIC_OPTIONS}
            value={metric}
            onChange={selectMetric}
            color="vitals"
            minTileWidth={96}
            renderPicture={(option, color) => <Icon name={METRIC_ICONS[option]} color={color} />}
            testID="vital.metric"
          />
        </Card>
      )}
      <FormField control={form.control} name="value">
        {(field) => (
          <Card>
            <QuantityStepper
              key={metric}
              {...field}
              label={label}
              color="vitals"
              testID="vital.value"
            />
            {metric === 'hydration' && (
              <ChoiceTiles
                label="Common amounts"
                options={presetOptions}
                value={field.value.text}
                onChange={(text) => field.onChange({ ...field.value, text })}
                color="vitals"
                minTileWidth={56}
                testID="vital.preset"
              />
            )}
          </Card>
        )}
      </FormField>
    </FormScreen>
  );
}
