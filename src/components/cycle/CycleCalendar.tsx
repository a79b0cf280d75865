import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { getCalendarMark } from '../../domain/cycle/calendarMarks';
import type { DateRange, LocalDate } from '../../domain/dates/localDate';
import { getMonthRange, listMonthWeeks } from '../../domain/dates/months';
import type { CycleOverview } from '../../hooks/useCycle';
import { SPACING } from '../../theme';
import { AppText, Card, IconButton, Row } from '../ui';
import { CALENDAR_MAX_FONT_SCALE, CalendarDay, CalendarLegend } from './CalendarDay';

/** The next period's range always ends within this many months after the current one. */
const MAX_FUTURE_MONTH_COUNT = 2;

interface CycleCalendarProps extends CycleOverview {
  month: DateRange;
  today: LocalDate;
  selectedDate: LocalDate;
  onChangeMonth: (month: DateRange) => void;
  onSelectDate: (date: LocalDate) => void;
}

export function CycleCalendar(props: CycleCalendarProps): ReactNode {
  const { history, monthEntries, month, today, selectedDate, onChangeMonth, onSelectDate } = props;
  const { formatDate, locale } = useFormatter();
  const weeks = listMonthWeeks(month, locale.firstWeekdayIndex);
  const fullWeek = weeks[1] ?? [];
  return (
    <Card style={styles.card} testID="cycle.calendar">
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          fill="none"
          onPress={() => onChangeMonth(getMonthRange(month.startDate, -1))}
          testID="cycle.previousMonth"
        />
        <AppText variant="heading" role="heading" aria-live="polite" isCentered style={styles.fill}>
          {formatDate(month.startDate, 'monthWithYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          fill="none"
          isDisabled={month.startDate >= getMonthRange(today, MAX_FUTURE_MONTH_COUNT).startDate}
          onPress={() => onChangeMonth(getMonthRange(month.startDate, 1))}
          testID="cycle.nextMonth"
        />
      </Row>
      <View style={styles.week} aria-hidden>
        {fullWeek.map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
            style={styles.fill}
          >
            {date && formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) => (
              <View key={date ?? dayIndex} style={styles.fill}>
                {date && (
                  <CalendarDay
                    date={date}
                    today={today}
                    mark={getCalendarMark(history, date, today)}
                    hasEntry={monthEntries.some(({ localDate }) => localDate === date)}
                    isSelected={date === selectedDate}
                    onSelect={onSelectDate}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <CalendarLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  week: { flexDirection: 'row' },
  fill: { flex: 1 },
});
