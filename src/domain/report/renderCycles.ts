import pluralize from 'pluralize';
import { getActualLength, type Cycle, type CycleHistory } from '../cycle/cycleHistory';
import { countDaysBetween } from '../dates/localDate';
import type { Formatter } from '../format/formatter';
import type { Html } from './html';
import { renderTable } from './renderTables';

function describeCycleLength(cycle: Cycle): string {
  if (cycle.lengthDays === null) return 'No next period logged';
  const lengthText = pluralize('day', cycle.lengthDays, true);
  return getActualLength(cycle) === null ? `${lengthText} to the next logged period` : lengthText;
}

/** Shows logged dates only: an estimated end would read as a fact on paper. */
export function renderCycles(history: CycleHistory, { formatDate }: Formatter): Html | null {
  const rows = history.map((cycle) => {
    const { startDate, endDate, isEndLogged } = cycle.period;
    const periodDayCount = countDaysBetween(startDate, endDate) + 1;
    return [
      formatDate(startDate, 'shortWithYear'),
      isEndLogged ? pluralize('day', periodDayCount, true) : 'End not logged',
      describeCycleLength(cycle),
    ];
  });
  return renderTable(['Period started', 'Period length', 'Cycle length'], rows);
}
