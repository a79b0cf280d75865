import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { addDays, type LocalDate } from '../../domain/dates/localDate';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme';
import { AppText, IconButton, Row } from '../ui';

interface DayStepperProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function DayStepper({ date, onSelectDate }: DayStepperProps): ReactNode {
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  return (
    <Row style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        fill="none"
        onPress={() => onSelectDate(addDays(date, -1))}
        testID="dayDetail.previousDay"
      />
      <AppText variant="button" aria-live="polite" isCentered style={styles.label}>
        {formatRelativeDate(date, today)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        fill="none"
        isDisabled={date === today}
        onPress={() => onSelectDate(addDays(date, 1))}
        testID="dayDetail.nextDay"
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { margin: -SPACING.xs }, label: { flex: 1 } });
