import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { findCycle, predictNextPeriod, type CycleHistory } from '../../domain/cycle/cycleHistory';
import { getCycleStatus } from '../../domain/cycle/cycleStatus';
import { describeLateness, describePhase } from '../../domain/cycle/describeCycle';
import type { LocalDate } from '../../domain/dates/localDate';
import { SPACING, useIsLargeText } from '../../theme';
import { AppText, Card, EmptyState } from '../ui';
import { CycleRing } from './CycleRing';

/** Today's cycle day and phase, and the next period or how late it is. */
export function CycleHero(props: { history: CycleHistory; today: LocalDate }): ReactNode {
  const { history, today } = props;
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const cycle = findCycle(history, today);
  const status = getCycleStatus(history, today);
  if (!cycle || !status) {
    return (
      <Card isHero>
        <EmptyState
          icon="flower"
          color="cycle"
          title="Log your last period"
          message="Pick its first day in the calendar to see your cycle day, phase and next period."
          testID="cycle.empty"
        />
      </Card>
    );
  }

  const lateness = describeLateness(status);
  const nextPeriod = predictNextPeriod(cycle);
  const { usualLengthDays, averagedCycleCount } = cycle;
  return (
    <Card isHero testID="cycle.hero">
      <View style={[styles.layout, !isLargeText && styles.row]}>
        <CycleRing cycle={cycle} cycleDay={status.cycleDay} />
        <View style={styles.summary}>
          <AppText variant="heading" role="heading">
            {describePhase(status)}
          </AppText>
          {lateness && (
            <AppText variant="bodyStrong" color="cycle">
              {lateness}
            </AppText>
          )}
          <View>
            <AppText variant="caption" color="textMuted">
              {nextPeriod.endDate < today ? 'Period was expected' : 'Next period likely'}
            </AppText>
            <AppText variant="bodyStrong">{formatter.formatDateRange(nextPeriod)}</AppText>
          </View>
        </View>
      </View>
      <AppText variant="caption" color="textMuted">
        {averagedCycleCount === 0
          ? `Assumes ${usualLengthDays} days until you have logged a full cycle.`
          : `Usually ${usualLengthDays} days, from your last ${pluralize('cycle', averagedCycleCount, averagedCycleCount > 1)}.`}
        {lateness && ' Cycles vary. If your period has started, log it below.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  layout: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexShrink: 1, gap: SPACING.sm },
});
