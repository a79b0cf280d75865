import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';
import {
  getLocalDate,
  instantSchema,
  offsetMinutesSchema,
  type Instant,
  type ZonedTime,
} from '../dates/zonedTime';
import { RECORD_SOURCES, type RecordSource } from '../recordSource';

export const VITAL_METRICS = [
  'hrv',
  'rhr',
  'bodyTemp',
  'spo2',
  'glucose',
  'hydration',
  'steps',
] as const;
export type VitalMetric = (typeof VITAL_METRICS)[number];

/** The stored unit of each vital, and the inclusive range of a plausible sample. */
const VITAL_LIMITS: Record<VitalMetric, { unit: string; min: number; max: number }> = {
  hrv: { unit: 'ms', min: 1, max: 300 },
  rhr: { unit: 'bpm', min: 20, max: 250 },
  bodyTemp: { unit: '°C', min: 30, max: 45 },
  spo2: { unit: '%', min: 50, max: 100 },
  glucose: { unit: 'mg/dL', min: 10, max: 900 },
  hydration: { unit: 'ml', min: 1, max: 10_000 },
  steps: { unit: 'steps', min: 1, max: 200_000 },
};

export function isPlausibleVitalValue(metric: VitalMetric, value: number): boolean {
  return value >= VITAL_LIMITS[metric].min && value <= VITAL_LIMITS[metric].max;
}

export const vitalSampleSchema = z.object({
  id: z.string().min(1),
  metric: z.enum(VITAL_METRICS),
  value: z.number(),
  unit: z.string(),
  at: instantSchema,
  offsetMinutes: offsetMinutesSchema,
  localDate: localDateSchema,
  source: z.enum(RECORD_SOURCES),
  externalId: z.string().nullable(),
  dataOrigin: z.string().nullable(),
  updatedAt: instantSchema,
});
export type VitalSample = z.infer<typeof vitalSampleSchema>;

export interface VitalSampleDraft {
  metric: VitalMetric;
  /** In the unit of `VITAL_LIMITS[metric]`. */
  value: number;
  time: ZonedTime;
  /** Defaults to `manual`. */
  source?: RecordSource;
  externalId?: string | null;
  dataOrigin?: string | null;
}

export function createVitalSample(draft: VitalSampleDraft, id: string, now: Instant): VitalSample {
  return {
    id,
    metric: draft.metric,
    value: draft.value,
    unit: VITAL_LIMITS[draft.metric].unit,
    at: draft.time.instant,
    offsetMinutes: draft.time.offsetMinutes,
    localDate: getLocalDate(draft.time),
    source: draft.source ?? 'manual',
    externalId: draft.externalId ?? null,
    dataOrigin: draft.dataOrigin ?? null,
    updatedAt: now,
  };
}

export function getSampleTime(sample: Pick<VitalSample, 'at' | 'offsetMinutes'>): ZonedTime {
  return { instant: sample.at, offsetMinutes: sample.offsetMinutes };
}
