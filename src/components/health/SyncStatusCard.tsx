import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { describeSyncProblem } from '../../hooks/health/describeSync';
import { useSyncStatus } from '../../hooks/health/useSyncStatus';
import { SPACING } from '../../theme';
import { syncHealthData } from '../../usecases/health/syncHealthData';
import { AppText, Button, Card, IconTile, Row } from '../ui';
import { SyncProgressBar } from './SyncProgressBar';

const APPEARANCES = {
  syncing: { title: 'Syncing', icon: 'sync', color: 'accent' },
  failed: { title: "Sync didn't finish", icon: 'alert-circle', color: 'danger' },
  connected: { title: 'Connected', icon: 'checkmark-circle', color: 'accent' },
} as const;

export function SyncStatusCard(): ReactNode {
  const services = useServices();
  const { progress, lastResult, lastSyncText } = useSyncStatus();
  const problem = describeSyncProblem(lastResult);
  const idleAppearance = APPEARANCES[problem ? 'failed' : 'connected'];
  const { title, icon, color } = progress ? APPEARANCES.syncing : idleAppearance;
  return (
    <Card isHero testID="health.status">
      <Row gap="md">
        <IconTile icon={icon} color={color} size={48} />
        <View style={styles.text}>
          <AppText variant="heading" aria-live="polite">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {lastSyncText}
          </AppText>
        </View>
      </Row>
      {problem && !progress && <AppText>{problem}</AppText>}
      {progress ? (
        <View style={styles.progress}>
          <SyncProgressBar progress={progress} />
        </View>
      ) : (
        <Button
          icon="sync"
          label="Sync now"
          onPress={() => void syncHealthData(services)}
          testID="health.syncNow"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  // As tall as the button that it replaces, so that the rows below do not move.
  progress: { minHeight: 56, justifyContent: 'center', gap: SPACING.sm },
});
