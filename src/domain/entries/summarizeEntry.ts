import { formatDuration, type Formatter } from '../format/formatter';
import { capitalizeLabel, joinSummaryParts } from '../text/labels';
import { getEndTime, getStartTime, type DetailsOf, type Entry, type EntryOf } from './entry';
import {
  CYCLE_EVENT_LABELS,
  FLOW_LABELS,
  formatTag,
  MOOD_LABELS,
  SEVERITY_LABELS,
} from './entryLabels';
import { convertToCaffeineMg, type SubstanceUnit } from './substances';

/** The two lines that represent an entry in a list. `detail` may be empty. */
export interface EntrySummary {
  title: string;
  detail: string;
}

export function summarizeEntry(entry: Entry, formatter: Formatter): EntrySummary {
  switch (entry.type) {
    case 'meal':
      return {
        title: getMealName(entry),
        detail: joinSummaryParts([capitalizeLabel(entry.mealType), entry.triggerTags.join(', ')]),
      };
    case 'mood':
      return {
        title: MOOD_LABELS[entry.mood] ?? '',
        detail: joinSummaryParts([
          entry.energy !== null && `Energy ${entry.energy}`,
          entry.stress !== null && `Stress ${entry.stress}`,
          entry.factors.map(formatTag).join(', '),
        ]),
      };
    case 'sleep':
      return summarizeSleep(entry, formatter);
    case 'activity':
      return {
        title: formatTag(entry.kind),
        detail: joinSummaryParts([formatDuration(entry.minutes), entry.intensity]),
      };
    case 'gut':
      return {
        title: entry.bristol === null ? 'Gut check-in' : `Type ${entry.bristol}`,
        detail: describeGutSymptoms(entry),
      };
    case 'substance':
      return {
        title: capitalizeLabel(entry.name || entry.kind),
        detail: describeDose(entry, formatter),
      };
    case 'cycle':
      return {
        title: CYCLE_EVENT_LABELS[entry.kind],
        detail: joinSummaryParts([
          entry.flow !== null && `Flow: ${FLOW_LABELS[entry.flow]?.toLowerCase()}`,
          entry.symptoms.map(formatTag).join(', '),
        ]),
      };
    case 'weight':
      return { title: formatter.formatQuantity(entry.valueKg, 'weight'), detail: '' };
  }
}

export function getMealName(meal: Pick<DetailsOf<'meal'>, 'name' | 'items'>): string {
  return capitalizeLabel(meal.name || meal.items.map((item) => item.name).join(', '));
}

/** "No bloating · Mild pain". A null severity is left out. */
export function describeGutSymptoms(gut: Pick<DetailsOf<'gut'>, 'bloating' | 'pain'>): string {
  const describeSeverity = (severity: number | null, symptom: string): string | false =>
    severity !== null && `${severity === 0 ? 'No' : SEVERITY_LABELS[severity]} ${symptom}`;
  return joinSummaryParts([
    describeSeverity(gut.bloating, 'bloating'),
    describeSeverity(gut.pain, 'pain'),
  ]);
}

export const SUBSTANCE_UNIT_LABELS: Record<SubstanceUnit, { singular: string; plural: string }> = {
  mg: { singular: 'mg', plural: 'mg' },
  g: { singular: 'g', plural: 'g' },
  cup: { singular: 'cup', plural: 'cups' },
  drink: { singular: 'drink', plural: 'drinks' },
  other: { singular: 'dose', plural: 'doses' },
};

/** "1 cup · about 95 mg". */
function describeDose(dose: DetailsOf<'substance'>, formatter: Formatter): string {
  const unitLabel = SUBSTANCE_UNIT_LABELS[dose.unit][dose.amount === 1 ? 'singular' : 'plural'];
  return joinSummaryParts([
    `${formatter.formatNumber(dose.amount, 3)} ${unitLabel}`,
    dose.unit === 'cup' && `about ${formatter.formatNumber(convertToCaffeineMg(dose))} mg`,
  ]);
}

function summarizeSleep(sleep: EntryOf<'sleep'>, { formatTime }: Formatter): EntrySummary {
  const endTime = getEndTime(sleep);
  return {
    title: formatDuration(sleep.durationMin),
    detail: joinSummaryParts([
      endTime && `${formatTime(getStartTime(sleep))} to ${formatTime(endTime)}`,
      sleep.quality !== null && `Quality ${sleep.quality}`,
    ]),
  };
}
