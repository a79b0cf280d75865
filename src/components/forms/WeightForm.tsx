import type { ReactNode } from 'react';
import type { EntryFormContext } from '../../domain/forms/entryForm';
import { changeQuantityUnit } from '../../domain/forms/quantityInput';
import {
  createWeightFormSchema,
  createWeightFormValues,
  findPreviousWeight,
} from '../../domain/forms/weightForm';
import { unitsSchema } from '../../domain/units/units';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToday } from '../../hooks/useToday';
import { AppText, Card, Divider, SegmentedControl } from '../ui';
import { EntryFormScreen } from './EntryFormScreen';
import { QuantityStepper } from './fields/QuantityStepper';
import { FormField } from './FormField';
import { TimeHeader } from './TimeHeader';

const UNIT_OPTIONS = unitsSchema.shape.weight.options.map((unit) => ({ value: unit, label: unit }));

export function WeightForm({ context }: { context: EntryFormContext<'weight'> }): ReactNode {
  const { entry, formatter } = context;
  const form = useRecordForm(createWeightFormSchema, () => createWeightFormValues(context));
  const today = useToday();
  const previousWeight = findPreviousWeight(context);
  const hint = previousWeight
    ? `Last: ${formatter.formatQuantity(previousWeight.valueKg, 'weight')} · ` +
      formatter.formatRelativeDate(previousWeight.localDate, today)
    : 'Next time, this starts from your last weight.';
  return (
    <EntryFormScreen form={form} entry={entry} header={<TimeHeader title="Weight" />}>
      <FormField control={form.control} name="details.valueKg">
        {(field) => (
          <>
            <Card>
              <QuantityStepper {...field} label="Weight" color="weight" testID="weight.value" />
              {!entry && (
                <>
                  <Divider />
                  <AppText variant="caption" color="textMuted" isCentered>
                    {hint}
                  </AppText>
                </>
              )}
            </Card>
            <SegmentedControl
              label="Unit"
              options={UNIT_OPTIONS}
              value={field.value.unit}
              onChange={(unit) => field.onChange(changeQuantityUnit(field.value, unit, formatter))}
              testID="weight.unit"
            />
          </>
        )}
      </FormField>
    </EntryFormScreen>
  );
}
