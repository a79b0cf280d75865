import { formatDuration, type Formatter } from '../format/formatter';
import {
  convertDifferenceToDisplayUnit,
  convertToDisplayUnit,
  UNIT_DEFINITIONS,
  type Quantity,
} from '../units/units';
import { getMetric, type MetricId } from './metric';

/** A formatted value in two parts, so that a screen can set the unit in smaller type. */
export interface MetricText {
  amount: string;
  /** Empty if `amount` needs no unit. */
  unit: string;
}

const STORED_UNITS: Record<Quantity, string> = {
  weight: 'kg',
  temperature: '°C',
  glucose: 'mg/dL',
  volume: 'ml',
};

/** Describes the unit of the numbers in a series, for a reader without the app: a file or the AI. */
export function describeStoredUnit(id: MetricId): string {
  const { scale } = getMetric(id);
  switch (scale.kind) {
    case 'duration':
      return 'minutes';
    case 'timeOfDay':
      return 'minutes after midnight';
    case 'presence':
      return '1 = yes, 0 = no';
    case 'score':
      return `${scale.min} to ${scale.max}`;
    case 'quantity':
      return STORED_UNITS[scale.quantity];
    case 'number':
      return scale.unit;
  }
}

/** Formats one day's value: "6 h 6 m", "300" "mg", "4" "of 5", "14:30" or "Yes". */
export function getValueText(id: MetricId, value: number, formatter: Formatter): MetricText {
  const { scale } = getMetric(id);
  switch (scale.kind) {
    case 'duration':
      return { amount: formatDuration(value), unit: '' };
    case 'timeOfDay':
      return { amount: formatter.formatMinuteOfDay(value), unit: '' };
    case 'presence':
      return { amount: value > 0 ? 'Yes' : 'No', unit: '' };
    case 'score':
      return { amount: formatter.formatNumber(value, 1), unit: `of ${scale.max}` };
    case 'quantity': {
      const unit = formatter.units[scale.quantity];
      const { fractionDigits } = UNIT_DEFINITIONS[unit];
      const amount = formatter.formatNumber(convertToDisplayUnit(value, unit), fractionDigits);
      return { amount, unit };
    }
    case 'number': {
      const amount = formatter.formatNumber(value, scale.fractionDigits);
      const isSingular = amount === formatter.formatNumber(1);
      return { amount, unit: (isSingular && scale.singularUnit) || scale.unit };
    }
  }
}

/** Formats the mean of several days. That of a tag, food or phase is a share: "35%" "of days". */
export function getAverageText(id: MetricId, mean: number, formatter: Formatter): MetricText {
  if (getMetric(id).scale.kind !== 'presence') return getValueText(id, mean, formatter);
  return { amount: `${formatter.formatNumber(mean * 100)}%`, unit: 'of days' };
}

export function joinMetricText({ amount, unit }: MetricText): string {
  return unit === '' || unit === '%' ? amount + unit : `${amount} ${unit}`;
}

export function formatMetricValue(id: MetricId, value: number, formatter: Formatter): string {
  return joinMetricText(getValueText(id, value, formatter));
}

export function formatMetricAverage(id: MetricId, mean: number, formatter: Formatter): string {
  return joinMetricText(getAverageText(id, mean, formatter));
}

/** Formats the size of a difference between two values or means, without its sign: "52 min". */
export function formatMetricDifference(
  id: MetricId,
  difference: number,
  formatter: Formatter,
): string {
  const { scale } = getMetric(id);
  const size = Math.abs(difference);
  switch (scale.kind) {
    case 'duration':
    case 'timeOfDay':
      return formatDuration(size);
    case 'presence':
      return `${formatter.formatNumber(size * 100)} percentage points`;
    case 'score':
      return formatter.formatNumber(size, 1);
    case 'quantity': {
      const unit = formatter.units[scale.quantity];
      const displaySize = convertDifferenceToDisplayUnit(size, unit);
      return `${formatter.formatNumber(displaySize, UNIT_DEFINITIONS[unit].fractionDigits)} ${unit}`;
    }
    case 'number':
      return formatMetricValue(id, size, formatter);
  }
}
