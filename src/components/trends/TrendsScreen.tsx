import { useRouter, useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { hasEnoughData } from '../../domain/charts/trendModel';
import {
  assignMetric,
  getDefaultMetricId,
  parseTrendParams,
  TREND_RANGES,
  type TrendParams,
} from '../../domain/charts/trendSelection';
import { getRangeEndingOn } from '../../domain/dates/localDate';
import { useDailyValues } from '../../hooks/useDailyValues';
import { useSetting } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { IconButton, QueryContent, Screen, SegmentedControl, TabHeader } from '../ui';
import { TrendsContent } from './TrendsContent';

const SKELETON_HEIGHTS = [48, 310, 72, 180];

/** The route's params are the only state, so that a link or the metric picker can set any of it. */
export function TrendsScreen({ params }: { params: TrendParams }): ReactNode {
  const router = useRouter();
  const selection = parseTrendParams(params, useSetting('cycleEnabled'));
  const { secondMetricId, dayCount } = selection;
  const range = getRangeEndingOn(useToday(), dayCount);
  const query = useDailyValues(range);
  const metricId = selection.metricId ?? (query.data && getDefaultMetricId(query.data));
  const shownParams: TrendParams = {
    metric: metricId ?? '',
    secondMetric: secondMetricId ?? '',
    days: String(dayCount),
  };
  const selectRange = (days: number): void => {
    // The default metric depends on the range, so one that is on the chart becomes a choice.
    const isCharted = metricId && query.data && hasEnoughData(query.data, metricId);
    router.setParams({ ...(isCharted && shownParams), days: String(days) });
  };

  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [metricId, secondMetricId]);

  return (
    <Screen
      isTab
      testID="trends"
      scrollViewRef={scrollViewRef}
      header={
        <TabHeader
          title="Trends"
          overline={useFormatter().formatDateRange(range)}
          actions={
            <IconButton
              icon="share-outline"
              label="Share a report"
              onPress={() => router.navigate('/settings/report')}
              testID="trends.share"
            />
          }
        />
      }
    >
      <SegmentedControl<number>
        label="Range"
        options={TREND_RANGES}
        value={dayCount}
        onChange={selectRange}
        testID="trends.range"
      />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(dailyValues) =>
          metricId && (
            <TrendsContent
              dailyValues={dailyValues}
              metricId={metricId}
              secondMetricId={secondMetricId}
              onSelect={(id) => router.setParams(assignMetric(shownParams, 'metric', id))}
              onChoose={(slot) =>
                router.navigate({ pathname: '/choose-metric', params: { ...shownParams, slot } })
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
