import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIMENSION_LABELS, DIMENSIONS, type Dimension } from '../../domain/dimensions';
import { getMetric, type MetricId } from '../../domain/metrics/metric';
import { describeShortfall, getProgress } from '../../domain/patterns/coverage';
import { getInlineLabel } from '../../domain/patterns/metricPhrases';
import type { TopicReview } from '../../domain/patterns/reviewLinks';
import { capitalizeLabel } from '../../domain/text/labels';
import { RADIUS, SPACING, useColors } from '../../theme';
import { AppText, Banner, DimensionIcon, ListGroup, ListRow, ProgressBar, Section } from '../ui';
import { ExpandableList } from './ExpandableList';

const INITIAL_PENDING_COUNT = 6;

/** The names are neutral in color: a green one would read as an all-clear. */
function UnlinkedGroup({ dimension, ids }: { dimension: Dimension; ids: MetricId[] }): ReactNode {
  const backgroundColor = useColors().surfaceRaised;
  const names = [...new Set(ids.map((id) => capitalizeLabel(getInlineLabel(id))))];
  return (
    <View
      accessible
      role="group"
      aria-label={`${DIMENSION_LABELS[dimension].plural}, no link found: ${names.join(', ')}`}
      testID={`affects.unlinked.${dimension}`}
      style={styles.group}
    >
      <DimensionIcon dimension={dimension} size={28} />
      <View style={styles.names}>
        {names.map((name) => (
          <View key={name} style={[styles.name, { backgroundColor }]}>
            <AppText variant="caption">{name}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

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
          const groupIds = ids.filter((id) => getMetric(id).dimension === dimension);
          return (
            groupIds.length > 0 && (
              <UnlinkedGroup key={dimension} dimension={dimension} ids={groupIds} />
            )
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
  group: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  name: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.input },
  progress: { width: 48 },
});
