import { z } from 'zod';
import { substanceSchema } from '../entries/entryDetails';
import { CAFFEINE_MG_PER_CUP, MAX_CAFFEINE_MG, type SubstanceUnit } from '../entries/substances';
import type { Formatter } from '../format/formatter';
import { roundToDigits } from '../format/roundToDigits';
import {
  createCommonValues,
  defineEntryFormSchema,
  type EntryFormContext,
  type EntryFormValues,
} from './entryForm';
import { formatNumberInput, numberInputSchema, parseNumberInput } from './numberInput';
import { getDefaultDose, type Dose } from './substancePresets';

/** A larger number is a volume, such as 330 for a beer. */
const MAX_DRINK_COUNT = 40;

const detailsInputSchema = z
  .object({ ...substanceSchema.shape, name: z.string().trim(), amount: numberInputSchema })
  .pipe(substanceSchema)
  .refine(({ unit, amount }) => unit !== 'drink' || amount <= MAX_DRINK_COUNT, {
    path: ['amount'],
    error: `Enter the number of drinks, up to ${MAX_DRINK_COUNT}.`,
  });

export type DoseInput = z.input<typeof detailsInputSchema>;
export type SubstanceFormValues = EntryFormValues<DoseInput>;

export const createSubstanceFormSchema = defineEntryFormSchema(detailsInputSchema);

export function createDoseInput(dose: Dose, formatter: Formatter): DoseInput {
  const { kind, name, amount, unit } = dose;
  return { type: 'substance', kind, name, unit, amount: formatNumberInput(amount, formatter) };
}

/**
 * Switches the unit. A caffeine amount that is plausible only in the old unit is converted, so
 * that 1 cup becomes 95 mg, but a 150 typed before choosing mg stays 150.
 */
export function changeDoseUnit(
  input: DoseInput,
  unit: SubstanceUnit,
  formatter: Formatter,
): DoseInput {
  const amount = parseNumberInput(input.amount);
  if (input.kind !== 'caffeine' || amount === null) return { ...input, unit };
  const plausibleUnit = amount * CAFFEINE_MG_PER_CUP <= MAX_CAFFEINE_MG ? 'cup' : 'mg';
  if (unit === plausibleUnit) return { ...input, unit };
  const newAmount = unit === 'mg' ? amount * CAFFEINE_MG_PER_CUP : amount / CAFFEINE_MG_PER_CUP;
  return { ...input, unit, amount: formatNumberInput(roundToDigits(newAmount, 2), formatter) };
}

export function createSubstanceFormValues(
  context: EntryFormContext<'substance'>,
): SubstanceFormValues {
  const { entry, recentEntries, formatter } = context;
  const dose = entry ?? recentEntries[0] ?? getDefaultDose('caffeine', []);
  return { ...createCommonValues(context), details: createDoseInput(dose, formatter) };
}
