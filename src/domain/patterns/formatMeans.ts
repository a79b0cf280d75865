import type { Formatter } from '../format/formatter';
import { roundToDigits } from '../format/roundToDigits';
import { formatMetricAverage, formatMetricDifference } from '../metrics/formatMetric';
import { getMetric, type MetricId } from '../metrics/metric';
import { convertToDisplayUnit, convertToStoredUnit, UNIT_DEFINITIONS } from '../units/units';

/** Rounds a stored value to the number that is displayed for it. */
function roundForDisplay(
  id: MetricId,
  value: number,
  { units }: Formatter,
  extraDigitCount: number,
): number {
  const { scale } = getMetric(id);
  switch (scale.kind) {
    case 'duration':
    case 'timeOfDay':
      return Math.round(value);
    case 'presence':
      return roundToDigits(value, 2 + extraDigitCount);
    case 'score':
      return roundToDigits(value, 1 + extraDigitCount);
    case 'number':
      return roundToDigits(value, scale.fractionDigits + extraDigitCount);
    case 'quantity': {
      const unit = units[scale.quantity];
      const digitCount = UNIT_DEFINITIONS[unit].fractionDigits + extraDigitCount;
      return convertToStoredUnit(
        roundToDigits(convertToDisplayUnit(value, unit), digitCount),
        unit,
      );
    }
  }
}

export interface MeanTexts {
  firstText: string;
  secondText: string;
  /** Without a sign. It is the difference of the two displayed numbers, so the three agree. */
  differenceText: string;
  /** The sign of the first displayed number minus the second. */
  sign: number;
}

/**
 * Formats two means of a metric and their difference. With `isPrecise`, a difference that would be
 * lost in rounding gets one more digit: "59.4 bpm" and "58.8 bpm", not "59 bpm" twice.
 */
export function formatMeans(
  id: MetricId,
  [firstMean, secondMean]: [number, number],
  formatter: Formatter,
  { isPrecise }: { isPrecise: boolean },
): MeanTexts {
  // A third of the difference rounds to zero if the difference is under 1.5 displayed steps.
  const isSmall =
    formatMetricDifference(id, (firstMean - secondMean) / 3, formatter) ===
    formatMetricDifference(id, 0, formatter);
  const extraDigitCount = isPrecise && isSmall ? 1 : 0;
  const meanFormatter: Formatter = {
    ...formatter,
    formatNumber: (value, digitCount = 0) =>
      formatter.formatNumber(value, digitCount + extraDigitCount),
  };
  const first = roundForDisplay(id, firstMean, formatter, extraDigitCount);
  const second = roundForDisplay(id, secondMean, formatter, extraDigitCount);
  return {
    firstText: formatMetricAverage(id, first, meanFormatter),
    secondText: formatMetricAverage(id, second, meanFormatter),
    differenceText: formatMetricDifference(id, first - second, meanFormatter),
    sign: Math.sign(first - second),
  };
}
