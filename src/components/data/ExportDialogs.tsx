import type { ReactNode } from 'react';
import type { ExportTask } from '../../hooks/data/useExport';
import { FailureDialog } from './FailureDialog';
import { ProgressDialog } from './ProgressDialog';

export function ExportDialogs({ task }: { task: ExportTask }): ReactNode {
  const title = task.input === 'backup' ? 'Making your backup' : 'Making your CSV file';
  return (
    <>
      <ProgressDialog task={task} title={title} />
      <FailureDialog task={task} title="Couldn't export" />
    </>
  );
}
