import { z } from 'zod';
import { substanceSchema } from '../entries/entryDetails';
import type { Formatter } from '../format/formatter';
import {
  createCommonValues,
  defineEntryFormSchema,
  type EntryFormContext,
  type EntryFormValues,
} from './entryForm';
import { formatNumberInput, numberInputSchema } from './numberInput';
import { getDefaultDose, type Dose } from './substancePresets';

const detailsInputSchema = z
  .object({ ...substanceSchema.shape, name: z.string().trim(), amount: numberInputSchema })
  .pipe(substanceSchema);

export type SubstanceFormValues = EntryFormValues<z.input<typeof detailsInputSchema>>;

export const createSubstanceFormSchema = defineEntryFormSchema(detailsInputSchema);

export function createDoseInput(dose: Dose, formatter: Formatter): SubstanceFormValues['details'] {
  const { kind, name, amount, unit } = dose;
  return { type: 'substance', kind, name, unit, amount: formatNumberInput(amount, formatter) };
}

export function createSubstanceFormValues(
  context: EntryFormContext<'substance'>,
): SubstanceFormValues {
  const { entry, recentEntries, formatter } = context;
  const dose = entry ?? recentEntries[0] ?? getDefaultDose('caffeine', []);
  return { ...createCommonValues(context), details: createDoseInput(dose, formatter) };
}
