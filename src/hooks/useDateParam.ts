import { useLocalSearchParams } from 'expo-router';
import { localDateSchema, type LocalDate } from '../domain/dates/localDate';
import { useToday } from './useToday';

/** Returns the route's `date` param, or today if it is missing, malformed or in the future. */
export function useDateParam(): LocalDate {
  const today = useToday();
  const { data: date } = localDateSchema.safeParse(useLocalSearchParams().date);
  return date && date < today ? date : today;
}
