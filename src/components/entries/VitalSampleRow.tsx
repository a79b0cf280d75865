import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { formatMetricValue } from '../../domain/metrics/formatMetric';
import { getMetric } from '../../domain/metrics/metric';
import { getSampleTime, type VitalSample } from '../../domain/vitals/vitalSample';
import { AppText, DimensionIcon, ListRow } from '../ui';

/** One typed water or temperature sample in a list. A press opens its form. */
export function VitalSampleRow({ sample }: { sample: VitalSample }): ReactNode {
  const router = useRouter();
  const formatter = useFormatter();
  const { label } = getMetric(sample.metric);
  const value = formatMetricValue(sample.metric, sample.value, formatter);
  const time = formatter.formatTime(getSampleTime(sample));
  return (
    <ListRow
      title={label}
      subtitle={value}
      spokenLabel={`${label}, ${value}, ${time}`}
      leading={<DimensionIcon dimension="vitals" />}
      trailing={
        <AppText variant="caption" color="textMuted">
          {time}
        </AppText>
      }
      onPress={() => router.navigate({ pathname: '/entry/vital', params: { id: sample.id } })}
      testID="entry.row.vitals"
    />
  );
}
