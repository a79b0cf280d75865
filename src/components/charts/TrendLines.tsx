import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import Svg, { Path } from 'react-native-svg';
import { countRuns } from '../../domain/charts/seriesShapes';
import type { TrendModel, TrendSeries } from '../../domain/charts/trendModel';
import type { DailySeries } from '../../domain/metrics/dailyValues';
import { useColors } from '../../theme';
import { getSeriesColor } from './seriesColor';

/** The margin that LineChart keeps around its plot when it draws no labels. */
const PLOT_MARGIN = { top: 16, right: 18, bottom: 12, left: 10 };
const TRANSPARENT_THEME = { background: 'transparent', plotBackground: 'transparent' };
const MAX_BOLD_LINE_DAY_COUNT = 45;
/** Below a line with more gaps, the fill turns into stripes that look like data. */
const MAX_FILLED_RUN_COUNT = 5;

type ChartRow = { dayIndex: number; first: number | null; second: number | null };

function getLineStyle(model: TrendModel, series: TrendSeries): Partial<LineChartSeries<ChartRow>> {
  if (series.metric.scale.kind === 'presence' && !model.isSmoothed) {
    // The days with a tag become bands, behind which the other line stays readable.
    return { curve: 'step', area: true, strokeWidth: 1, strokeOpacity: 0.6 };
  }
  const isDense = model.dates.length > MAX_BOLD_LINE_DAY_COUNT && !model.isSmoothed;
  const isFilled = countRuns(series.lineHeights) <= MAX_FILLED_RUN_COUNT;
  return series === model.series[0]
    ? { curve: 'monotone', area: isFilled, strokeWidth: isDense ? 1.75 : 2.5 }
    : {
        curve: 'monotone',
        strokeDasharray: isDense ? [2, 3] : [4, 5],
        strokeWidth: isDense ? 1 : 1.5,
        strokeOpacity: 0.8,
      };
}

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
  const lines = model.series.map((series, index): LineChartSeries<ChartRow> => ({
    yKey: index === 0 ? 'first' : 'second',
    color: colors[getSeriesColor(series.metric, first.metric)],
    ...getLineStyle(model, series),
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
            strokeWidth={model.isSmoothed ? 2.5 : 5}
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
