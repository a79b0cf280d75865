import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIMENSION_LABELS, DIMENSIONS } from '../../domain/dimensions';
import { getMetric, type MetricId } from '../../domain/metrics/metric';
import { describeShortfall, getProgress } from '../../domain/patterns/coverage';
import { joinInlineLabels } from '../../domain/patterns/metricPhrases';
import type { TopicReview } from '../../domain/patterns/reviewLinks';
import { capitalizeLabel } from '../../domain/text/labels';
import { Banner, DimensionIcon, ListGroup, ListRow, ProgressBar, Section } from '../ui';
import { ExpandableList } from './ExpandableList';

const INITIAL_PENDING_COUNT = 6;

export function UnlinkedSection({ ids }: { ids: readonly MetricId[] }): ReactNode {
  if (ids.length === 0) return null;
  return (
    <Section title="Checked, no link found">
      <Banner
        icon="information-circle"
        message="This does not mean safe. A small, rare or delayed effect can be missed, and a log cannot rule out an allergy or intolerance."
      />
      <ListGroup>
        {DIMENSIONS.map((dimension) => {
          const dimensionIds = ids.filter((id) => getMetric(id).dimension === dimension);
          if (dimensionIds.length === 0) return null;
          const factorNote = dimension === 'mood' ? ' and its factors' : '';
          return (
            <ListRow
              key={dimension}
              title={DIMENSION_LABELS[dimension].plural + factorNote}
              subtitle={capitalizeLabel(joinInlineLabels(dimensionIds))}
              leading={
                <View style={styles.topAligned}>
                  <DimensionIcon dimension={dimension} />
                </View>
              }
              testID={`affects.unlinked.${dimension}`}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

export function PendingSection({ pending }: Pick<TopicReview, 'pending'>): ReactNode {
  if (pending.length === 0) return null;
  return (
    <Section title="Needs more days">
      <ExpandableList
        items={pending}
        initialCount={INITIAL_PENDING_COUNT}
        testID="affects.morePending"
      >
        {(visibleItems) => (
          <ListGroup>
            {visibleItems.map(({ predictor, shortfall }) => {
              const { label, dimension } = getMetric(predictor);
              return (
                <ListRow
                  key={predictor}
                  title={label}
                  subtitle={describeShortfall(shortfall)}
                  leading={<DimensionIcon dimension={dimension} />}
                  trailing={
                    <View style={styles.progress}>
                      <ProgressBar
                        fraction={getProgress(shortfall)}
                        label={`Days for ${label}`}
                        color={dimension}
                      />
                    </View>
                  }
                  testID={`affects.pending.${predictor}`}
                />
              );
            })}
          </ListGroup>
        )}
      </ExpandableList>
    </Section>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignSelf: 'flex-start' },
  progress: { width: 48 },
});
