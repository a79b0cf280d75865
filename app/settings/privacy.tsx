import type { ReactNode } from 'react';
import { PrivacyFacts } from '../../src/components/settings/PrivacyFacts';
import { Button, Screen, StackHeader } from '../../src/components/ui';
import { useServices } from '../../src/context/ServicesContext';

export default function PrivacyRoute(): ReactNode {
  const { externalApps } = useServices();
  return (
    <Screen testID="privacy" header={<StackHeader title="Your privacy" />}>
      <PrivacyFacts />
      <Button
        variant="secondary"
        label="Review permissions"
        icon="open-outline"
        onPress={() => void externalApps.openAppSettings()}
        testID="privacy.permissions"
      />
    </Screen>
  );
}
