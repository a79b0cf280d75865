import type { ReactNode } from 'react';
import type { DataTask } from '../../hooks/data/useDataTask';
import { Dialog } from '../ui';

interface FailureDialogProps<Input> {
  task: DataTask<Input, unknown>;
  title: string;
}

/** Shows why a task failed, and offers to run it again with the same input. */
export function FailureDialog<Input>({ task, title }: FailureDialogProps<Input>): ReactNode {
  const { errorMessage, input, start, reset } = task;
  if (errorMessage === null || input === undefined) return null;
  return (
    <Dialog
      isVisible
      title={title}
      message={`${errorMessage} Your log is unchanged.`}
      actions={[{ label: 'Try again', onPress: () => start(input), testID: 'dialog.retry' }]}
      dismissLabel="Close"
      onDismiss={reset}
    />
  );
}
