import { z } from 'zod';
import { getLocalDate } from '../dates/zonedTime';
import type { EntryOf } from '../entries/entry';
import { weightSchema } from '../entries/entryDetails';
import {
  createCommonValues,
  defineEntryFormSchema,
  type EntryFormContext,
  type EntryFormValues,
} from './entryForm';
import { createQuantityInput, quantityInputSchema } from './quantityInput';

const detailsInputSchema = z
  .object({ ...weightSchema.shape, valueKg: quantityInputSchema })
  .pipe(weightSchema);

export type WeightFormValues = EntryFormValues<z.input<typeof detailsInputSchema>>;

export const createWeightFormSchema = defineEntryFormSchema(detailsInputSchema);

/** Returns the last weigh-in on or before the day of a new entry. */
export function findPreviousWeight(context: EntryFormContext<'weight'>): EntryOf<'weight'> | null {
  const localDate = getLocalDate(context.defaultTime);
  return context.recentEntries.find((weight) => weight.localDate <= localDate) ?? null;
}

export function createWeightFormValues(context: EntryFormContext<'weight'>): WeightFormValues {
  const { entry, formatter } = context;
  const valueKg = (entry ?? findPreviousWeight(context))?.valueKg ?? null;
  return {
    ...createCommonValues(context),
    details: {
      type: 'weight',
      valueKg: createQuantityInput(valueKg, formatter.units.weight, formatter),
    },
  };
}
