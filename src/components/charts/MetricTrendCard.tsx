import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { getRangeEndingOn, type LocalDate } from '../../domain/dates/localDate';
import type { MetricId } from '../../domain/metrics/metric';
import { useDailyValues } from '../../hooks/useDailyValues';
import { Button, QueryContent } from '../ui';
import { TrendCard } from './TrendCard';

const DAY_COUNT = 30;
const PLOT_HEIGHT = 120;

/** Loads and charts the 30 days that end on endDate, for a screen above the tabs. */
export function MetricTrendCard(props: { metricId: MetricId; endDate: LocalDate }): ReactNode {
  const { metricId, endDate } = props;
  const router = useRouter();
  const query = useDailyValues(getRangeEndingOn(endDate, DAY_COUNT));
  const openTrends = (): void =>
    router.dismissTo({ pathname: '/trends', params: { metric: metricId } });
  return (
    <QueryContent query={query} skeletonHeights={[300]}>
      {(dailyValues) => (
        <TrendCard
          dailyValues={dailyValues}
          metricId={metricId}
          plotHeight={PLOT_HEIGHT}
          footer={
            <Button
              variant="text"
              label="Open in Trends"
              onPress={openTrends}
              testID="chart.openTrends"
            />
          }
        />
      )}
    </QueryContent>
  );
}
