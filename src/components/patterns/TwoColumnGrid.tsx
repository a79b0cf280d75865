import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useIsLargeText } from '../../theme';

const GAP = SPACING.sm;

/** Two equal columns, or one with large text. An odd last child takes a whole row. */
export function TwoColumnGrid({ children }: PropsWithChildren): ReactNode {
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { flexGrow: 1, padding: GAP / 2 },
});
