import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { getValueText, joinMetricText } from '../../domain/metrics/formatMetric';
import { getDayValue, type DaySummary } from '../../domain/today/daySummary';
import { MetricValueText } from '../charts/MetricValueText';
import { AppText } from '../ui';
import { StatGrid } from './StatGrid';
import { TileFrame } from './TileFrame';

const READINGS = [
  { id: 'hrv', label: 'HRV' },
  { id: 'rhr', label: 'Resting HR' },
  { id: 'spo2', label: 'SpO₂' },
  { id: 'glucose', label: 'Glucose' },
  { id: 'bodyTemp', label: 'Temperature' },
  { id: 'hydration', label: 'Water' },
] as const;

const EMPTY_PROMPT = 'Add water or temperature';

/** The latest reading of each vital, and the day's total of water. */
export function VitalsTile({ day, isCompact }: { day: DaySummary; isCompact: boolean }): ReactNode {
  const router = useRouter();
  const formatter = useFormatter();
  const stats = READINGS.map(({ id, label }) => {
    const value = id === 'hydration' ? getDayValue(day, id) : (day.latestVitals[id] ?? null);
    return { label, text: value === null ? null : getValueText(id, value, formatter) };
  });
  const spokenReadings = stats.flatMap(({ label, text }) =>
    text ? `${label} ${joinMetricText(text)}` : [],
  );
  const isEmpty = spokenReadings.length === 0;
  const params = { date: day.date };
  const openForm = (): void => router.navigate({ pathname: '/entry/vital', params });

  return (
    <TileFrame
      dimension="vitals"
      spokenContent={isEmpty ? `nothing logged, ${EMPTY_PROMPT}` : spokenReadings.join(', ')}
      onOpen={isEmpty ? openForm : () => router.navigate({ pathname: '/metric/vitals', params })}
      isCompact={isCompact}
      onAdd={openForm}
    >
      {isEmpty ? (
        <>
          <MetricValueText text={null} variant="value" />
          <AppText variant="caption" color="textMuted">
            {EMPTY_PROMPT}
          </AppText>
        </>
      ) : (
        <StatGrid stats={stats} />
      )}
    </TileFrame>
  );
}
