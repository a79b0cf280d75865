import type { ReactNode } from 'react';
import { MIN_INSIGHT_DAY_COUNT } from '../../domain/ai/buildInsightsRequest';
import { AppText, Card, Icon, ProgressBar, Row } from '../ui';

/** Stands in for the cards until there is one, with the progress toward the first generation. */
export function InsightsIntroCard({
  recordedDayCount,
}: {
  recordedDayCount: number | null;
}): ReactNode {
  const isCollecting = recordedDayCount !== null && recordedDayCount < MIN_INSIGHT_DAY_COUNT;
  const progressText = `${recordedDayCount} of ${MIN_INSIGHT_DAY_COUNT} days logged`;
  return (
    <Card isHero={recordedDayCount !== null && !isCollecting} testID="insights.aiIntro">
      <Row>
        <Icon name="sparkles" size={16} color="accent" />
        <AppText variant="sectionLabel" color="accent">
          AI insights
        </AppText>
      </Row>
      <AppText variant="heading" role="heading">
        {isCollecting
          ? 'A week of entries is enough to start'
          : 'Your patterns, with something to try'}
      </AppText>
      <AppText color="textMuted">
        AI reads your daily values from the last 90 days, never your notes, and suggests small
        things to try.
      </AppText>
      {isCollecting && (
        <>
          <ProgressBar fraction={recordedDayCount / MIN_INSIGHT_DAY_COUNT} label={progressText} />
          <AppText variant="captionStrong" aria-hidden>
            {progressText}
          </AppText>
        </>
      )}
    </Card>
  );
}
