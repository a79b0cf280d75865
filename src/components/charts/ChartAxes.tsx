import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import type { LocalDate } from '../../domain/dates/localDate';
import { SPACING, useColors, type ForegroundColor } from '../../theme';
import { AppText } from '../ui';

/** Labels must stay beside their grid lines; the chart's header and summary scale fully. */
const MAX_FONT_SCALE = 1.3;
const LABEL_BOX = { width: 72, height: 24 };
const MIN_DATE_LABEL_SPACING = 64;
const MAX_DATE_LABEL_COUNT = 4;
/** Longer ranges are labeled with months. */
const MAX_DAY_LABELED_COUNT = 120;

export function AxisLabel({ text, color }: { text: string; color: ForegroundColor }): ReactNode {
  return (
    <AppText
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

interface ValueLabelsProps {
  /** From the bottom to the top. */
  labels: readonly string[];
  color: ForegroundColor;
  plotHeight: number;
}

export function ValueLabels({ labels, color, plotHeight }: ValueLabelsProps): ReactNode {
  return (
    <View aria-hidden style={[styles.valueLabels, { height: plotHeight + LABEL_BOX.height }]}>
      {labels.map((label, index) => (
        <View key={index} style={styles.valueLabel}>
          <AxisLabel text={label} color={color} />
        </View>
      ))}
    </View>
  );
}

export function GridLines({ intervalCount }: { intervalCount: number }): ReactNode {
  const backgroundColor = useColors().border;
  return (
    <View style={[StyleSheet.absoluteFill, styles.grid]}>
      {Array.from({ length: intervalCount + 1 }, (_, index) => (
        <View key={index} style={[styles.gridLine, { backgroundColor }]} />
      ))}
    </View>
  );
}

function listMonthStartIndexes(dates: readonly LocalDate[], maxCount: number): number[] {
  const indexes = dates.flatMap((date, index) => (date.endsWith('-01') ? index : []));
  const stride = Math.ceil(indexes.length / maxCount);
  return indexes.filter((_, position) => (indexes.length - 1 - position) % stride === 0);
}

function listEvenIndexes(dates: readonly LocalDate[], count: number): number[] {
  return Array.from({ length: count }, (_, position) =>
    Math.round((position * (dates.length - 1)) / (count - 1)),
  );
}

export function DateLabels(props: { dates: readonly LocalDate[]; plotWidth: number }): ReactNode {
  const { dates, plotWidth } = props;
  const { formatDate } = useFormatter();
  const fittingCount = Math.max(2, Math.floor(plotWidth / MIN_DATE_LABEL_SPACING) + 1);
  const isMonthly = dates.length > MAX_DAY_LABELED_COUNT;
  const indexes = isMonthly
    ? listMonthStartIndexes(dates, fittingCount + 1)
    : listEvenIndexes(dates, Math.min(fittingCount, MAX_DATE_LABEL_COUNT));
  return (
    <View aria-hidden style={styles.dateLabels}>
      {indexes.map((index) => (
        <View
          key={index}
          style={[styles.dateLabel, { left: (index / (dates.length - 1)) * plotWidth }]}
        >
          <AxisLabel
            text={formatDate(dates[index] ?? '', isMonthly ? 'month' : 'short')}
            color="textMuted"
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 16 },
  valueLabels: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    marginTop: -LABEL_BOX.height / 2,
  },
  valueLabel: { height: LABEL_BOX.height, justifyContent: 'center' },
  grid: { justifyContent: 'space-between' },
  gridLine: { height: 1 },
  dateLabels: { height: LABEL_BOX.height, marginTop: SPACING.xs },
  dateLabel: {
    ...LABEL_BOX,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: -LABEL_BOX.width / 2,
  },
});
