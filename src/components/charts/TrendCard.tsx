import { useMemo, type ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { buildTrendModel, MIN_TREND_DAY_COUNT } from '../../domain/charts/trendModel';
import type { DailyValues } from '../../domain/metrics/dailyValues';
import { getMetric, type MetricId } from '../../domain/metrics/metric';
import { AppText, Card, EmptyState } from '../ui';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  dailyValues: DailyValues;
  metricId: MetricId;
  secondMetricId?: MetricId | null;
  plotHeight?: number;
  /** Shown below the chart, but not below the empty state. */
  footer?: ReactNode;
}

/** A trend chart, or the reason why there is none. */
export function TrendCard(props: TrendCardProps): ReactNode {
  const { dailyValues, metricId, secondMetricId = null, plotHeight, footer } = props;
  const formatter = useFormatter();
  const model = useMemo(
    () => buildTrendModel(dailyValues, metricId, secondMetricId, formatter),
    [dailyValues, metricId, secondMetricId, formatter],
  );
  if (!model) {
    return (
      <Card testID="chart.empty">
        <EmptyState
          icon="analytics"
          color={getMetric(metricId).dimension}
          title="Not enough data yet."
          message={`A chart appears once ${MIN_TREND_DAY_COUNT} of these ${dailyValues.dates.length} days have a value.`}
        />
      </Card>
    );
  }
  // Today shows a vital's latest reading, which differs from its value here.
  const hasAveragedVital = model.series.some(
    ({ metric }) => metric.dimension === 'vitals' && metric.aggregation === 'mean',
  );
  return (
    <Card testID="chart">
      <TrendChart model={model} plotHeight={plotHeight} />
      {hasAveragedVital && (
        <AppText variant="caption" color="textMuted" isCentered>
          Vitals are each day&apos;s average.
        </AppText>
      )}
      {secondMetricId && model.series.length === 1 && (
        <AppText variant="caption" color="textMuted" isCentered>
          {getMetric(secondMetricId).label}: not enough data yet.
        </AppText>
      )}
      {footer}
    </Card>
  );
}
