import type { ReactNode } from 'react';
import type { SleepPeriod } from '../../domain/sleep/sleepPeriods';
import { EntrySection } from './EntrySection';
import { SleepStagesCard } from './SleepStagesCard';

/** Each night with its stages, then the naps. */
export function SleepSections({ periods }: { periods: readonly SleepPeriod[] }): ReactNode {
  const nights = periods.filter(({ isNap }) => !isNap);
  const napSessions = periods.filter(({ isNap }) => isNap).flatMap(({ sessions }) => sessions);
  return (
    <>
      {nights.map((night) => (
        <EntrySection key={night.start.instant} title="Night" entries={night.sessions}>
          {night.stages.length > 0 && <SleepStagesCard night={night} />}
        </EntrySection>
      ))}
      <EntrySection title="Naps" entries={napSessions} />
    </>
  );
}
