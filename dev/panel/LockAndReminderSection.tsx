import type { ReactNode } from 'react';
import { AppText, ListGroup, Section } from '../../src/components/ui';
import { useStoreValue } from '../../src/hooks/useStoreValue';
import type { FakeDeviceLock } from '../fakes/FakeDeviceLock';
import type { FakePdfPrinter } from '../fakes/FakePdfPrinter';
import type { FakeReminderScheduler } from '../fakes/FakeReminderScheduler';
import { StoreChoice, StoreSwitch } from './controls';

const AUTHENTICATION_RESULTS = ['success', 'cancelled', 'failed', 'noScreenLock'] as const;

interface LockAndReminderSectionProps {
  services: {
    deviceLock: FakeDeviceLock;
    reminderScheduler: FakeReminderScheduler;
    pdfPrinter: FakePdfPrinter;
  };
}

export function LockAndReminderSection({ services }: LockAndReminderSectionProps): ReactNode {
  const { deviceLock, reminderScheduler, pdfPrinter } = services;
  const [nextInstant] = useStoreValue(reminderScheduler.scheduledInstants);
  return (
    <Section title="Lock, reminder and report">
      <StoreChoice
        label="Result of the unlock prompt"
        store={deviceLock.result}
        options={AUTHENTICATION_RESULTS}
        testID="dev.authentication"
      />
      <ListGroup>
        <StoreSwitch
          label="Notifications allowed"
          store={reminderScheduler.isPermitted}
          testID="dev.notifications"
        />
        <StoreSwitch label="PDF rendering fails" store={pdfPrinter.shouldFail} testID="dev.pdf" />
      </ListGroup>
      <AppText variant="caption">Next reminder: {nextInstant ?? 'none'}</AppText>
    </Section>
  );
}
