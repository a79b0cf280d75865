import { TRIGGER_TAGS } from '../entries/entryLabels';
import { createMetricId, type MetricId } from '../metrics/metric';
import type { MetricPair } from './pattern';

export type Sign = 1 | -1;

interface PriorLink {
  predictors: readonly MetricId[];
  outcomes: readonly MetricId[];
  lagDays: MetricPair['lagDays'];
  sign: Sign;
}

const BUILT_IN_TRIGGERS = TRIGGER_TAGS.map((tag) => createMetricId('trigger', tag));
const GUT_SYMPTOMS = ['bloating', 'gutPain'] as const;

/** Links that are common enough in people to need less evidence, in this direction only. */
const PRIOR_LINKS: readonly PriorLink[] = [
  {
    predictors: ['caffeineMg', 'lastCaffeineTime', 'alcoholDrinks'],
    outcomes: ['sleepMinutes', 'sleepQuality'],
    lagDays: 1,
    sign: -1,
  },
  { predictors: ['stress', 'lastMealTime'], outcomes: ['sleepQuality'], lagDays: 1, sign: -1 },
  { predictors: ['alcoholDrinks'], outcomes: ['hrv'], lagDays: 1, sign: -1 },
  { predictors: ['alcoholDrinks'], outcomes: ['rhr'], lagDays: 1, sign: 1 },
  { predictors: [...BUILT_IN_TRIGGERS, 'stress'], outcomes: GUT_SYMPTOMS, lagDays: 0, sign: 1 },
  { predictors: BUILT_IN_TRIGGERS, outcomes: GUT_SYMPTOMS, lagDays: 1, sign: 1 },
  {
    predictors: ['sleepMinutes', 'sleepQuality', 'activityMinutes', 'steps'],
    outcomes: ['mood', 'energy'],
    lagDays: 0,
    sign: 1,
  },
  { predictors: ['sleepMinutes'], outcomes: ['caffeineMg'], lagDays: 0, sign: -1 },
];

export function listPriorLinks(predictor: MetricId): PriorLink[] {
  return PRIOR_LINKS.filter(({ predictors }) => predictors.includes(predictor));
}
