import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import Svg, { Path } from 'react-native-svg';
import type { TrendModel } from '../../domain/charts/trendModel';
import type { DailySeries } from '../../domain/metrics/dailyValues';
import { useColors } from '../../theme';
import { getSeriesColor } from './seriesColor';

/** The margin that LineChart keeps around its plot when it draws no labels. */
const PLOT_MARGIN = { top: 16, right: 18, bottom: 12, left: 10 };
const TRANSPARENT_THEME = { background: 'transparent', plotBackground: 'transparent' };
const DASH_PATTERN = [4, 5];

type ChartRow = { dayIndex: number; first: number | null; second: number | null };

interface TrendLinesProps {
  model: TrendModel;
  /** The size of the plot, without its axes. */
  width: number;
  height: number;
}

/**
 * The curves and dots of a trend. LineChart has one value axis and rebuilds every path when its
 * selection changes, so it gets heights from 0 to 1, and the axes and the cursor are drawn apart.
 */
export const TrendLines = memo(function TrendLines(props: TrendLinesProps): ReactNode {
  const { model, width, height } = props;
  const colors = useColors();
  const [first, second] = model.series;
  const size = {
    width: width + PLOT_MARGIN.left + PLOT_MARGIN.right,
    height: height + PLOT_MARGIN.top + PLOT_MARGIN.bottom,
  };
  const rows = first.lineHeights.map((lineHeight, dayIndex) => ({
    dayIndex,
    first: lineHeight,
    second: second?.lineHeights[dayIndex] ?? null,
  }));
  const lines = model.series.map(({ metric }, index): LineChartSeries<ChartRow> => ({
    color: colors[getSeriesColor(metric, first.metric)],
    curve: metric.scale.kind === 'presence' && !model.isSmoothed ? 'step' : 'monotone',
    ...(index === 0
      ? { yKey: 'first', strokeWidth: 2.5, area: true }
      : { yKey: 'second', strokeWidth: 2, strokeDasharray: DASH_PATTERN }),
  }));

  // One path of zero-length segments with round caps is far cheaper than a year of circles.
  const buildDotPath = (dotHeights: DailySeries): string =>
    dotHeights
      .map((dotHeight, dayIndex) => {
        if (dotHeight === null) return '';
        const x = PLOT_MARGIN.left + (dayIndex / (dotHeights.length - 1)) * width;
        const y = PLOT_MARGIN.top + (1 - dotHeight) * height;
        return `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`;
      })
      .join('');

  return (
    <View aria-hidden style={styles.frame}>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        {model.series.map(({ metric, dotHeights }, index) => (
          <Path
            key={metric.id}
            d={buildDotPath(dotHeights)}
            stroke={lines[index]?.color}
            strokeWidth={model.isSmoothed ? 2.5 : 6}
            strokeOpacity={model.isSmoothed ? 0.35 : 1}
            strokeLinecap="round"
            testID="chart.dots"
          />
        ))}
      </Svg>
      <LineChart
        {...size}
        data={rows}
        xKey="dayIndex"
        series={lines}
        yDomain={[0, 1]}
        areaFill={{ fromOpacity: 0.34, toOpacity: 0.02 }}
        theme={TRANSPARENT_THEME}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatYLabel={() => ''}
        accessibilityLabel=""
        testID="chart.lines"
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: -PLOT_MARGIN.top,
    left: -PLOT_MARGIN.left,
    pointerEvents: 'none',
  },
});
