import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { formatMetricValue } from '../../domain/metrics/formatMetric';
import { getMetric } from '../../domain/metrics/metric';
import { describePattern } from '../../domain/patterns/describePattern';
import { describeLag } from '../../domain/patterns/metricPhrases';
import type { Pattern } from '../../domain/patterns/pattern';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme';
import { AppText, Icon, ListGroup, ListRow, Row, Section, SegmentedControl } from '../ui';
import { ExpandableList } from './ExpandableList';

const INITIAL_DAY_COUNT = 6;

/** Lists the days of either group, latest first. Each opens in Today. */
export function PatternDays({ pattern }: { pattern: Pattern }): ReactNode {
  const router = useRouter();
  const formatter = useFormatter();
  const today = useToday();
  const [group, setGroup] = useState<'high' | 'low'>('high');
  const { predictor, outcome, comparison } = pattern;
  const { high, low } = describePattern(pattern, formatter);
  const hasAmounts = getMetric(predictor).scale.kind !== 'presence';
  const outcomeTitle = `${getMetric(outcome).label} ${describeLag(pattern)}`;
  const days = pattern.days
    .filter((day) => day.predictorValue > comparison.threshold === (group === 'high'))
    .reverse();

  return (
    <Section title="The days behind it">
      <SegmentedControl
        label="Group of days"
        options={[
          { value: 'high', label: high.label },
          { value: 'low', label: low.label },
        ]}
        value={group}
        onChange={setGroup}
        testID="pattern.group"
      />
      <Row isSpread style={styles.columnTitles}>
        <AppText variant="caption" color="textMuted">
          Day
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.outcomeTitle}>
          {outcomeTitle}
        </AppText>
      </Row>
      <ExpandableList
        key={group}
        items={days}
        initialCount={INITIAL_DAY_COUNT}
        testID="pattern.moreDays"
      >
        {(visibleDays) => (
          <ListGroup>
            {visibleDays.map(({ date, predictorValue, outcomeValue }) => {
              const title = formatter.formatRelativeDate(date, today);
              const predictorText = `${getMetric(predictor).label}: ${formatMetricValue(predictor, predictorValue, formatter)}`;
              const outcomeText = formatMetricValue(outcome, outcomeValue, formatter);
              return (
                <ListRow
                  key={date}
                  title={title}
                  subtitle={hasAmounts ? predictorText : undefined}
                  spokenLabel={`${title}. ${predictorText}. ${outcomeTitle}: ${outcomeText}`}
                  trailing={
                    <Row>
                      <AppText variant="bodyStrong" color={getMetric(outcome).dimension}>
                        {outcomeText}
                      </AppText>
                      <Icon name="chevron-forward" size={18} color="textMuted" />
                    </Row>
                  }
                  onPress={() => router.dismissTo({ pathname: '/', params: { date } })}
                  testID={`pattern.day.${date}`}
                />
              );
            })}
          </ListGroup>
        )}
      </ExpandableList>
    </Section>
  );
}

const styles = StyleSheet.create({
  columnTitles: { marginBottom: -SPACING.xs, paddingHorizontal: SPACING.lg },
  outcomeTitle: { flexShrink: 1, textAlign: 'right' },
});
