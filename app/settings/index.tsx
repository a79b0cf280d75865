import type { ReactNode } from 'react';
import { AiRow } from '../../src/components/ai/AiRow';
import { DataRows } from '../../src/components/data/DataRows';
import { StorageCard } from '../../src/components/data/StorageCard';
import { AppLockRow } from '../../src/components/settings/AppLockRow';
import { AppSection } from '../../src/components/settings/AppSection';
import { Footnote } from '../../src/components/settings/Footnote';
import { LinkRow } from '../../src/components/settings/LinkRow';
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
      <Section title="Your data">
        <DataRows>
          <LinkRow
            screenName="report"
            icon="document-text-outline"
            title="Health report"
            subtitle="A PDF for a doctor or dietitian"
          />
        </DataRows>
      </Section>
      <AppSection />
      <Footnote>{NOT_MEDICAL_NOTICE}</Footnote>
    </Screen>
  );
}
