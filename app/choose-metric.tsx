import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ListQueryContent } from '../src/components/lists/ListQueryContent';
import { MetricPicker } from '../src/components/trends/MetricPicker';
import { Button, Screen, StackHeader } from '../src/components/ui';
import {
  assignMetric,
  MAX_TREND_DAY_COUNT,
  type TrendParams,
} from '../src/domain/charts/trendSelection';
import { getRangeEndingOn } from '../src/domain/dates/localDate';
import { useDailyValues } from '../src/hooks/useDailyValues';
import { useToday } from '../src/hooks/useToday';

export default function ChooseMetricRoute(): ReactNode {
  const router = useRouter();
  const { slot: slotParam, ...params } = useLocalSearchParams<TrendParams & { slot?: string }>();
  const isSecond = slotParam === 'secondMetric';
  const slot = isSecond ? 'secondMetric' : 'metric';
  const query = useDailyValues(getRangeEndingOn(useToday(), MAX_TREND_DAY_COUNT));
  const returnToTrends = (newParams: TrendParams): void =>
    router.dismissTo({ pathname: '/trends', params: newParams });
  return (
    <Screen
      isScrollable={false}
      testID="metricPicker"
      header={<StackHeader isModal title={isSecond ? 'Compare with' : 'Choose a metric'} />}
      footer={
        isSecond && params.secondMetric ? (
          <Button
            variant="secondary"
            label="Stop comparing"
            onPress={() => returnToTrends({ ...params, secondMetric: '' })}
            testID="metricPicker.remove"
          />
        ) : undefined
      }
    >
      <ListQueryContent query={query} skeletonHeights={[48, 250, 190]}>
        {(dailyValues) => (
          <MetricPicker
            dailyValues={dailyValues}
            selectedId={params[slot]}
            excludedId={isSecond ? params.metric : undefined}
            onSelect={(id) => returnToTrends(assignMetric(params, slot, id))}
          />
        )}
      </ListQueryContent>
    </Screen>
  );
}
