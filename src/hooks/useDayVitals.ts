import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { listVitalSamples } from '../db/queries/vitalSamples';
import type { LocalDate } from '../domain/dates/localDate';
import { DAY_VITAL_METRICS } from '../domain/vitals/dayVitals';
import type { VitalSample } from '../domain/vitals/vitalSample';
import { useLogQuery } from './useLogQuery';

export function useDayVitals(date: LocalDate): UseQueryResult<VitalSample[]> {
  return useLogQuery(
    ['dayVitals', date],
    ({ database }) =>
      database.runTransaction((transaction) =>
        listVitalSamples(transaction, { startDate: date, endDate: date }, DAY_VITAL_METRICS),
      ),
    { placeholderData: keepPreviousData },
  );
}
