import type { ReactNode } from 'react';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { Dialog } from '../ui';

export function DiscardDialog({ guard }: { guard: DiscardGuard }): ReactNode {
  return (
    <Dialog
      isVisible={guard.isConfirming}
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      dismissLabel="Keep editing"
      onDismiss={guard.cancelDiscard}
      actions={[
        {
          label: 'Discard',
          variant: 'danger',
          onPress: guard.confirmDiscard,
          testID: 'dialog.confirm',
        },
      ]}
    />
  );
}
