import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { describeTrend, type TrendModel } from '../../domain/charts/trendModel';
import { getValueText } from '../../domain/metrics/formatMetric';
import { SPACING, useIsLargeText } from '../../theme';
import { AppText } from '../ui';
import { MetricValueText } from './MetricValueText';
import { getSeriesColor } from './seriesColor';

/** The selected day's values. TalkBack reads the chart's summary here, and each day on the plot. */
export function TrendReadout(props: { model: TrendModel; selectedIndex: number }): ReactNode {
  const { model, selectedIndex } = props;
  const formatter = useFormatter();
  const isStacked = useIsLargeText();
  const dateStyle = model.isSmoothed ? 'shortWithYear' : 'medium';
  const dateText = formatter.formatDate(model.dates[selectedIndex] ?? '', dateStyle);
  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(model, formatter)}
      testID="chart.summary"
      style={isStacked ? styles.column : styles.row}
    >
      {model.series.map(({ metric, values }, index) => {
        const value = values[selectedIndex] ?? null;
        return (
          <View key={metric.id} style={index > 0 && !isStacked && styles.secondSeries}>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {index === 0 ? dateText : metric.label}
            </AppText>
            <MetricValueText
              text={
                value === null
                  ? { amount: '–', unit: 'no data' }
                  : getValueText(metric.id, value, formatter)
              }
              variant="value"
              color={getSeriesColor(metric, model.series[0].metric)}
              testID={index === 0 ? 'chart.value' : 'chart.secondValue'}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.sm },
  secondSeries: { flex: 1, alignItems: 'flex-end' },
});
