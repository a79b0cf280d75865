import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { Instant } from '../domain/dates/zonedTime';
import { loadReminderInstants } from '../usecases/loadReminderInstants';
import { useAppStateListener } from './useAppStateListener';
import { useLogQuery } from './useLogQuery';
import { useSetting } from './useSettings';
import { useToday } from './useToday';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

/** Returns the due times. They follow writes, the date and, on resume, the time zone. */
function useReminderInstants(): Instant[] | undefined {
  const minuteOfDay = useSetting('reminderMinuteOfDay');
  const { data, refetch } = useLogQuery(
    ['reminderInstants', useToday(), minuteOfDay],
    (services) => loadReminderInstants(services, minuteOfDay),
    { gcTime: 0 },
  );
  useAppStateListener((isForeground) => isForeground && void refetch());
  return data;
}

/** Keeps Android's pending reminders equal to the due times. Call it once, at the root. */
export function useReminderScheduling(): void {
  const { reminderScheduler } = useServices();
  const showToast = useShowToast();
  // The query keeps the identity of an equal result, so most writes schedule nothing.
  const instants = useReminderInstants();
  useEffect(() => {
    if (!instants) return;
    reminderScheduler.replaceReminders(instants).catch(() => {
      showToast({
        tone: 'error',
        message: "Couldn't update your reminder. Tessera will try again when you next open it.",
      });
    });
  }, [instants, reminderScheduler, showToast]);
}

interface ReminderPermission {
  isDenied: boolean;
  requestPermission: () => Promise<void>;
}

/** Reads the notification permission again on resume, since Android's settings can change it. */
export function useReminderPermission(): ReminderPermission {
  const { reminderScheduler } = useServices();
  const queryClient = useQueryClient();
  const { data: isGranted, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: reminderScheduler.hasPermission,
    staleTime: 0,
  });
  useAppStateListener((isForeground) => isForeground && void refetch());
  return {
    isDenied: isGranted === false,
    requestPermission: async () => {
      const isNowGranted = await reminderScheduler.requestPermission().catch(() => false);
      queryClient.setQueryData(PERMISSION_QUERY_KEY, isNowGranted);
    },
  };
}
