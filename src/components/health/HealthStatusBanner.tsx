import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useStoreValue } from '../../hooks/useStoreValue';
import { AppText, Banner, Card } from '../ui';
import { SyncProgressBar } from './SyncProgressBar';

/** Today's notice of denied access or of a long import. A routine sync shows nothing. */
export function HealthStatusBanner(): ReactNode {
  const router = useRouter();
  const updateSettings = useUpdateSettings();
  const progress = useStoreValue(useServices().syncRunner.progress);
  const isDenied = useSetting('isHealthAccessDenied');
  const isDismissed = useSetting('isHealthBannerDismissed');
  const isFirstSync = useSetting('lastSyncAt') === null;

  if (isDenied && !isDismissed) {
    return (
      <Banner
        icon="watch-outline"
        title="Health Connect access is off"
        message="Your wearable's data isn't coming in. You can still log by hand."
        actions={[{ label: 'Allow access', onPress: () => router.navigate('/settings/health') }]}
        onDismiss={() => void updateSettings({ isHealthBannerDismissed: true })}
        testID="today.healthBanner"
      />
    );
  }
  if (!progress?.type || !(isFirstSync || progress.isHistory)) return null;
  return (
    <Card testID="today.healthProgress">
      <AppText variant="bodyStrong" aria-live="polite">
        Importing from Health Connect
      </AppText>
      <SyncProgressBar progress={progress} />
    </Card>
  );
}
