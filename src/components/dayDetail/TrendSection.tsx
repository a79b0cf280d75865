import { useState, type ReactNode } from 'react';
import { getMetric, type MetricId } from '../../domain/metrics/metric';
import { listTrendMetricIds, type DetailType } from '../../domain/today/dayDetail';
import type { DaySummary } from '../../domain/today/daySummary';
import { MetricTrendCard } from '../charts/MetricTrendCard';
import { Chip, ChipRow, Section } from '../ui';

export function TrendSection({ type, day }: { type: DetailType; day: DaySummary }): ReactNode {
  const [chosenId, setChosenId] = useState<MetricId>();
  const metricIds = listTrendMetricIds(type, day);
  const metricId = chosenId && metricIds.includes(chosenId) ? chosenId : metricIds[0];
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
