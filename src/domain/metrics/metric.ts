import { formatTag } from '../entries/entryLabels';
import type { SubstanceKind } from '../entries/substances';
import { normalizeLabel } from '../text/labels';
import { FIXED_METRICS, METRIC_FAMILIES, type MetricDefinition } from './metricDefinitions';
import { normalizeFoodName } from './normalizeFoodName';

export type FixedMetricId = keyof typeof FIXED_METRICS;
export type MetricFamily = keyof typeof METRIC_FAMILIES;
/** The part after the first dot is the user's own text: pass an id as a param, never in a path. */
export type MetricId = FixedMetricId | `${MetricFamily}.${string}`;

export interface Metric extends MetricDefinition {
  id: MetricId;
  /** Null for a fixed metric. */
  family: MetricFamily | null;
}

export const FIXED_METRIC_IDS = Object.keys(FIXED_METRICS) as FixedMetricId[];
export const METRIC_FAMILY_NAMES = Object.keys(METRIC_FAMILIES) as MetricFamily[];

function findFamily(text: string): MetricFamily | undefined {
  return METRIC_FAMILY_NAMES.find((family) => text.startsWith(`${family}.`));
}

/** Validates text from a link, a file or the AI. */
export function isMetricId(text: string): text is MetricId {
  const family = findFamily(text);
  return family ? text.length > family.length + 1 : FIXED_METRIC_IDS.some((id) => id === text);
}

function formatMemberLabel(family: MetricFamily, name: string): string {
  if (family === 'phase') return `${formatTag(name)} phase`;
  return family === 'trigger' && name === 'other' ? 'Other trigger' : formatTag(name);
}

export function getMetric(id: MetricId): Metric {
  const family = findFamily(id);
  if (!family) return { ...FIXED_METRICS[id as FixedMetricId], id, family: null };
  const label = formatMemberLabel(family, id.slice(family.length + 1));
  return { ...METRIC_FAMILIES[family], id, family, label };
}

/** Returns one id for all spellings of name: "Onions " and "onion" are both `food.onion`. */
export function createMetricId(family: MetricFamily, name: string): MetricId {
  return `${family}.${family === 'food' ? normalizeFoodName(name) : normalizeLabel(name)}`;
}

const SUBSTANCE_METRIC_IDS = {
  caffeine: 'caffeineMg',
  alcohol: 'alcoholDrinks',
  nicotine: 'nicotineDoses',
  cannabis: 'cannabisDoses',
} as const;

/** Returns the metric that holds the daily total of a substance. */
export function getSubstanceMetricId(substance: { kind: SubstanceKind; name: string }): MetricId {
  const { kind, name } = substance;
  return kind === 'other' ? createMetricId('substance', name) : SUBSTANCE_METRIC_IDS[kind];
}
