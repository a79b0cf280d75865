import type { ReactNode } from 'react';
import type { ConnectForm } from '../../hooks/health/useConnectForm';
import { useHubLinks } from '../../hooks/health/useHealthAccess';
import { useSetting } from '../../hooks/useSettings';
import { AppText, Banner, Button, Card, Icon, IconTile, Row } from '../ui';
import { HealthTypeIcon } from './HealthTypeIcon';
import { HealthTypeToggles } from './HealthTypeToggles';

function ConnectHero(): ReactNode {
  return (
    <Card isHero>
      <Row aria-hidden>
        <IconTile icon="watch" color="accent" size={44} />
        <Icon name="arrow-forward" size={18} color="textMuted" />
        <HealthTypeIcon type="sleep" size={44} />
        <HealthTypeIcon type="steps" size={44} />
        <HealthTypeIcon type="rhr" size={44} />
      </Row>
      <AppText variant="heading">Let your wearable do the logging</AppText>
      <AppText color="textMuted">
        Any watch, ring or app that shares with Health Connect works. Tessera only reads, starting
        with your last 30 days.
      </AppText>
    </Card>
  );
}

function AccessDeniedBanner(): ReactNode {
  const { openHubSettings } = useHubLinks();
  return (
    <Banner
      icon="lock-closed"
      color="mood"
      title="Health Connect access is off"
      message="If Android no longer asks when you tap Connect, allow Tessera in Health Connect, under App permissions."
      actions={[
        {
          label: 'Open Health Connect',
          onPress: openHubSettings,
          testID: 'health.denied.openSettings',
        },
      ]}
      testID="health.denied"
    />
  );
}

/** The choice of types before a connection, in onboarding and in Settings. */
export function ConnectTypes({ form }: { form: ConnectForm }): ReactNode {
  return (
    <>
      {useSetting('isHealthAccessDenied') ? <AccessDeniedBanner /> : <ConnectHero />}
      <HealthTypeToggles checkedTypes={form.selectedTypes} onChange={form.setTypeSelected} />
    </>
  );
}

export function ConnectButton({ form }: { form: ConnectForm }): ReactNode {
  const isSelectionEmpty = form.selectedTypes.length === 0;
  return (
    <Button
      label={isSelectionEmpty ? 'Choose at least one' : 'Connect'}
      isDisabled={isSelectionEmpty}
      isLoading={form.isConnecting}
      onPress={form.connectTypes}
      testID="health.connect"
    />
  );
}
