import { and, eq, inArray, or, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { DIMENSION_LABELS, ENTRY_TYPES, type EntryType } from '../../domain/dimensions';
import { CYCLE_EVENT_KINDS } from '../../domain/entries/entryDetails';
import {
  BRISTOL_LABELS,
  CYCLE_EVENT_LABELS,
  MOOD_LABELS,
  MOOD_SCORES,
  SEVERITY_LABELS,
} from '../../domain/entries/entryLabels';
import { getMetric } from '../../domain/metrics/metric';
import { VITAL_METRICS } from '../../domain/vitals/vitalSample';
import { containsText } from '../containsText';
import {
  activities,
  cycleEvents,
  DETAIL_TABLES,
  entries,
  gutChecks,
  meals,
  moods,
  substances,
} from '../schema/entries';
import { vitalSamples } from '../schema/vitals';

const BRISTOL_TYPES = Object.keys(BRISTOL_LABELS).map(Number);
/** Without 0, so that a search for a symptom does not find the check-ins that deny it. */
const PRESENT_SEVERITIES = [1, 2, 3];

/** Every word must match, and each can match another field. */
function splitTerms(searchText: string): string[] {
  return [...new Set(searchText.normalize('NFC').split(/\s+/).filter(Boolean))];
}

/** True if column holds a value whose label, which is not stored, has a word starting with term. */
function hasLabel<Value extends string | number>(
  column: SQLWrapper,
  values: readonly Value[],
  getLabel: (value: Value) => string | undefined,
  term: string,
): SQL {
  const matches = values.filter((value) =>
    ` ${getLabel(value)}`.toLowerCase().includes(` ${term.toLowerCase()}`),
  );
  return inArray(column, matches);
}

/** Searches the decoded elements of a JSON array, so that keys and punctuation never match. */
function hasElement(column: Column, term: string, element = sql`value`): SQL {
  return sql`exists (select 1 from json_each(${column}) where ${containsText(element, term)})`;
}

function matchEntryTerm(term: string): SQL | undefined {
  const hasText = (column: Column): SQL => containsText(column, term);
  const hasDetails = (type: EntryType, ...conditions: SQL[]): SQL | undefined => {
    const table = DETAIL_TABLES[type];
    const isMatch = and(eq(table.entryId, entries.id), or(...conditions));
    return and(eq(entries.type, type), sql`exists (select 1 from ${table} where ${isMatch})`);
  };
  return or(
    hasText(entries.note),
    hasLabel(entries.type, ENTRY_TYPES, (type) => DIMENSION_LABELS[type].plural, term),
    hasDetails(
      'meal',
      hasText(meals.name),
      hasText(meals.mealType),
      hasElement(meals.items, term, sql`value ->> 'name'`),
      hasElement(meals.triggerTags, term),
    ),
    hasDetails(
      'mood',
      hasLabel(moods.mood, MOOD_SCORES, (mood) => MOOD_LABELS[mood], term),
      hasElement(moods.factors, term),
    ),
    hasDetails(
      'gut',
      hasLabel(gutChecks.bristol, BRISTOL_TYPES, (bristol) => `Type ${bristol}`, term),
      hasLabel(
        gutChecks.bloating,
        PRESENT_SEVERITIES,
        (level) => `${SEVERITY_LABELS[level]} bloating`,
        term,
      ),
      hasLabel(
        gutChecks.pain,
        PRESENT_SEVERITIES,
        (level) => `${SEVERITY_LABELS[level]} pain`,
        term,
      ),
    ),
    hasDetails('activity', hasText(activities.kind)),
    hasDetails(
      'substance',
      hasText(substances.name),
      containsText(sql`nullif(${substances.kind}, 'other')`, term),
    ),
    hasDetails(
      'cycle',
      hasLabel(cycleEvents.kind, CYCLE_EVENT_KINDS, (kind) => CYCLE_EVENT_LABELS[kind], term),
      hasElement(cycleEvents.symptoms, term),
    ),
  );
}

/** A condition on `entries` over names, items, tags, kinds and notes; undefined if text is blank. */
export function matchEntries(searchText: string): SQL | undefined {
  return and(...splitTerms(searchText).map(matchEntryTerm));
}

export function matchVitalSamples(searchText: string): SQL | undefined {
  // The unary plus keeps SQLite off the metric index, which also holds every imported sample.
  const metricColumn = sql`+${vitalSamples.metric}`;
  return and(
    ...splitTerms(searchText).map((term) =>
      hasLabel(metricColumn, VITAL_METRICS, (metric) => getMetric(metric).label, term),
    ),
  );
}
