import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { getMetric, type MetricId } from '../../domain/metrics/metric';
import { listTrendMetricIds, type DetailType } from '../../domain/today/dayDetail';
import type { DaySummary } from '../../domain/today/daySummary';
import { describeTile } from '../../domain/today/describeTile';
import { MetricTrendCard } from '../charts/MetricTrendCard';
import { Chip, ChipRow, Section } from '../ui';

/** Starts with the metric of the day's headline. */
export function TrendSection({ type, day }: { type: DetailType; day: DaySummary }): ReactNode {
  const [chosenId, setChosenId] = useState<MetricId>();
  const metricIds = listTrendMetricIds(type, day);
  const headlineId = describeTile(type, day, useFormatter())?.metricId;
  const metricId = metricIds.find((id) => id === chosenId) ?? headlineId ?? metricIds[0];
  return (
    <Section title="Recent trend">
      {metricIds.length > 1 && (
        <ChipRow isScrollable>
          {metricIds.map((id) => (
            <Chip
              key={id}
              role="radio"
              label={getMetric(id).label}
              color={type}
              isSelected={id === metricId}
              onPress={() => setChosenId(id)}
              testID={`dayDetail.metric.${id}`}
            />
          ))}
        </ChipRow>
      )}
      <MetricTrendCard metricId={metricId} endDate={day.date} />
    </Section>
  );
}
