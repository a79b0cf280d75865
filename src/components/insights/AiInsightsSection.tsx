import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_INSIGHT_DAY_COUNT } from '../../domain/ai/buildInsightsRequest';
import { useInsightCards } from '../../hooks/ai/useInsightCards';
import { useInsightGeneration } from '../../hooks/ai/useInsightGeneration';
import { SPACING } from '../../theme';
import { AiActionPanel } from '../ai/AiActionPanel';
import { Button, QueryContent } from '../ui';
import { InsightCard } from './InsightCard';
import { InsightsIntroCard } from './InsightsIntroCard';

/** More would push the patterns found on the phone off the screen. */
const COLLAPSED_CARD_COUNT = 1;

export function AiInsightsSection(): ReactNode {
  const cards = useInsightCards();
  const { action, request, recordedDayCount, generateCards } = useInsightGeneration(cards);
  const [isExpanded, setIsExpanded] = useState(false);
  const missingDayCount = MIN_INSIGHT_DAY_COUNT - (recordedDayCount ?? MIN_INSIGHT_DAY_COUNT);

  return (
    <View style={styles.section} testID="insights.ai">
      <QueryContent query={cards.query} skeletonHeights={[160]}>
        {({ insights }) => (
          <>
            {insights.length === 0 && <InsightsIntroCard recordedDayCount={recordedDayCount} />}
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
        disabledReason={
          missingDayCount > 0 ? `Log ${pluralize('more day', missingDayCount, true)} first.` : null
        }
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
