import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import type { CalendarMark } from '../../domain/cycle/calendarMarks';
import type { LocalDate } from '../../domain/dates/localDate';
import { getDayOfMonth } from '../../domain/dates/months';
import { getTint, MIN_TOUCH_TARGET, RADIUS, useStyles, type Colors } from '../../theme';
import { AppText, Row, Touchable } from '../ui';

/** Seven days must fit 320 dp. */
export const CALENDAR_MAX_FONT_SCALE = 1.3;

const MARK_LABELS: Record<CalendarMark, string> = {
  period: 'Period',
  predictedPeriod: 'Likely period',
  ovulatory: 'Ovulatory (estimated)',
};

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  mark: CalendarMark | null;
  hasEntry: boolean;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

export function CalendarDay(props: CalendarDayProps): ReactNode {
  const { date, today, mark, hasEntry, isSelected, onSelect } = props;
  const styles = useStyles(createStyles);
  const { formatDate } = useFormatter();
  const labelParts = [
    date === today && 'Today',
    formatDate(date, 'full'),
    mark && MARK_LABELS[mark],
    hasEntry && 'has entries',
  ];
  return (
    <Touchable
      role="radio"
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={date > today}
      onPress={() => onSelect(date)}
      testID={`cycle.day.${date}`}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <View collapsable={false} style={[styles.circle, mark && styles[mark]]}>
        <AppText
          variant={date === today ? 'button' : 'body'}
          color={date > today ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
          style={mark === 'period' && styles.periodText}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View collapsable={false} style={[styles.dot, hasEntry && styles.period]} />
    </Touchable>
  );
}

export function CalendarLegend(): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.legend} aria-hidden>
      {(['period', 'predictedPeriod', 'ovulatory'] as const).map((mark) => (
        <Row key={mark} gap="xs">
          <View style={[styles.swatch, styles[mark]]} />
          <AppText variant="caption" color="textMuted">
            {MARK_LABELS[mark]}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    cell: {
      minHeight: MIN_TOUCH_TARGET,
      alignItems: 'center',
      gap: 2,
      paddingTop: 5,
      paddingBottom: 1,
      borderWidth: 1.5,
      borderColor: 'transparent',
      borderRadius: RADIUS.input,
    },
    selectedCell: { borderColor: colors.text },
    circle: {
      width: 34,
      height: 34,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    period: { backgroundColor: colors.cycle },
    periodText: { color: colors.background },
    predictedPeriod: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.cycle },
    ovulatory: {
      borderWidth: 1,
      borderColor: colors.accent,
      backgroundColor: getTint(colors, 'accent'),
    },
    dot: { width: 4, height: 4, borderRadius: 2 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
    swatch: { width: 12, height: 12, borderRadius: RADIUS.pill },
  });
