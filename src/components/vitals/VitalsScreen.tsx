import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/localDate';
import { getMetric } from '../../domain/metrics/metric';
import { isUserEntered } from '../../domain/recordSource';
import {
  DAY_VITAL_METRICS,
  listGlucoseSegments,
  type DayVitalMetric,
} from '../../domain/vitals/dayVitals';
import type { VitalSample } from '../../domain/vitals/vitalSample';
import { useEnabledTypes } from '../../hooks/health/useSyncStatus';
import { useDayVitals } from '../../hooks/useDayVitals';
import { MetricTrendCard } from '../charts/MetricTrendCard';
import { DayStepper } from '../dayDetail/DayStepper';
import { VitalSampleRow } from '../entries/VitalSampleRow';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  EmptyState,
  ListGroup,
  QueryContent,
  Screen,
  Section,
  StackHeader,
} from '../ui';
import { GlucoseCard } from './GlucoseCard';
import { VitalReadings } from './VitalReadings';

function NoVitals(): ReactNode {
  const router = useRouter();
  const isConnected = useEnabledTypes().length > 0;
  return (
    <Card>
      <EmptyState
        icon="pulse"
        color="vitals"
        title="No vitals on this day"
        message="Heart, oxygen and glucose readings come from your wearable. You can add water and temperature yourself."
        action={{
          label: isConnected ? 'Check Health Connect' : 'Connect a wearable',
          onPress: () => router.navigate('/settings/health'),
        }}
        testID="vitals.empty"
      />
    </Card>
  );
}

function DayVitals({ samples }: { samples: VitalSample[] }): ReactNode {
  const glucoseSegments = useMemo(() => listGlucoseSegments(samples), [samples]);
  const typedSamples = samples.filter(isUserEntered);
  return (
    <>
      <VitalReadings samples={samples} />
      {glucoseSegments.length > 0 && (
        <Section title="Glucose through the day">
          <GlucoseCard segments={glucoseSegments} />
        </Section>
      )}
      {typedSamples.length > 0 && (
        <Section title="Added by you">
          <ListGroup>
            {typedSamples.map((sample) => (
              <VitalSampleRow key={sample.id} sample={sample} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

/** Starts with the first vital that the day has. */
function VitalTrend({ samples, date }: { samples: VitalSample[]; date: LocalDate }): ReactNode {
  const [chosenMetric, setChosenMetric] = useState<DayVitalMetric>();
  const selectedMetric =
    chosenMetric ??
    DAY_VITAL_METRICS.find((metric) => samples.some((sample) => sample.metric === metric)) ??
    DAY_VITAL_METRICS[0];
  return (
    <Section title="Recent trend">
      <ChipRow isScrollable>
        {DAY_VITAL_METRICS.map((metric) => (
          <Chip
            key={metric}
            role="radio"
            label={getMetric(metric).label}
            color="vitals"
            isSelected={metric === selectedMetric}
            onPress={() => setChosenMetric(metric)}
            testID={`vitals.trend.${metric}`}
          />
        ))}
      </ChipRow>
      <MetricTrendCard metricId={selectedMetric} endDate={date} />
    </Section>
  );
}

interface VitalsScreenProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function VitalsScreen({ date, onSelectDate }: VitalsScreenProps): ReactNode {
  const router = useRouter();
  const addButton = (
    <Button
      icon="add"
      label="Water or temperature"
      onPress={() => router.push({ pathname: '/entry/vital', params: { date } })}
      testID="vitals.add"
    />
  );
  return (
    <Screen header={<StackHeader title="Vitals" />} footer={addButton} testID="vitals.screen">
      <DayStepper date={date} onSelectDate={onSelectDate} />
      <QueryContent query={useDayVitals(date)} skeletonHeights={[110, 110, 110, 260]}>
        {(samples) => (
          <>
            {samples.length > 0 ? <DayVitals samples={samples} /> : <NoVitals />}
            <VitalTrend samples={samples} date={date} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
