import type { ReactNode } from 'react';
import type { MetricSlot } from '../../domain/charts/trendSelection';
import { getMetric, type MetricId } from '../../domain/metrics/metric';
import { DIMENSION_ICONS } from '../../theme';
import { getSeriesColor } from '../charts/seriesColor';
import { AppText, Chip, ChipRow } from '../ui';

interface MetricChipsProps {
  metricId: MetricId;
  secondMetricId: MetricId | null;
  onChoose: (slot: MetricSlot) => void;
}

/** Names the charted metrics in their colors, so it is also the chart's legend. */
export function MetricChips({ metricId, secondMetricId, onChoose }: MetricChipsProps): ReactNode {
  const firstMetric = getMetric(metricId);
  const renderChip = (slot: MetricSlot, id: MetricId, spokenAction: string): ReactNode => {
    const metric = getMetric(id);
    return (
      <Chip
        isSelected
        label={metric.label}
        spokenLabel={`${metric.label}, ${spokenAction}`}
        icon={DIMENSION_ICONS[metric.dimension]}
        color={getSeriesColor(metric, firstMetric)}
        onPress={() => onChoose(slot)}
        testID={`trends.${slot}`}
      />
    );
  };
  return (
    <ChipRow>
      {renderChip('metric', metricId, 'change metric')}
      {secondMetricId ? (
        <>
          <AppText variant="caption" color="textMuted">
            with
          </AppText>
          {renderChip('secondMetric', secondMetricId, 'change or remove second metric')}
        </>
      ) : (
        <Chip
          label="Compare"
          spokenLabel="Compare with a second metric"
          icon="add"
          onPress={() => onChoose('secondMetric')}
          testID="trends.secondMetric"
        />
      )}
    </ChipRow>
  );
}
