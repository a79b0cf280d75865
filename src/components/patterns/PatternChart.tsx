import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { useFormatter } from '../../context/FormatterContext';
import { getValueText } from '../../domain/metrics/formatMetric';
import { getMetric, type MetricId } from '../../domain/metrics/metric';
import { describePattern } from '../../domain/patterns/describePattern';
import { describeLag } from '../../domain/patterns/metricPhrases';
import type { Pattern } from '../../domain/patterns/pattern';
import { buildPatternPlot, type PatternPlot } from '../../domain/patterns/patternPlot';
import { SPACING, useColors, type ForegroundColor } from '../../theme';
import { AxisLabel, GridLines, ValueLabels } from '../charts/ChartAxes';
import { AppText, Card } from '../ui';

const PLOT_HEIGHT = 200;
/** Dots on an edge of the plot are spread past it. */
const OVERHANG = 20;
const DOT_RADIUS = 4;

function PlotMarks(props: { plot: PatternPlot; width: number; color: ForegroundColor }): ReactNode {
  const { plot, width, color } = props;
  const colors = useColors();
  const getY = (fraction: number): number => (1 - fraction) * PLOT_HEIGHT;
  const dividerX = plot.dividerX * width;
  return (
    <Svg width={width + 2 * OVERHANG} height={PLOT_HEIGHT + 2 * OVERHANG} style={styles.marks}>
      <G transform={`translate(${OVERHANG} ${OVERHANG})`}>
        <Line
          x1={dividerX}
          x2={dividerX}
          y1={0}
          y2={PLOT_HEIGHT}
          stroke={colors.textMuted}
          strokeDasharray="3 5"
        />
        {plot.points.map(({ x, y, isHigh }, index) => (
          <Circle
            key={index}
            cx={x * width}
            cy={getY(y)}
            r={DOT_RADIUS}
            fill={isHigh ? colors[color] : colors.textMuted}
            fillOpacity={isHigh ? 0.7 : 0.45}
          />
        ))}
        {plot.meanLines.map(({ startX, endX, y, isHigh }) => (
          <Line
            key={startX}
            x1={startX * width}
            x2={endX * width}
            y1={getY(y)}
            y2={getY(y)}
            stroke={isHigh ? colors[color] : colors.text}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ))}
      </G>
    </Svg>
  );
}

/** Centers each label on its tick, so the row reaches half an interval past each end of the plot. */
function TickLabels({ labels, plotWidth }: { labels: string[]; plotWidth: number }): ReactNode {
  const marginHorizontal = -plotWidth / (labels.length - 1) / 2;
  return (
    <View style={[styles.xLabels, { marginHorizontal }]}>
      {labels.map((label, index) => (
        <View key={index} style={styles.tickLabel}>
          <AxisLabel text={label} color="textMuted" />
        </View>
      ))}
    </View>
  );
}

/** Plots every day of a pattern, with a line at each group's mean. */
export function PatternChart({ pattern }: { pattern: Pattern }): ReactNode {
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const plot = buildPatternPlot(pattern, formatter);
  const { high, low, summary } = describePattern(pattern, formatter);
  const getAxisTitle = (id: MetricId): string => {
    const { label, scale } = getMetric(id);
    const { unit } = getValueText(id, 0, formatter);
    const isUnitUseful = unit !== '' && scale.kind !== 'score' && unit !== label.toLowerCase();
    return isUnitUseful ? `${label} (${unit})` : label;
  };

  return (
    <Card
      accessible
      role="img"
      aria-label={`Plot of ${pattern.dayCount} days. ${summary}`}
      testID="pattern.plot"
    >
      <AppText variant="bodyStrong">
        {`${getAxisTitle(pattern.outcome)} ${describeLag(pattern)}`}
      </AppText>
      <View style={styles.body}>
        <ValueLabels labels={plot.yLabels} color="textMuted" plotHeight={PLOT_HEIGHT} />
        <View style={styles.plotColumn}>
          <View
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.plot}
          >
            <GridLines intervalCount={plot.yLabels.length - 1} />
            {width > 0 && (
              <PlotMarks plot={plot} width={width} color={getMetric(pattern.outcome).dimension} />
            )}
          </View>
          {plot.xLabels ? (
            <>
              <TickLabels labels={plot.xLabels} plotWidth={width} />
              <AppText variant="captionStrong" isCentered>
                {getAxisTitle(pattern.predictor)}
              </AppText>
            </>
          ) : (
            <View style={styles.xLabels}>
              {[low, high].map(({ label }) => (
                <AppText key={label} variant="captionStrong" isCentered style={styles.columnLabel}>
                  {label}
                </AppText>
              ))}
            </View>
          )}
        </View>
      </View>
      <AppText variant="caption" color="textMuted" isCentered>
        Each dot is a day. Lines are averages.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: SPACING.lg, marginTop: SPACING.sm, marginRight: SPACING.md },
  plotColumn: { flex: 1, gap: SPACING.xs },
  plot: { height: PLOT_HEIGHT, marginBottom: SPACING.lg },
  marks: { position: 'absolute', top: -OVERHANG, left: -OVERHANG },
  xLabels: { flexDirection: 'row' },
  tickLabel: { flex: 1, alignItems: 'center' },
  columnLabel: { flex: 1, paddingHorizontal: SPACING.xs },
});
