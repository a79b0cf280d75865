import { minutesInDay } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { max, mean, min } from 'simple-statistics';
import { useFormatter } from '../../context/FormatterContext';
import { buildValueAxis } from '../../domain/charts/valueAxis';
import { getValueText, joinMetricText } from '../../domain/metrics/formatMetric';
import { getMetric } from '../../domain/metrics/metric';
import type { CurvePoint } from '../../domain/vitals/dayVitals';
import { SPACING, useColors } from '../../theme';
import { GridLines, ValueLabels } from '../charts/ChartAxes';
import { MetricValueText } from '../charts/MetricValueText';
import { StatGrid } from '../today/StatGrid';
import { AppText, Card, Divider, Row } from '../ui';
import { getPointPosition, GlucoseCurve } from './GlucoseCurve';

const PLOT_HEIGHT = 140;
const GRID_INTERVAL_COUNT = 4;
const MARKER_SIZE = 14;
const SCRUB_THRESHOLD = 6;
/** The middles of the day's three thirds, so that evenly spaced labels sit at their times. */
const LABEL_MINUTES = [240, 720, 1200];

function findNearestPoint(points: CurvePoint[], minuteOfDay: number): CurvePoint {
  const getDistance = (point: CurvePoint): number => Math.abs(point.minuteOfDay - minuteOfDay);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}

/** A continuous glucose day. A tap or a drag selects a reading. segments must not be empty. */
export function GlucoseCard({ segments }: { segments: CurvePoint[][] }): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const [selectedMinute, setSelectedMinute] = useState(minutesInDay);
  const points = segments.flat();
  const values = points.map(({ value }) => value);
  const extent = { min: min(values), max: max(values) };
  const axis = buildValueAxis(getMetric('glucose'), extent, GRID_INTERVAL_COUNT, formatter);
  const frame = { width, height: PLOT_HEIGHT, minValue: axis.min, maxValue: axis.max };
  const selectedPoint = findNearestPoint(points, selectedMinute);
  const { x, y } = getPointPosition(selectedPoint, frame);
  const stats = [
    { label: 'Average', text: getValueText('glucose', mean(values), formatter) },
    { label: 'Lowest', text: getValueText('glucose', extent.min, formatter) },
    { label: 'Highest', text: getValueText('glucose', extent.max, formatter) },
  ];
  const summary = stats.map(({ label, text }) => `${label} ${joinMetricText(text)}`).join(', ');

  const selectTimeAt = (event: { x: number }): void =>
    setSelectedMinute((event.x / width) * minutesInDay);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
      .runOnJS(true)
      .onUpdate(selectTimeAt),
    Gesture.Tap().runOnJS(true).onStart(selectTimeAt),
  );
  const markerColors = { backgroundColor: colors.vitals, borderColor: colors.surface };

  return (
    <Card testID="vitals.glucose">
      <View accessible>
        <AppText variant="caption" color="textMuted">
          At {formatter.formatMinuteOfDay(selectedPoint.minuteOfDay)}
        </AppText>
        <MetricValueText
          text={getValueText('glucose', selectedPoint.value, formatter)}
          variant="value"
          color="vitals"
        />
      </View>
      <View style={styles.body}>
        <ValueLabels labels={axis.labels} color="textMuted" plotHeight={PLOT_HEIGHT} />
        <View style={styles.fill}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              accessible
              role="img"
              aria-label={`Glucose curve of ${points.length} readings. ${summary}.`}
              onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
              testID="vitals.glucose.plot"
              style={styles.plot}
            >
              <GridLines intervalCount={GRID_INTERVAL_COUNT} />
              <GlucoseCurve segments={segments} {...frame} />
              <View style={[styles.marker, markerColors, { left: x, top: y }]} />
            </View>
          </GestureDetector>
          <Row aria-hidden style={styles.timeLabels}>
            {LABEL_MINUTES.map((minuteOfDay) => (
              <AppText
                key={minuteOfDay}
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={1.2}
                isCentered
                style={styles.fill}
              >
                {formatter.formatMinuteOfDay(minuteOfDay)}
              </AppText>
            ))}
          </Row>
        </View>
      </View>
      <Divider />
      <StatGrid stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
  fill: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  timeLabels: { gap: 0, marginTop: SPACING.sm },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
});
