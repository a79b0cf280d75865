import { z } from 'zod';
import { MIN_BLEEDING_FLOW } from '../cycle/periods';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import type { EntryOf } from '../entries/entry';
import { cycleEventSchema, type CycleEventKind } from '../entries/entryDetails';
import { CYCLE_SYMPTOMS } from '../entries/entryLabels';
import {
  createCommonValues,
  defineEntryFormSchema,
  type CreateFormSchema,
  type EntryFormContext,
  type EntryFormValues,
} from './entryForm';
import { createTagInput, tagInputSchema } from './tagInput';

/** Bleeding earlier in a cycle than this is not taken for the next period. */
const MIN_CYCLE_DAY_COUNT = 21;

const detailsInputSchema = z
  .object({ ...cycleEventSchema.shape, symptoms: tagInputSchema })
  .pipe(cycleEventSchema);

export type CycleFormValues = EntryFormValues<z.input<typeof detailsInputSchema>>;

export const createCycleFormSchema: CreateFormSchema<CycleFormValues> = (now) =>
  defineEntryFormSchema(detailsInputSchema)(now).refine(
    ({ details, note }) =>
      details.kind !== 'symptom' || details.flow !== null || details.symptoms.length > 0 || note,
    { path: ['details', 'flow'], error: 'Choose a flow or a symptom.' },
  );

/** A period start moves every estimate, so only bleeding when a period is due suggests one. */
export function suggestCycleEventKind(
  recentEvents: readonly EntryOf<'cycle'>[],
  localDate: LocalDate,
  flow: number | null,
): CycleEventKind {
  const isPeriodDue = !recentEvents.some(
    (event) =>
      event.kind === 'periodStart' &&
      event.localDate <= localDate &&
      countDaysBetween(event.localDate, localDate) < MIN_CYCLE_DAY_COUNT,
  );
  return isPeriodDue && (flow ?? 0) >= MIN_BLEEDING_FLOW ? 'periodStart' : 'symptom';
}

export function createCycleFormValues(
  context: EntryFormContext<'cycle'>,
  kind?: CycleEventKind,
): CycleFormValues {
  const { entry, recentEntries } = context;
  const recentSymptoms = recentEntries.flatMap((event) => event.symptoms);
  return {
    ...createCommonValues(context),
    details: {
      type: 'cycle',
      kind: entry?.kind ?? kind ?? 'symptom',
      flow: entry?.flow ?? null,
      symptoms: createTagInput(CYCLE_SYMPTOMS, recentSymptoms, entry?.symptoms),
    },
  };
}
