import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { getSourceAppName } from '../../domain/health/sourceApps';
import { getValueText } from '../../domain/metrics/formatMetric';
import { getMetric } from '../../domain/metrics/metric';
import { isUserEntered } from '../../domain/recordSource';
import {
  DAY_VITAL_METRICS,
  getVitalReading,
  type DayVitalMetric,
  type VitalReading,
} from '../../domain/vitals/dayVitals';
import { getSampleTime, type VitalSample } from '../../domain/vitals/vitalSample';
import { SPACING, useIsLargeText } from '../../theme';
import { MetricValueText } from '../charts/MetricValueText';
import { HealthTypeIcon } from '../health/HealthTypeIcon';
import { AppText, Card, Row } from '../ui';

function ReadingTile(props: { metric: DayVitalMetric; reading: VitalReading | null }): ReactNode {
  const { metric, reading } = props;
  const formatter = useFormatter();
  const describeSample = (sample: VitalSample): string => {
    const time = formatter.formatTime(getSampleTime(sample));
    if (metric === 'hydration') return `Total, last at ${time}`;
    return `${time} · ${isUserEntered(sample) ? 'Typed' : getSourceAppName(sample.dataOrigin)}`;
  };
  return (
    <Card
      accessible
      style={[styles.tile, useIsLargeText() && styles.fullWidth]}
      testID={`vitals.reading.${metric}`}
    >
      <Row style={styles.heading}>
        <HealthTypeIcon type={metric} size={26} />
        <AppText variant="captionStrong" style={styles.label}>
          {getMetric(metric).label}
        </AppText>
      </Row>
      <View>
        {reading ? (
          <MetricValueText text={getValueText(metric, reading.value, formatter)} variant="value" />
        ) : (
          <AppText variant="value" color="textMuted" aria-hidden>
            –
          </AppText>
        )}
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {reading ? describeSample(reading.latestSample) : 'No reading'}
        </AppText>
      </View>
    </Card>
  );
}

/** The latest value of each vital on one day, with its time and source. */
export function VitalReadings({ samples }: { samples: readonly VitalSample[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {DAY_VITAL_METRICS.map((metric) => (
        <ReadingTile key={metric} metric={metric} reading={getVitalReading(samples, metric)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm, padding: SPACING.md },
  fullWidth: { flexBasis: '100%' },
  heading: { flexGrow: 1 },
  label: { flex: 1 },
});
