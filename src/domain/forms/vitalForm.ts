import { z } from 'zod';
import type { ZonedTime } from '../dates/zonedTime';
import type { Formatter } from '../format/formatter';
import { isUserEntered } from '../recordSource';
import { convertToStoredUnit, type Quantity } from '../units/units';
import {
  getSampleTime,
  isPlausibleVitalValue,
  type VitalMetric,
  type VitalSample,
  type VitalSampleDraft,
} from '../vitals/vitalSample';
import type { CreateFormSchema } from './entryForm';
import { createQuantityInput, quantityInputSchema, type QuantityInput } from './quantityInput';
import { createPastTimeSchema } from './timeInput';

/** The vitals that the user can type; the others come from Health Connect only. */
export const TYPED_VITAL_METRICS = ['hydration', 'bodyTemp'] as const;
export type TypedVitalMetric = (typeof TYPED_VITAL_METRICS)[number];
export type TypedVitalSample = VitalSample & { metric: TypedVitalMetric };

export const TYPED_VITALS = {
  hydration: {
    label: 'Water',
    quantity: 'volume',
    rangeMessage: 'Enter an amount from 1 to 10,000 ml (up to 338 fl oz).',
  },
  bodyTemp: {
    label: 'Temperature',
    quantity: 'temperature',
    rangeMessage: 'Enter a temperature from 30 to 45 °C (86 to 113 °F).',
  },
} satisfies Record<TypedVitalMetric, { label: string; quantity: Quantity; rangeMessage: string }>;

/** Common glass and bottle sizes; the first is the default amount. */
export const WATER_PRESETS = { ml: [250, 330, 500, 750], 'fl oz': [8, 12, 16, 24] } as const;

export interface VitalFormValues {
  start: ZonedTime;
  metric: TypedVitalMetric;
  value: QuantityInput;
}

export function isTypedVitalSample(sample: VitalSample): sample is TypedVitalSample {
  const metrics: readonly VitalMetric[] = TYPED_VITAL_METRICS;
  return isUserEntered(sample) && metrics.includes(sample.metric);
}

export const createVitalFormSchema: CreateFormSchema<VitalFormValues, VitalSampleDraft> = (now) =>
  z
    .object({
      start: createPastTimeSchema(now),
      metric: z.enum(TYPED_VITAL_METRICS),
      value: quantityInputSchema,
    })
    .transform(({ start, metric, value }, context) => {
      if (value !== null && isPlausibleVitalValue(metric, value)) {
        return { metric, value, time: start };
      }
      const message = TYPED_VITALS[metric].rangeMessage;
      context.addIssue({ code: 'custom', path: ['value'], message });
      return z.NEVER;
    });

/** Water starts at one glass. A temperature is measured, so it starts empty. */
export function createDefaultVitalInput(
  metric: TypedVitalMetric,
  formatter: Formatter,
): QuantityInput {
  const { temperature, volume } = formatter.units;
  if (metric === 'bodyTemp') return createQuantityInput(null, temperature, formatter);
  const glassMl = convertToStoredUnit(WATER_PRESETS[volume][0], volume);
  return createQuantityInput(glassMl, volume, formatter);
}

export function createVitalFormValues(
  sample: TypedVitalSample | null,
  defaultTime: ZonedTime,
  formatter: Formatter,
): VitalFormValues {
  if (!sample) {
    const value = createDefaultVitalInput('hydration', formatter);
    return { start: defaultTime, metric: 'hydration', value };
  }
  const { metric, value } = sample;
  const unit = formatter.units[TYPED_VITALS[metric].quantity];
  return {
    start: getSampleTime(sample),
    metric,
    value: createQuantityInput(value, unit, formatter),
  };
}
