import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIMENSION_LABELS, DIMENSIONS, type Dimension } from '../../domain/dimensions';
import { getMetric, type MetricId } from '../../domain/metrics/metric';
import { describeShortfall, getProgress } from '../../domain/patterns/coverage';
import { getInlineLabel, joinInlineLabels } from '../../domain/patterns/metricPhrases';
import type { PendingGroup } from '../../domain/patterns/reviewLinks';
import { capitalizeLabel } from '../../domain/text/labels';
import { RADIUS, SPACING, useColors } from '../../theme';
import { AppText, Banner, DimensionIcon, ListGroup, ListRow, ProgressBar, Section } from '../ui';
import { ExpandableList } from './ExpandableList';

const INITIAL_PENDING_COUNT = 8;
const MAX_NAME_COUNT = 3;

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

export function PendingSection({ groups }: { groups: readonly PendingGroup[] }): ReactNode {
  if (groups.length === 0) return null;
  return (
    <Section title="Needs more days">
      <ExpandableList
        items={groups}
        initialCount={INITIAL_PENDING_COUNT}
        testID="affects.morePending"
      >
        {(visibleItems) => (
          <ListGroup>
            {visibleItems.map(({ dimension, predictors, shortfall }) => {
              const label = capitalizeLabel(joinInlineLabels(predictors, MAX_NAME_COUNT));
              return (
                <ListRow
                  key={predictors[0]}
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
                  testID={`affects.pending.${predictors[0]}`}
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
