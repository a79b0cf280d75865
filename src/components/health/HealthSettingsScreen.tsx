import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useConnectForm } from '../../hooks/health/useConnectForm';
import { useHealthAccess, useHubLinks } from '../../hooks/health/useHealthAccess';
import { useEnabledTypes } from '../../hooks/health/useSyncStatus';
import { Footnote } from '../settings/Footnote';
import { LinkRow } from '../settings/LinkRow';
import { Icon, ListGroup, ListRow, Screen, Section, StackHeader } from '../ui';
import { ConnectedTypes } from './ConnectedTypes';
import { ConnectButton, ConnectTypes } from './ConnectTypes';
import { DisconnectRow } from './DisconnectRow';
import { HubAccessContent } from './HubAccessContent';
import { OlderHistoryRow } from './OlderHistoryRow';
import { PrivacyPolicyRow } from './PrivacyPolicyRow';
import { SyncStatusCard } from './SyncStatusCard';

export function HealthSettingsScreen(): ReactNode {
  const accessQuery = useHealthAccess();
  const { openHubSettings } = useHubLinks();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToTop = (): void => scrollViewRef.current?.scrollTo({ y: 0 });
  const form = useConnectForm(scrollToTop);
  const enabledTypes = useEnabledTypes();
  const access = accessQuery.isSuccess ? accessQuery.data : null;
  const isAvailable = access?.status === 'available';
  const activeTypes = enabledTypes.filter((type) => access?.allowedTypes.includes(type));
  const isConnected = activeTypes.length > 0;

  return (
    <Screen
      header={<StackHeader title="Health Connect" />}
      scrollViewRef={scrollViewRef}
      footer={isAvailable && !isConnected && <ConnectButton form={form} />}
      testID="health.screen"
    >
      <HubAccessContent query={accessQuery}>
        {isConnected ? (
          <>
            <SyncStatusCard />
            <ConnectedTypes activeTypes={activeTypes} />
            <Footnote>
              Missing something? Turn on sharing with Health Connect in your wearable&apos;s own
              app. Not every app shares every type.
            </Footnote>
          </>
        ) : (
          <ConnectTypes form={form} />
        )}
      </HubAccessContent>
      <Section title="Manage">
        <ListGroup>
          {isConnected && <OlderHistoryRow onStart={scrollToTop} />}
          <LinkRow
            screenName="hidden"
            icon="eye-off-outline"
            title="Hidden entries"
            subtitle="Imports that you left out"
          />
          {isAvailable && (
            <ListRow
              icon="settings-outline"
              title="Open Health Connect"
              subtitle="Permissions and source priority"
              trailing={<Icon name="open-outline" size={18} color="textMuted" />}
              onPress={openHubSettings}
              testID="health.openSettings"
            />
          )}
          <PrivacyPolicyRow />
          {enabledTypes.length > 0 && <DisconnectRow />}
        </ListGroup>
      </Section>
    </Screen>
  );
}
