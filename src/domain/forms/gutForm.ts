import type { DetailsOf } from '../entries/entry';
import { gutSchema } from '../entries/entryDetails';
import {
  createCommonValues,
  defineEntryFormSchema,
  type EntryFormContext,
  type EntryFormValues,
} from './entryForm';

export type GutFormValues = EntryFormValues<DetailsOf<'gut'>>;

export const createGutFormSchema = defineEntryFormSchema(gutSchema);

export function createGutFormValues(context: EntryFormContext<'gut'>): GutFormValues {
  const { bristol = null, bloating = null, pain = null } = context.entry ?? {};
  return { ...createCommonValues(context), details: { type: 'gut', bristol, bloating, pain } };
}
