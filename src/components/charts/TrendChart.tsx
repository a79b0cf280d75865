import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFormatter } from '../../context/FormatterContext';
import {
  describeTrendDay,
  findNearestIndex,
  type TrendModel,
} from '../../domain/charts/trendModel';
import type { LocalDate } from '../../domain/dates/localDate';
import { playHaptic } from '../../services/haptics';
import { SPACING, useColors } from '../../theme';
import { AppText } from '../ui';
import { DateLabels, GridLines, ValueLabels } from './ChartAxes';
import { getSeriesColor } from './seriesColor';
import { TrendLines } from './TrendLines';
import { TrendReadout } from './TrendReadout';

const MARKER_SIZE = 14;
/** A drag scrubs once it has moved this far sideways; a vertical one scrolls the screen. */
const SCRUB_THRESHOLD = 6;
const STEP_ACTIONS = [
  { name: 'increment', label: 'Next day' },
  { name: 'decrement', label: 'Previous day' },
];

interface TrendChartProps {
  model: TrendModel;
  plotHeight?: number;
}

/** One or two metrics on a shared date axis. A tap, a drag or TalkBack selects a day. */
export function TrendChart({ model, plotHeight = 170 }: TrendChartProps): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const { dates, series, selectableIndexes } = model;
  const [first, second] = series;
  const selectedIndex =
    selectableIndexes.find((index) => dates[index] === selectedDate) ??
    first.values.findLastIndex((value) => value !== null);
  const cursorX = (selectedIndex / (dates.length - 1)) * plotWidth;

  const selectDayAt = ({ x }: { x: number }): void => {
    const index = findNearestIndex(model, x / plotWidth);
    if (index !== selectedIndex && !model.isSmoothed) playHaptic('selection');
    setSelectedDate(dates[index]);
  };
  const selectAdjacentDay = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const index = selectableIndexes[selectableIndexes.indexOf(selectedIndex) + step];
    setSelectedDate(dates[index ?? selectedIndex]);
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
      .runOnJS(true)
      .onStart(selectDayAt)
      .onUpdate(selectDayAt)
      .withTestId('chart.scrub'),
    Gesture.Tap().runOnJS(true).onStart(selectDayAt),
  );

  return (
    <View style={styles.chart}>
      <TrendReadout model={model} selectedIndex={selectedIndex} />
      <View style={[styles.body, !second && styles.bodyWithOneAxis]}>
        <ValueLabels
          labels={first.axis.labels}
          color={second ? first.metric.dimension : 'textMuted'}
          plotHeight={plotHeight}
        />
        <View style={styles.plotColumn}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              accessible
              role="slider"
              aria-label="Selected day"
              aria-valuemin={0}
              aria-valuemax={dates.length - 1}
              aria-valuenow={selectedIndex}
              aria-valuetext={describeTrendDay(model, selectedIndex, formatter)}
              accessibilityActions={STEP_ACTIONS}
              onAccessibilityAction={selectAdjacentDay}
              onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
              testID="chart.plot"
              style={{ height: plotHeight }}
            >
              <GridLines intervalCount={model.gridIntervalCount} />
              {plotWidth > 0 && (
                <>
                  <TrendLines model={model} width={plotWidth} height={plotHeight} />
                  <View
                    style={[styles.cursor, { left: cursorX, backgroundColor: colors.textMuted }]}
                  />
                  {series.map(({ metric, dayHeights }) => {
                    const dayHeight = dayHeights[selectedIndex] ?? null;
                    if (dayHeight === null) return null;
                    const markerStyle = {
                      left: cursorX,
                      top: (1 - dayHeight) * plotHeight,
                      backgroundColor: colors[getSeriesColor(metric, first.metric)],
                      borderColor: colors.surface,
                    };
                    return <View key={metric.id} style={[styles.marker, markerStyle]} />;
                  })}
                </>
              )}
            </View>
          </GestureDetector>
          <DateLabels dates={dates} plotWidth={plotWidth} />
        </View>
        {second && (
          <ValueLabels
            labels={second.axis.labels}
            color={getSeriesColor(second.metric, first.metric)}
            plotHeight={plotHeight}
          />
        )}
      </View>
      {model.isSmoothed && (
        <AppText variant="caption" color="textMuted" isCentered>
          Dots are days, lines are moving averages.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md },
  body: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.lg },
  // Leaves room for the half of the last date label that lies past the plot.
  bodyWithOneAxis: { marginRight: SPACING.md },
  plotColumn: { flex: 1 },
  cursor: { position: 'absolute', top: -6, bottom: 0, width: 1, marginLeft: -0.5, opacity: 0.7 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
});
