import type { ReactNode } from 'react';
import { useUpdateSettings } from '../../hooks/useSettings';
import { EmptyState, Screen, StackHeader } from '../ui';

export function CycleTrackingOffScreen(): ReactNode {
  const updateSettings = useUpdateSettings();
  return (
    <Screen header={<StackHeader title="Cycle" />}>
      <EmptyState
        icon="flower"
        color="cycle"
        title="Cycle tracking is off"
        message="Turn it on to see your cycle day, phase and next period."
        action={{
          label: 'Turn on cycle tracking',
          onPress: () => void updateSettings({ cycleEnabled: true }),
        }}
        testID="cycle.off"
      />
    </Screen>
  );
}
