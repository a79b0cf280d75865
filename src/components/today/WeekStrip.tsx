import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFormatter } from '../../context/FormatterContext';
import { addDays, listDates, type LocalDate } from '../../domain/dates/localDate';
import { DAYS_PER_WEEK, getDayOfMonth } from '../../domain/dates/months';
import { getStripWeek } from '../../domain/today/daySummary';
import { getTint, RADIUS, SPACING, useStyles, type Colors } from '../../theme';
import { AppText, Touchable } from '../ui';

const SWIPE_DISTANCE = 24;
/** Seven days must fit 320 dp. */
const MAX_FONT_SCALE = 1.4;

interface WeekStripProps {
  selectedDate: LocalDate;
  today: LocalDate;
  loggedDates: readonly LocalDate[];
  onSelect: (date: LocalDate) => void;
}

/** Seven days, with a dot under those that have data. A swipe moves by a week. */
export function WeekStrip(props: WeekStripProps): ReactNode {
  const { selectedDate, today, loggedDates, onSelect } = props;
  const styles = useStyles(createStyles);
  const { formatDate } = useFormatter();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .withTestId('today.weekSwipe')
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) onSelect(addDays(selectedDate, -Math.sign(translationX) * DAYS_PER_WEEK));
    });

  return (
    <GestureDetector gesture={swipe}>
      <View role="radiogroup" aria-label="Day" collapsable={false} style={styles.strip}>
        {listDates(getStripWeek(selectedDate, today)).map((date) => {
          const isSelected = date === selectedDate;
          const isLogged = loggedDates.includes(date);
          return (
            <Touchable
              key={date}
              role="radio"
              label={`${formatDate(date, 'full')}, ${isLogged ? 'has data' : 'nothing logged'}`}
              aria-checked={isSelected}
              onPress={() => onSelect(date)}
              testID={`today.day.${date}`}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <AppText
                variant="caption"
                color={isSelected ? 'accent' : 'textMuted'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatDate(date, 'weekdayInitial')}
              </AppText>
              <AppText
                variant="button"
                color={isSelected ? 'accent' : 'text'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {getDayOfMonth(date)}
              </AppText>
              <View collapsable={false} style={[styles.dot, isLogged && styles.filledDot]} />
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    strip: { flexDirection: 'row' },
    day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.button },
    selectedDay: { backgroundColor: getTint(colors, 'accent') },
    dot: { width: SPACING.xs, height: SPACING.xs, marginTop: 2, borderRadius: RADIUS.pill },
    filledDot: { backgroundColor: colors.accent },
  });
