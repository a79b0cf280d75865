import { useState, type ReactNode } from 'react';
import { HEALTH_TYPES } from '../../domain/health/healthTypes';
import { useAccessMutation } from '../../hooks/health/useHealthAccess';
import { disableHealthTypes } from '../../usecases/health/healthAccess';
import { Dialog, ListRow } from '../ui';

export function DisconnectRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate } = useAccessMutation(disableHealthTypes);
  const disconnectHub = (): void => {
    setIsConfirming(false);
    mutate(HEALTH_TYPES);
  };
  return (
    <>
      <ListRow
        icon="unlink-outline"
        title="Disconnect"
        isDanger
        onPress={() => setIsConfirming(true)}
        testID="health.disconnect"
      />
      <Dialog
        isVisible={isConfirming}
        title="Stop importing?"
        message="What is already imported stays in your log. You can connect again at any time."
        actions={[
          {
            variant: 'danger',
            label: 'Disconnect',
            onPress: disconnectHub,
            testID: 'health.disconnect.confirm',
          },
        ]}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
