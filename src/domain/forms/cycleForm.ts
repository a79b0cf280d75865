import { z } from 'zod';
import { countDaysBetween } from '../dates/localDate';
import { getLocalDate } from '../dates/zonedTime';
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

/** Before this many days of a cycle, an entry is more likely a symptom than the next period. */
const EARLIEST_PERIOD_DAY_COUNT = 21;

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

function getLikelyKind({ recentEntries, defaultTime }: EntryFormContext<'cycle'>): CycleEventKind {
  const localDate = getLocalDate(defaultTime);
  const lastStart = recentEntries.find(
    (event) => event.kind === 'periodStart' && event.localDate <= localDate,
  );
  return lastStart && countDaysBetween(lastStart.localDate, localDate) < EARLIEST_PERIOD_DAY_COUNT
    ? 'symptom'
    : 'periodStart';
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
      kind: entry?.kind ?? kind ?? getLikelyKind(context),
      flow: entry?.flow ?? null,
      symptoms: createTagInput(CYCLE_SYMPTOMS, recentSymptoms, entry?.symptoms),
    },
  };
}
