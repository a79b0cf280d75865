import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { DEFAULT_REMINDER_MINUTE_OF_DAY } from '../../domain/reminders/reminders';
import { useReminderPermission } from '../../hooks/useReminder';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { AppText, Banner, ListGroup, ListRow, ToggleRow } from '../ui';
import { Footnote } from './Footnote';
import { ReminderPreview } from './ReminderPreview';

export function ReminderSettings(): ReactNode {
  const { dateTimePicker, externalApps } = useServices();
  const updateSettings = useUpdateSettings();
  const { isDenied, requestPermission } = useReminderPermission();
  const storedMinuteOfDay = useSetting('reminderMinuteOfDay');
  const isOn = storedMinuteOfDay !== null;
  const minuteOfDay = storedMinuteOfDay ?? DEFAULT_REMINDER_MINUTE_OF_DAY;
  const timeText = useFormatter().formatMinuteOfDay(minuteOfDay);

  // The choice is stored even if the permission is denied, so a later grant needs no further step.
  const enableReminder = async (): Promise<void> => {
    await requestPermission();
    await updateSettings({ reminderMinuteOfDay: minuteOfDay });
  };

  const changeTime = async (): Promise<void> => {
    const reminderMinuteOfDay = await dateTimePicker.pickTime(minuteOfDay);
    if (reminderMinuteOfDay !== null) await updateSettings({ reminderMinuteOfDay });
  };

  return (
    <>
      <ReminderPreview timeText={timeText} />
      <ListGroup>
        <ToggleRow
          icon="notifications-outline"
          title="Remind me"
          subtitle="Only on days with nothing logged"
          isOn={isOn}
          onChange={() =>
            void (isOn ? updateSettings({ reminderMinuteOfDay: null }) : enableReminder())
          }
          testID="reminder.toggle"
        />
        {isOn && (
          <ListRow
            icon="time-outline"
            title="Time"
            spokenLabel={`Time, ${timeText}`}
            trailing={
              <AppText variant="heading" color="accent">
                {timeText}
              </AppText>
            }
            onPress={() => void changeTime()}
            testID="reminder.time"
          />
        )}
      </ListGroup>
      {isOn && isDenied && (
        <Banner
          icon="notifications-off"
          color="danger"
          title="Notifications are blocked"
          message="The reminder can't appear until you allow Tessera's notifications."
          actions={[
            {
              label: 'Open settings',
              onPress: () => void externalApps.openAppSettings(),
              testID: 'reminder.openSettings',
            },
          ]}
          testID="reminder.denied"
        />
      )}
      <Footnote>
        Data from Health Connect doesn&apos;t count as logged. Android may deliver the reminder a
        little late to save battery.
      </Footnote>
    </>
  );
}
