import type { ReactNode } from 'react';
import { getMetric, isMetricId } from '../../domain/metrics/metric';
import { useInsightCards } from '../../hooks/ai/useInsightCards';
import { useSetting } from '../../hooks/useSettings';
import { Button, ListGroup, ListRow, Section } from '../ui';

/** Lists the topics rated down, so that one can be allowed again after its card is deleted. */
export function MutedTopicsSection(): ReactNode {
  const { query, unmuteTopic } = useInsightCards();
  const cycleEnabled = useSetting('cycleEnabled');
  const topics = (query.data?.mutedTopics ?? [])
    .map(({ id, metrics }) => ({ id, metrics: metrics.filter(isMetricId).map(getMetric) }))
    .filter(
      ({ metrics }) => cycleEnabled || metrics.every(({ dimension }) => dimension !== 'cycle'),
    );
  if (topics.length === 0) return null;
  return (
    <Section title="Topics you rated down">
      <ListGroup>
        {topics.map(({ id, metrics }) => (
          <ListRow
            key={id}
            icon="thumbs-down-outline"
            title={metrics.map((metric) => metric.label).join(' and ')}
            action={
              <Button
                variant="text"
                label="Allow"
                onPress={() => unmuteTopic(id)}
                testID="aiSettings.unmute"
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
