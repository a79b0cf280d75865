import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import type { Formatter } from '../../domain/format/formatter';
import { summarizeSeries, type DailySeries } from '../../domain/metrics/dailyValues';
import {
  getAverageText,
  getValueText,
  joinMetricText,
  type MetricText,
} from '../../domain/metrics/formatMetric';
import { getMetric, type MetricId } from '../../domain/metrics/metric';
import { SPACING } from '../../theme';
import { MetricValueText } from '../charts/MetricValueText';
import { AppText, Card } from '../ui';

/** Below this width three values fit side by side only in smaller type. */
const NARROW_WIDTH = 350;

function listStatistics(
  id: MetricId,
  values: DailySeries,
  formatter: Formatter,
): [label: string, text: MetricText][] {
  const statistics = summarizeSeries(values);
  if (!statistics) return [];
  const { kind } = getMetric(id).scale;
  const average = getAverageText(id, statistics.mean, formatter);
  if (kind === 'presence') {
    const countDays = (expectedValue: number): MetricText => {
      const dayCount = values.filter((value) => value === expectedValue).length;
      return { amount: formatter.formatNumber(dayCount), unit: pluralize('day', dayCount) };
    };
    return [
      ['Share', { ...average, unit: '' }],
      ['With', countDays(1)],
      ['Without', countDays(0)],
    ];
  }
  return [
    ['Average', average],
    [kind === 'timeOfDay' ? 'Earliest' : 'Lowest', getValueText(id, statistics.min, formatter)],
    [kind === 'timeOfDay' ? 'Latest' : 'Highest', getValueText(id, statistics.max, formatter)],
  ];
}

export function TrendStatistics(props: { metricId: MetricId; values: DailySeries }): ReactNode {
  const [isNarrow, setIsNarrow] = useState(false);
  return (
    <View
      style={styles.row}
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < NARROW_WIDTH)}
    >
      {listStatistics(props.metricId, props.values, useFormatter()).map(([label, text]) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${joinMetricText(text)}`}
          style={[styles.card, isNarrow && styles.narrowCard]}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <MetricValueText
            text={text}
            variant={isNarrow ? 'bodyStrong' : 'heading'}
            testID={`trends.${label.toLowerCase()}`}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, minWidth: '31%', gap: 2, padding: 14 },
  narrowCard: { paddingHorizontal: 10 },
});
