import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { createSerialQueue } from '../domain/createSerialQueue';
import type { Instant } from '../domain/dates/zonedTime';
import { REMINDER_CONTENT } from '../domain/reminders/reminders';

/** Local notifications only. Their text is fixed, so a caller cannot put health data in one. */
export interface ReminderScheduler {
  /** False if the user turned off Tessera's notifications or the reminder's channel. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Removes every pending and shown reminder, then schedules one for each instant. */
  replaceReminders: (instants: readonly Instant[]) => Promise<void>;
}

const CHANNEL_ID = 'dailyReminder';

/** Android keeps the user's own choices for a channel that already exists. */
async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
  });
}

async function hasPermission(): Promise<boolean> {
  // `granted` ignores the app-wide notification switch on Android 13+; `status` does not.
  const { status } = await getPermissionsAsync();
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return status === PermissionStatus.GRANTED && channel?.importance !== AndroidImportance.NONE;
}

function scheduleReminder(instant: Instant): Promise<string> {
  return scheduleNotificationAsync({
    content: REMINDER_CONTENT,
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: Date.parse(instant),
      channelId: CHANNEL_ID,
    },
  });
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  const enqueueTask = createSerialQueue();
  return {
    hasPermission,
    requestPermission: async () => {
      await createChannel();
      await requestPermissionsAsync();
      return hasPermission();
    },
    replaceReminders: (instants) =>
      enqueueTask(async () => {
        await cancelAllScheduledNotificationsAsync();
        await dismissAllNotificationsAsync();
        if (instants.length === 0) return;
        await createChannel();
        await Promise.all(instants.map(scheduleReminder));
      }),
  };
}
