import type { ReactNode } from 'react';
import { listLoggedIndexes } from '../../domain/insights/loggingProgress';
import type { PatternReport } from '../../usecases/loadPatterns';
import { Section } from '../ui';
import { ExpandableList } from './ExpandableList';
import { LoggingTips } from './LoggingTips';
import { PatternCard } from './PatternCard';
import { ProgressCard } from './ProgressCard';
import { TopicTiles } from './TopicTiles';
import { WeeklySummary } from './WeeklySummary';

const INITIAL_PATTERN_COUNT = 4;

/** Everything on the Insights tab that is computed on the phone, the most useful part first. */
export function LocalInsights({ report }: { report: PatternReport }): ReactNode {
  const { dailyValues, patterns } = report;
  if (patterns.length === 0) {
    return (
      <>
        <ProgressCard loggedDayCount={listLoggedIndexes(dailyValues).length} />
        <LoggingTips dailyValues={dailyValues} />
        <WeeklySummary dailyValues={dailyValues} />
        <TopicTiles patterns={patterns} />
      </>
    );
  }
  return (
    <>
      <Section title="Found on your phone">
        <ExpandableList
          items={patterns}
          initialCount={INITIAL_PATTERN_COUNT}
          testID="insights.morePatterns"
        >
          {(visiblePatterns) =>
            visiblePatterns.map((pattern) => (
              <PatternCard key={`${pattern.predictor} ${pattern.outcome}`} pattern={pattern} />
            ))
          }
        </ExpandableList>
      </Section>
      <TopicTiles patterns={patterns} />
      <WeeklySummary dailyValues={dailyValues} />
      <LoggingTips dailyValues={dailyValues} />
    </>
  );
}
