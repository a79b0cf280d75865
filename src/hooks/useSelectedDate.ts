import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { LocalDate } from '../domain/dates/localDate';
import { useDateParam } from './useDateParam';
import { useToday } from './useToday';

interface DateNavigation {
  setParams: (params: { date: LocalDate | undefined }) => void;
}

/**
 * Returns the date in the route's `date` param and a function that changes it. The selection
 * returns to today when the day changes, so that new entries do not go to a forgotten past day.
 */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const navigation = useNavigation<DateNavigation>();
  const today = useToday();
  const previousTodayRef = useRef(today);
  useEffect(() => {
    if (previousTodayRef.current !== today) navigation.setParams({ date: undefined });
    previousTodayRef.current = today;
  }, [navigation, today]);

  const selectDate = (date: LocalDate): void =>
    navigation.setParams({ date: date < today ? date : undefined });
  return [useDateParam(), selectDate];
}
