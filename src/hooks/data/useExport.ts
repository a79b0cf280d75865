import { exportData, type ExportKind } from '../../usecases/data/exportData';
import { useDataTask, type DataTask } from './useDataTask';

export type ExportTask = DataTask<ExportKind, void>;

export function useExport(): ExportTask {
  return useDataTask(exportData, 'The file could not be made or shared. Try again.');
}
