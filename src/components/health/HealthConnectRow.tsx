import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { describeSyncProgress } from '../../hooks/health/describeSync';
import { useEnabledTypes, useSyncStatus, type SyncStatus } from '../../hooks/health/useSyncStatus';
import { useHealthSync } from '../../hooks/useHealthSync';
import { useSetting } from '../../hooks/useSettings';
import { Button, ListRow } from '../ui';

function describeConnection({ progress, lastResult, lastSyncText }: SyncStatus): string {
  if (progress) return describeSyncProgress(progress);
  if (lastResult?.status === 'unavailable') return 'Needs to be installed or updated';
  return lastResult?.status === 'failed' ? "The last sync didn't finish" : lastSyncText;
}

/** The Settings row: it opens the Health Connect screen, and offers a sync once connected. */
export function HealthConnectRow(): ReactNode {
  const router = useRouter();
  const status = useSyncStatus();
  const { syncNow } = useHealthSync();
  const isDenied = useSetting('isHealthAccessDenied');
  const isConnected = useEnabledTypes().length > 0 && !isDenied;
  const disconnectedText = isDenied ? 'Access is off' : 'Import sleep, steps and vitals';
  return (
    <ListRow
      icon="watch-outline"
      title="Health Connect"
      subtitle={isConnected ? describeConnection(status) : disconnectedText}
      action={
        isConnected && (
          <Button
            variant="text"
            label="Sync now"
            isDisabled={status.progress !== null}
            onPress={() => void syncNow()}
            testID="settings.syncNow"
          />
        )
      }
      onPress={() => router.navigate('/settings/health')}
      testID="settings.health"
    />
  );
}
