import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { getCycleStatus } from '../../domain/cycle/cycleStatus';
import { describePhase } from '../../domain/cycle/describeCycle';
import type { LocalDate } from '../../domain/dates/localDate';
import type { CycleOverview } from '../../hooks/useCycle';
import { EntryRow } from '../entries/EntryRow';
import { ListGroup, ListRow, Section } from '../ui';

interface SelectedCycleDayProps extends CycleOverview {
  date: LocalDate;
  today: LocalDate;
}

export function SelectedCycleDay(props: SelectedCycleDayProps): ReactNode {
  const { history, monthEntries, date, today } = props;
  const { formatRelativeDate } = useFormatter();
  // Today's status is in the card above.
  const status = date === today ? null : getCycleStatus(history, date);
  const entries = monthEntries.filter(({ localDate }) => localDate === date);
  if (!status && entries.length === 0) return null;
  return (
    <Section title={formatRelativeDate(date, today)}>
      <ListGroup>
        {status && (
          <ListRow
            title={`Day ${status.cycleDay}`}
            subtitle={describePhase(status)}
            testID="cycle.selectedDay"
          />
        )}
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </Section>
  );
}
