import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { MoodScores } from '../../domain/import/moodLabels';
import type { PickedFile } from '../../services/filePicker';
import { importCsv } from '../../usecases/data/importCsv';
import type { ImportResult } from '../../usecases/data/importResult';
import { previewImport, type ImportPreview } from '../../usecases/data/previewImport';
import type { TaskControl } from '../../usecases/data/progress';
import { restoreBackup } from '../../usecases/data/restoreBackup';
import type { Services } from '../../usecases/services';
import { useInvalidateLog } from '../useLogQuery';
import { useDataTask, type DataTask } from './useDataTask';

interface CommitInput {
  preview: ImportPreview;
  moodScores: MoodScores;
}

/** The steps of an import: choose a file, read it into a preview, commit it. */
export interface ImportFlow {
  chooseFile: () => void;
  /** Why the last file could not be chosen or read. */
  fileErrorMessage: string | null;
  previewTask: DataTask<PickedFile, ImportPreview>;
  commitTask: DataTask<CommitInput, ImportResult>;
}

const READ_ERROR_MESSAGE =
  'The file could not be opened. If it is in cloud storage, download it to this phone first.';

export function useImport(): ImportFlow {
  const { filePicker } = useServices();
  const invalidateLog = useInvalidateLog();

  const commitPreview = (
    services: Services,
    { preview, moodScores }: CommitInput,
    control: TaskControl,
  ): Promise<ImportResult> =>
    (preview.kind === 'backup'
      ? restoreBackup(services, preview, control)
      : importCsv(services, { csvImport: preview.newRecords, moodScores }, control)
    ).finally(invalidateLog);

  const previewTask = useDataTask(previewImport, READ_ERROR_MESSAGE);
  const commitTask = useDataTask(
    commitPreview,
    "Couldn't save to your phone's storage. Try again.",
  );
  const picker = useMutation({
    mutationFn: filePicker.pickFile,
    onSuccess: (pickedFile) => {
      if (!pickedFile) return;
      commitTask.reset();
      previewTask.start(pickedFile);
    },
  });

  return {
    chooseFile: () => {
      if (!picker.isPending) picker.mutate();
    },
    fileErrorMessage: picker.isError ? READ_ERROR_MESSAGE : previewTask.errorMessage,
    previewTask,
    commitTask,
  };
}
