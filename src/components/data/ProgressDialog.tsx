import type { ReactNode } from 'react';
import type { TaskProgress } from '../../hooks/data/useDataTask';
import { AppText, Dialog, ProgressBar } from '../ui';

interface ProgressDialogProps {
  task: TaskProgress;
  title: string;
}

export function ProgressDialog({ task, title }: ProgressDialogProps): ReactNode {
  return (
    <Dialog
      isVisible={task.isRunning}
      title={title}
      message="Keep Tessera open. If you cancel, your log stays as it is."
      onDismiss={task.cancel}
    >
      <ProgressBar fraction={task.fraction} label={title} />
      <AppText variant="captionStrong" color="textMuted" aria-hidden>
        {Math.round(task.fraction * 100)}%
      </AppText>
    </Dialog>
  );
}
