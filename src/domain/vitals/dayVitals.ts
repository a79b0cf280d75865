import { sum } from 'simple-statistics';
import { getMinuteOfDay } from '../dates/zonedTime';
import { getSampleTime, type VitalSample } from './vitalSample';

/** The vitals of the Vitals screen, in its order. Steps belong to Activity. */
export const DAY_VITAL_METRICS = [
  'hrv',
  'rhr',
  'spo2',
  'glucose',
  'bodyTemp',
  'hydration',
] as const;
export type DayVitalMetric = (typeof DAY_VITAL_METRICS)[number];

/** Fewer readings are finger-prick tests, between which a line would invent values. */
const MIN_CURVE_SAMPLE_COUNT = 12;
/** Sensors report every 1 to 15 minutes; the curve breaks at a longer gap. */
const MAX_CURVE_GAP_MINUTES = 30;

export interface VitalReading {
  /** The day's total for water, and the latest value for any other vital. */
  value: number;
  latestSample: VitalSample;
}

export interface CurvePoint {
  minuteOfDay: number;
  value: number;
}

/** daySamples must be in chronological order. */
export function getVitalReading(
  daySamples: readonly VitalSample[],
  metric: DayVitalMetric,
): VitalReading | null {
  const samples = daySamples.filter((sample) => sample.metric === metric);
  const latestSample = samples.at(-1);
  if (!latestSample) return null;
  const isTotal = metric === 'hydration';
  return {
    value: isTotal ? sum(samples.map(({ value }) => value)) : latestSample.value,
    latestSample,
  };
}

/**
 * Returns the unbroken runs of a continuous glucose day, or none for a day of single readings.
 * A run also ends where the clock goes back. daySamples must be in chronological order.
 */
export function listGlucoseSegments(daySamples: readonly VitalSample[]): CurvePoint[][] {
  const samples = daySamples.filter(({ metric }) => metric === 'glucose');
  if (samples.length < MIN_CURVE_SAMPLE_COUNT) return [];
  const segments: CurvePoint[][] = [];
  let previousMinute = -Infinity;
  for (const sample of samples) {
    const minuteOfDay = getMinuteOfDay(getSampleTime(sample));
    const gapMinutes = minuteOfDay - previousMinute;
    if (gapMinutes < 0 || gapMinutes > MAX_CURVE_GAP_MINUTES) segments.push([]);
    segments.at(-1)?.push({ minuteOfDay, value: sample.value });
    previousMinute = minuteOfDay;
  }
  return segments;
}
