import type { ReactNode } from 'react';
import { ReminderSettings } from '../../src/components/settings/ReminderSettings';
import { Screen, StackHeader } from '../../src/components/ui';

export default function ReminderRoute(): ReactNode {
  return (
    <Screen testID="reminder" header={<StackHeader title="Daily reminder" />}>
      <ReminderSettings />
    </Screen>
  );
}
