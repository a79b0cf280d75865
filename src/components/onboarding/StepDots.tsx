import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useStyles, type Colors } from '../../theme';

/** Decorative: the header states the step in words. */
export function StepDots(props: { stepIndex: number; stepCount: number }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: props.stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === props.stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: SPACING.sm },
    dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    currentDot: { width: 24, backgroundColor: colors.accent },
  });
