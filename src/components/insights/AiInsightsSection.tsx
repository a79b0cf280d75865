import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInsightCards } from '../../hooks/ai/useInsightCards';
import { useInsightGeneration } from '../../hooks/ai/useInsightGeneration';
import { SPACING } from '../../theme';
import { AiActionPanel } from '../ai/AiActionPanel';
import { Button, QueryContent, Skeleton } from '../ui';
import { InsightCard } from './InsightCard';
import { InsightsIntroCard } from './InsightsIntroCard';

/** More would push the patterns found on the phone off the screen. */
const COLLAPSED_CARD_COUNT = 1;
const SKELETON_HEIGHTS = [140];

export function AiInsightsSection(): ReactNode {
  const cards = useInsightCards();
  const { action, request, recordedDayCount, disabledReason, isCountingDays, generateCards } =
    useInsightGeneration(cards);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.section} testID="insights.ai">
      <QueryContent query={cards.query} skeletonHeights={SKELETON_HEIGHTS}>
        {({ insights }) => (
          <>
            {insights.length === 0 &&
              (isCountingDays ? (
                <Skeleton heights={SKELETON_HEIGHTS} />
              ) : (
                <InsightsIntroCard recordedDayCount={recordedDayCount} />
              ))}
            {insights.slice(0, isExpanded ? undefined : COLLAPSED_CARD_COUNT).map((insight) => (
              <InsightCard
                key={insight.id}
                insight={insight}
                onRate={(rating) => cards.rateCard(insight, rating)}
                onDelete={() => cards.deleteCard(insight)}
              />
            ))}
            {insights.length > COLLAPSED_CARD_COUNT && (
              <Button
                variant="text"
                icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                label={
                  isExpanded
                    ? 'Show fewer'
                    : `Show ${pluralize('more insight', insights.length - COLLAPSED_CARD_COUNT, true)}`
                }
                onPress={() => setIsExpanded(!isExpanded)}
                style={styles.expandButton}
                testID="insights.expand"
              />
            )}
          </>
        )}
      </QueryContent>
      <AiActionPanel
        action={action}
        request={request}
        label="Generate insights"
        disabledReason={disabledReason}
        onSend={(sentRequest) => void generateCards(sentRequest)}
        testID="insights.generate"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The notice's touch target already leaves space below its text.
  section: { gap: SPACING.md, marginBottom: -SPACING.md },
  expandButton: { marginVertical: -SPACING.sm },
});
