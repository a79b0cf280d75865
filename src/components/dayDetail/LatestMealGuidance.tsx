import type { ReactNode } from 'react';
import { filterEntriesByType } from '../../domain/entries/entry';
import type { DaySummary } from '../../domain/today/daySummary';
import { GutGuidanceCard } from '../meal/GutGuidanceCard';
import { Section } from '../ui';

/** An earlier meal shows its guidance on its own screen. */
export function LatestMealGuidance({ day }: { day: DaySummary }): ReactNode {
  const meal = filterEntriesByType(day.entries, 'meal').at(-1);
  if (!meal) return null;
  return (
    <Section title="Your latest meal">
      <GutGuidanceCard key={meal.id} meal={meal} />
    </Section>
  );
}
