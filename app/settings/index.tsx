import type { ReactNode } from 'react';
import { AiRow } from '../../src/components/ai/AiRow';
import { StorageCard } from '../../src/components/data/StorageCard';
import { AppLockRow } from '../../src/components/settings/AppLockRow';
import { AppSection } from '../../src/components/settings/AppSection';
import { DataSection } from '../../src/components/settings/DataSection';
import { Footnote } from '../../src/components/settings/Footnote';
import { PrivacyRow } from '../../src/components/settings/PrivacyRow';
import { TrackingSection } from '../../src/components/settings/TrackingSection';
import { ListGroup, Screen, Section, StackHeader } from '../../src/components/ui';
import { NOT_MEDICAL_NOTICE } from '../../src/domain/notices';

export default function SettingsRoute(): ReactNode {
  return (
    <Screen testID="settings" header={<StackHeader title="Settings" />}>
      <StorageCard />
      <TrackingSection />
      <Section title="Privacy">
        <ListGroup>
          <AiRow />
          <AppLockRow />
          <PrivacyRow />
        </ListGroup>
      </Section>
      <DataSection />
      <AppSection />
      <Footnote>{NOT_MEDICAL_NOTICE}</Footnote>
    </Screen>
  );
}
