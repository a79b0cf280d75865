import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type ForegroundColor } from '../../theme';

const MIN_BAR_HEIGHT = 7;
const MAX_BAR_HEIGHT = 24;
const MISSING_BAR_HEIGHT = 3;

interface SparklineProps {
  /** One value per day; null is a day without data. The last bar is highlighted. */
  values: readonly (number | null)[];
  color: ForegroundColor;
  /** The values of the shortest and the tallest possible bar; defaults to those of `values`. */
  extent?: { min: number; max: number };
}

/** Decorative bars beside a value, scaled from the lowest value to the highest. */
export function Sparkline({ values, color, extent }: SparklineProps): ReactNode {
  const colors = useColors();
  const knownValues = values.filter((value) => value !== null);
  const lowest = extent?.min ?? Math.min(...knownValues);
  const spread = (extent?.max ?? Math.max(...knownValues)) - lowest;

  const getBarHeight = (value: number | null): number => {
    if (value === null || value === 0) return MISSING_BAR_HEIGHT;
    const fraction = spread === 0 ? 0.5 : (value - lowest) / spread;
    return MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  };

  return (
    <View aria-hidden style={styles.row}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: getBarHeight(value),
              backgroundColor: value === null ? colors.textMuted : colors[color],
              opacity: value !== null && index === values.length - 1 ? 1 : 0.35,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: MAX_BAR_HEIGHT },
  bar: { width: 5, borderRadius: 2.5 },
});
