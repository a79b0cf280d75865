import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { hasEnoughData } from '../../domain/charts/trendModel';
import { listOverviewMetricIds, type MetricSlot } from '../../domain/charts/trendSelection';
import { getSeries, listMetricIds, type DailyValues } from '../../domain/metrics/dailyValues';
import type { MetricId } from '../../domain/metrics/metric';
import { TrendCard } from '../charts/TrendCard';
import { LinkSummary } from '../patterns/LinkSummary';
import { EmptyState } from '../ui';
import { MetricChips } from './MetricChips';
import { MetricOverview } from './MetricOverview';
import { TrendStatistics } from './TrendStatistics';

interface TrendsContentProps {
  dailyValues: DailyValues;
  metricId: MetricId;
  secondMetricId: MetricId | null;
  onSelect: (id: MetricId) => void;
  onChoose: (slot: MetricSlot) => void;
}

export function TrendsContent(props: TrendsContentProps): ReactNode {
  const { dailyValues, metricId, secondMetricId, onSelect, onChoose } = props;
  const router = useRouter();
  if (listMetricIds(dailyValues).length === 0) {
    return (
      <EmptyState
        icon="analytics"
        title="Not enough data yet."
        message={`Nothing is logged in these ${dailyValues.dates.length} days. Three days of anything are enough for a first chart.`}
        action={{ label: 'Log something', onPress: () => router.navigate('/quick-log') }}
        testID="trends.empty"
      />
    );
  }
  return (
    <>
      <MetricChips metricId={metricId} secondMetricId={secondMetricId} onChoose={onChoose} />
      <TrendCard dailyValues={dailyValues} metricId={metricId} secondMetricId={secondMetricId} />
      {hasEnoughData(dailyValues, metricId) && (
        <TrendStatistics metricId={metricId} values={getSeries(dailyValues, metricId)} />
      )}
      {secondMetricId && <LinkSummary firstId={metricId} secondId={secondMetricId} />}
      <MetricOverview
        dailyValues={dailyValues}
        metricIds={listOverviewMetricIds(dailyValues).filter(
          (id) => id !== metricId && id !== secondMetricId,
        )}
        onSelect={onSelect}
        onBrowse={() => onChoose('metric')}
      />
    </>
  );
}
