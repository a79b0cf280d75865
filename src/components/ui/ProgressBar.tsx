import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors, type ForegroundColor } from '../../theme';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  label: string;
  color?: ForegroundColor;
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.pill } });
