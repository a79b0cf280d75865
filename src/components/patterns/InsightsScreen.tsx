import type { ReactNode } from 'react';
import { listLoggedIndexes } from '../../domain/insights/loggingProgress';
import type { DailyValues } from '../../domain/metrics/dailyValues';
import { useAiAccess } from '../../hooks/ai/useAiAccess';
import { usePatterns } from '../../hooks/usePatterns';
import { AiInsightsSection } from '../insights/AiInsightsSection';
import { QueryContent, Screen, Section, TabHeader } from '../ui';
import { LocalInsights } from './LocalInsights';
import { MedicalFooter } from './MedicalFooter';

function describeAnalyzedDays(dailyValues: DailyValues | undefined): string {
  const firstIndex = dailyValues && listLoggedIndexes(dailyValues)[0];
  if (!dailyValues || firstIndex === undefined) return 'Your patterns';
  const dayCount = dailyValues.dates.length - firstIndex;
  return dayCount === 1 ? 'Since yesterday' : `Last ${dayCount} days`;
}

export function InsightsScreen(): ReactNode {
  const query = usePatterns();
  const isAiOn = useAiAccess().status === 'on';
  // It reads the same log, so it would only repeat the error.
  const aiSection = !query.isError && <AiInsightsSection />;
  const overline = describeAnalyzedDays(query.data?.dailyValues);
  return (
    <Screen
      isTab
      header={<TabHeader title="Insights" overline={overline} />}
      testID="insights.screen"
    >
      {isAiOn && aiSection}
      <QueryContent query={query} skeletonHeights={[220, 220, 130]}>
        {(report) => <LocalInsights report={report} />}
      </QueryContent>
      {!isAiOn && aiSection && <Section title="With AI">{aiSection}</Section>}
      <MedicalFooter />
    </Screen>
  );
}
