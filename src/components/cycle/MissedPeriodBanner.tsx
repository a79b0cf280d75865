import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { findCycleToReview, type CycleHistory } from '../../domain/cycle/cycleHistory';
import { useReviewCycle } from '../../hooks/useCycle';
import { Banner } from '../ui';

/** Asks about an unusually long cycle until the user answers. */
export function MissedPeriodBanner({ history }: { history: CycleHistory }): ReactNode {
  const { formatDate } = useFormatter();
  const reviewCycle = useReviewCycle();
  const cycle = findCycleToReview(history);
  if (!cycle) return null;
  return (
    <Banner
      icon="flower"
      color="cycle"
      title="Did you miss logging a period?"
      message={`The cycle from ${formatDate(cycle.period.startDate, 'long')} lasted ${cycle.lengthDays} days. If a period is missing, it won't count toward your estimates.`}
      actions={[
        {
          label: 'Yes, leave it out',
          onPress: () => reviewCycle(cycle, 'missedPeriod'),
          testID: 'cycle.missedPeriod.yes',
        },
        {
          label: "No, it's right",
          onPress: () => reviewCycle(cycle, 'included'),
          testID: 'cycle.missedPeriod.no',
        },
      ]}
      testID="cycle.missedPeriod"
    />
  );
}
