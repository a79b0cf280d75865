import type { ReactNode } from 'react';
import { describeSyncProgress } from '../../hooks/health/describeSync';
import type { SyncProgress } from '../../usecases/health/syncRunner';
import { AppText, ProgressBar } from '../ui';

/** Keeps the bar from looking empty while the first type is read. */
const MIN_FRACTION = 0.04;

export function SyncProgressBar({ progress }: { progress: SyncProgress }): ReactNode {
  return (
    <>
      <ProgressBar fraction={Math.max(MIN_FRACTION, progress.fraction)} label="Import progress" />
      <AppText variant="caption" color="textMuted" testID="health.progress">
        {describeSyncProgress(progress)}
      </AppText>
    </>
  );
}
