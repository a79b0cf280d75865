import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import {
  getCountedLength,
  MAX_CYCLE_DAYS,
  type Cycle,
  type CycleHistory,
} from '../../domain/cycle/cycleHistory';
import { addDays, countDaysBetween } from '../../domain/dates/localDate';
import { joinSummaryParts } from '../../domain/text/labels';
import { useReviewCycle } from '../../hooks/useCycle';
import { AppText, ListGroup, ListRow, Section, ToggleRow } from '../ui';

/** The completed cycles, latest first, each with a switch that counts it in the usual length. */
export function PastCycles({ history }: { history: CycleHistory }): ReactNode {
  const rows = history
    .map(
      (cycle) =>
        cycle.lengthDays !== null && (
          <PastCycleRow key={cycle.period.startDate} cycle={cycle} lengthDays={cycle.lengthDays} />
        ),
    )
    .filter(Boolean)
    .reverse();
  if (rows.length === 0) return null;
  return (
    <Section title="Past cycles">
      <ListGroup>{rows}</ListGroup>
      <AppText variant="caption" color="textMuted">
        Switch off a cycle that was unusual for you to leave it out of your estimates.
      </AppText>
    </Section>
  );
}

function PastCycleRow({ cycle, lengthDays }: { cycle: Cycle; lengthDays: number }): ReactNode {
  const { formatDateRange } = useFormatter();
  const reviewCycle = useReviewCycle();
  const { startDate, endDate, isEndLogged } = cycle.period;
  const title = pluralize('day', lengthDays, true);
  const dates = formatDateRange({ startDate, endDate: addDays(startDate, lengthDays - 1) });
  if (lengthDays > MAX_CYCLE_DAYS) {
    return <ListRow title={title} subtitle={joinSummaryParts([dates, 'Too long to count'])} />;
  }

  const isCounted = getCountedLength(cycle) !== null;
  const periodLength = isEndLogged && `${countDaysBetween(startDate, endDate) + 1}-day period`;
  return (
    <ToggleRow
      title={title}
      subtitle={joinSummaryParts([dates, isCounted ? periodLength : 'Left out'])}
      isOn={isCounted}
      onChange={(isOn) => reviewCycle(cycle, isOn ? 'included' : 'excluded')}
      testID={`cycle.past.${startDate}`}
    />
  );
}
