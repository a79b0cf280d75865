import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import type { LocalDate } from '../domain/dates/localDate';
import { getLocalDate } from '../domain/dates/zonedTime';

/** Polling also notices a change of zone or clock, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 10_000;

function subscribeToDateChanges(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the current date in the device's zone. It rolls over at midnight and on resume. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToDateChanges, () => getLocalDate(clock.getNow()));
}
