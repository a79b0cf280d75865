import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import {
  describeWeeklyChange,
  summarizeWeek,
  type WeeklyMetric,
} from '../../domain/insights/weeklySummary';
import type { DailyValues } from '../../domain/metrics/dailyValues';
import { getMetric } from '../../domain/metrics/metric';
import { useSetting } from '../../hooks/useSettings';
import { RADIUS, SPACING, useColors } from '../../theme';
import { Sparkline } from '../charts/Sparkline';
import { AppText, Icon, Row, Section, Touchable } from '../ui';
import { ExpandableList } from './ExpandableList';
import { TwoColumnGrid } from './TwoColumnGrid';

const INITIAL_TILE_COUNT = 6;

function WeeklyTile({ weeklyMetric }: { weeklyMetric: WeeklyMetric }): ReactNode {
  const router = useRouter();
  const { id, values, meanText, change } = weeklyMetric;
  const { label, dimension } = getMetric(id);
  const changeText = describeWeeklyChange(weeklyMetric);
  return (
    <Touchable
      label={`${label}, daily average ${meanText}. ${changeText}`}
      accessibilityHint="Opens Trends"
      onPress={() => router.navigate({ pathname: '/trends', params: { metric: id } })}
      testID={`insights.week.${id}`}
      style={[styles.tile, { backgroundColor: useColors().surface }]}
    >
      <AppText variant="captionStrong" color={dimension}>
        {label}
      </AppText>
      <AppText variant="heading">{meanText}</AppText>
      <Row isSpread isWrapping gap="xs" style={styles.footer}>
        <Row gap="xs" style={styles.change}>
          {change && change.sign !== 0 && (
            <Icon name={change.sign > 0 ? 'arrow-up' : 'arrow-down'} size={13} color="textMuted" />
          )}
          <AppText variant="caption" color="textMuted" style={styles.change}>
            {change?.sign ? change.sizeText : changeText}
          </AppText>
        </Row>
        <Sparkline values={values} color={dimension} />
      </Row>
    </Touchable>
  );
}

export function WeeklySummary({ dailyValues }: { dailyValues: DailyValues }): ReactNode {
  const hiddenTiles = useSetting('hiddenTiles');
  const weeklyMetrics = summarizeWeek(dailyValues, useFormatter()).filter(
    ({ id }) => !hiddenTiles.includes(getMetric(id).dimension),
  );
  if (weeklyMetrics.length === 0) return null;
  return (
    <Section title="Your last 7 days">
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        {weeklyMetrics.some(({ change }) => change)
          ? 'Daily averages, and the change from the week before.'
          : 'Daily averages. Changes show once two weeks are logged.'}
      </AppText>
      <ExpandableList
        items={weeklyMetrics}
        initialCount={INITIAL_TILE_COUNT}
        testID="insights.moreWeek"
      >
        {(visibleMetrics) => (
          <TwoColumnGrid>
            {visibleMetrics.map((weeklyMetric) => (
              <WeeklyTile key={weeklyMetric.id} weeklyMetric={weeklyMetric} />
            ))}
          </TwoColumnGrid>
        )}
      </ExpandableList>
    </Section>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -SPACING.sm },
  tile: { flexGrow: 1, gap: 2, padding: 14, borderRadius: RADIUS.card },
  footer: { alignItems: 'flex-end', marginTop: 'auto' },
  change: { flexShrink: 1 },
});
