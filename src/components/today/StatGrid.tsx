import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stat } from '../../domain/today/dayDetail';
import { SPACING, useIsLargeText } from '../../theme';
import { MetricValueText } from '../charts/MetricValueText';
import { AppText } from '../ui';

/** Labeled values in three columns, or in one at a large font scale. */
export function StatGrid({ stats }: { stats: readonly Stat[] }): ReactNode {
  const width = useIsLargeText() ? '100%' : '33.3%';
  return (
    <View style={styles.grid}>
      {stats.map(({ label, text }) => (
        <View key={label} style={[styles.cell, { width }]}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <MetricValueText text={text} variant="button" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { paddingRight: SPACING.xs },
});
