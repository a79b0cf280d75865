import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import type { EntryType } from '../../domain/dimensions';
import { getSeries, type DailySeries } from '../../domain/metrics/dailyValues';
import { joinMetricText } from '../../domain/metrics/formatMetric';
import type { DaySummary } from '../../domain/today/daySummary';
import { describeTile } from '../../domain/today/describeTile';
import { MetricValueText } from '../charts/MetricValueText';
import { Sparkline } from '../charts/Sparkline';
import { Row } from '../ui';
import { TileCaption } from './TileCaption';
import { TileFrame } from './TileFrame';

const EMPTY_PROMPTS: Record<EntryType, string> = {
  sleep: 'Add last night',
  mood: 'Check in',
  meal: 'Say it or snap it',
  activity: 'Add a workout',
  gut: 'How is your gut?',
  substance: 'Coffee, alcohol and more',
  cycle: 'Log your last period',
  weight: 'Add a weigh-in',
};

/** The width of one sparkline bar with its gap. */
const BAR_PITCH = 8;
const MIN_BAR_COUNT = 3;

interface EntryTileProps {
  type: EntryType;
  day: DaySummary;
  isCompact: boolean;
}

/** An empty tile opens its form, and a filled one its detail. */
export function EntryTile({ type, day, isCompact }: EntryTileProps): ReactNode {
  const router = useRouter();
  const text = describeTile(type, day, useFormatter());
  const { date } = day;
  const isFirstPeriod = type === 'cycle' && !text;
  const formParams = { type, date, ...(isFirstPeriod && { kind: 'periodStart' }) };
  const openForm = (): void => router.navigate({ pathname: '/entry/new', params: formParams });
  const openDetail = (): void =>
    router.navigate(
      type === 'cycle'
        ? { pathname: '/cycle', params: { date } }
        : { pathname: '/metric/[dimension]', params: { dimension: type, date } },
    );
  const detail = text?.detail ?? EMPTY_PROMPTS[type];
  const details = text?.extraDetail ? [detail, text.extraDetail] : [detail];

  return (
    <TileFrame
      dimension={type}
      spokenContent={[text ? joinMetricText(text) : 'nothing logged', ...details].join(', ')}
      isCompact={isCompact}
      onOpen={text ? openDetail : openForm}
      onAdd={openForm}
    >
      <Row gap="xs" style={styles.valueRow}>
        <View style={styles.value}>
          <MetricValueText text={text} variant="value" />
        </View>
        {text?.metricId && (
          <FittedSparkline values={getSeries(day.recentValues, text.metricId)} type={type} />
        )}
      </Row>
      {details.map((line, index) => (
        <TileCaption key={index} text={line} />
      ))}
    </TileFrame>
  );
}

/** Shows as many of the latest days as fit beside the value, if an earlier day has data. */
function FittedSparkline({ values, type }: { values: DailySeries; type: EntryType }): ReactNode {
  const [barCount, setBarCount] = useState(0);
  const hasHistory = values.slice(0, -1).some((value) => value !== null);
  return (
    <View
      onLayout={({ nativeEvent }) => setBarCount(Math.floor(nativeEvent.layout.width / BAR_PITCH))}
      style={styles.sparkline}
    >
      {hasHistory && barCount >= MIN_BAR_COUNT && (
        <Sparkline values={values.slice(-barCount)} color={type} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { alignItems: 'flex-start', minHeight: 36 },
  value: { flexShrink: 1 },
  sparkline: { flex: 1, alignItems: 'flex-end', paddingTop: 2 },
});
