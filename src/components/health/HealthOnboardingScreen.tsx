import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useConnectForm } from '../../hooks/health/useConnectForm';
import { useHealthAccess } from '../../hooks/health/useHealthAccess';
import { useUpdateSettings } from '../../hooks/useSettings';
import { Button, ListGroup, Screen, StackHeader } from '../ui';
import { ConnectButton, ConnectTypes } from './ConnectTypes';
import { HubAccessContent } from './HubAccessContent';
import { PrivacyPolicyRow } from './PrivacyPolicyRow';

/** The last onboarding step. Once `onboarded` is set, the route guard opens Today. */
export function HealthOnboardingScreen(): ReactNode {
  const updateSettings = useUpdateSettings();
  const accessQuery = useHealthAccess();
  const scrollViewRef = useRef<ScrollView>(null);
  const finishOnboarding = (): void => void updateSettings({ onboarded: true });
  const form = useConnectForm((isConnected) =>
    isConnected ? finishOnboarding() : scrollViewRef.current?.scrollTo({ y: 0 }),
  );
  const canConnect = accessQuery.isSuccess && accessQuery.data.status === 'available';
  return (
    <Screen
      header={<StackHeader title="Health Connect" />}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {canConnect && <ConnectButton form={form} />}
          <Button variant="text" label="Not now" onPress={finishOnboarding} testID="health.skip" />
        </>
      }
      testID="onboarding.health"
    >
      <HubAccessContent query={accessQuery}>
        <ConnectTypes form={form} />
        <ListGroup>
          <PrivacyPolicyRow />
        </ListGroup>
      </HubAccessContent>
    </Screen>
  );
}
