import type { ReactNode } from 'react';
import { INSTALL_MESSAGE } from '../../hooks/health/describeSync';
import { useHubLinks } from '../../hooks/health/useHealthAccess';
import { EmptyState } from '../ui';

/** Android reports a missing Health Connect as either unavailable or outdated, so both look alike. */
export function HubUnavailable(): ReactNode {
  const { openHubStorePage } = useHubLinks();
  return (
    <EmptyState
      icon="download"
      title={INSTALL_MESSAGE}
      message="It needs Android 9 or later and doesn't run in a work profile. Without it, you can still log by hand."
      action={{
        variant: 'primary',
        icon: 'logo-google-playstore',
        label: 'Open Google Play',
        onPress: openHubStorePage,
        testID: 'health.openStore',
      }}
      testID="health.unavailable"
    />
  );
}
