import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { formatMetricValue } from '../../domain/metrics/formatMetric';
import { getMetric } from '../../domain/metrics/metric';
import { getSampleTime, type VitalSample } from '../../domain/vitals/vitalSample';
import { RecordRow } from './RecordRow';

/** One typed water or temperature sample in a list. A press opens its form. */
export function VitalSampleRow({ sample }: { sample: VitalSample }): ReactNode {
  const router = useRouter();
  const formatter = useFormatter();
  return (
    <RecordRow
      dimension="vitals"
      title={getMetric(sample.metric).label}
      detail={formatMetricValue(sample.metric, sample.value, formatter)}
      time={getSampleTime(sample)}
      source={sample.source}
      onPress={() => router.navigate({ pathname: '/entry/vital', params: { id: sample.id } })}
    />
  );
}
