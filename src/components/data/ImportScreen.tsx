import type { ReactNode } from 'react';
import { useImport } from '../../hooks/data/useImport';
import { BackupPreviewStep } from './BackupPreviewStep';
import { ChooseFileStep } from './ChooseFileStep';
import { CsvPreviewStep } from './CsvPreviewStep';
import { FailureDialog } from './FailureDialog';
import { ImportResultStep } from './ImportResultStep';
import { ProgressDialog } from './ProgressDialog';

export function ImportScreen(): ReactNode {
  const { chooseFile, fileErrorMessage, previewTask, commitTask } = useImport();
  const preview = previewTask.result;
  const fileName = previewTask.input?.displayName ?? '';
  const isBackup = preview?.kind === 'backup';

  const renderStep = (): ReactNode => {
    if (!preview) return <ChooseFileStep errorMessage={fileErrorMessage} onChoose={chooseFile} />;
    if (commitTask.result) {
      return <ImportResultStep result={commitTask.result} isBackup={isBackup} />;
    }
    return preview.kind === 'backup' ? (
      <BackupPreviewStep
        preview={preview}
        fileName={fileName}
        onConfirm={() => commitTask.start({ preview, moodScores: new Map() })}
        onChooseAnother={chooseFile}
      />
    ) : (
      <CsvPreviewStep
        preview={preview}
        fileName={fileName}
        onConfirm={(moodScores) => commitTask.start({ preview, moodScores })}
        onChooseAnother={chooseFile}
      />
    );
  };

  return (
    <>
      {renderStep()}
      <ProgressDialog task={previewTask} title="Checking the file" />
      <ProgressDialog task={commitTask} title={isBackup ? 'Restoring your log' : 'Importing'} />
      <FailureDialog task={commitTask} title={isBackup ? "Couldn't restore" : "Couldn't import"} />
    </>
  );
}
