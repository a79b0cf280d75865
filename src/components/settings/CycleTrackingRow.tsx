import type { ReactNode } from 'react';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useInvalidateLog } from '../../hooks/useLogQuery';
import { ToggleRow } from '../ui';

export function CycleTrackingRow(): ReactNode {
  const updateSettings = useUpdateSettings();
  const invalidateLog = useInvalidateLog();
  return (
    <ToggleRow
      icon="flower-outline"
      title="Cycle tracking"
      subtitle="Day, phase and next period"
      isOn={useSetting('cycleEnabled')}
      // Queries read this setting to leave cycle data out, so their cached results are stale.
      onChange={(cycleEnabled) => void updateSettings({ cycleEnabled }).then(invalidateLog)}
      testID="settings.cycle"
    />
  );
}
