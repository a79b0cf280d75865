import { REMINDER_CONTENT } from '../domain/reminders/reminders';
import { createDeviceReminderScheduler } from './reminderScheduler';

const IMPORTANCE = { NONE: 2, DEFAULT: 5 };

const createAndroidState = () => ({
  status: 'undetermined',
  channel: null as { importance: number } | null,
  pendingRequests: [] as unknown[],
  shownCount: 1,
});
let mockAndroid = createAndroidState();

// The mock has no push function, so a call to one fails these tests.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ status: mockAndroid.status, granted: true }),
  // Android 13+ shows no prompt to an app without a channel.
  requestPermissionsAsync: async () => mockAndroid.channel && (mockAndroid.status = 'granted'),
  getNotificationChannelAsync: async () => mockAndroid.channel,
  setNotificationChannelAsync: async (_id: string, channel: { importance: number }) =>
    (mockAndroid.channel ??= channel),
  scheduleNotificationAsync: async (request: unknown) => mockAndroid.pendingRequests.push(request),
  cancelAllScheduledNotificationsAsync: async () => (mockAndroid.pendingRequests = []),
  dismissAllNotificationsAsync: async () => (mockAndroid.shownCount = 0),
}));

const INSTANT = '2026-04-08T18:00:00.000Z';
const scheduler = createDeviceReminderScheduler();

beforeEach(() => {
  mockAndroid = createAndroidState();
});

test('creates the channel before it asks for permission', async () => {
  expect(await scheduler.requestPermission()).toBe(true);
});

test.each([
  ['the app', 'denied', IMPORTANCE.DEFAULT],
  ['the channel', 'granted', IMPORTANCE.NONE],
])('has no permission if %s is switched off', async (_target, status, importance) => {
  Object.assign(mockAndroid, { status, channel: { importance } });

  expect(await scheduler.hasPermission()).toBe(false);
});

test('schedules a dated notification with the fixed text and no data', async () => {
  await scheduler.replaceReminders([INSTANT]);

  expect(mockAndroid.pendingRequests).toEqual([
    {
      content: REMINDER_CONTENT,
      trigger: { type: 'date', date: Date.parse(INSTANT), channelId: 'dailyReminder' },
    },
  ]);
});

test('leaves nothing pending or shown if a cancellation overlaps an earlier call', async () => {
  await Promise.all([scheduler.replaceReminders([INSTANT]), scheduler.replaceReminders([])]);

  expect(mockAndroid).toMatchObject({ pendingRequests: [], shownCount: 0 });
});
