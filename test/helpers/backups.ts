import type { TaskControl } from '../../src/usecases/data/progress';
import { writeExportFile, type ExportKind } from '../../src/usecases/data/exportData';
import type { ImportResult } from '../../src/usecases/data/importResult';
import { previewImport, type ImportPreview } from '../../src/usecases/data/previewImport';
import { restoreBackup } from '../../src/usecases/data/restoreBackup';
import type { TestServices } from './createTestServices';

export const UNCANCELLED: TaskControl = {
  signal: new AbortController().signal,
  onProgress: () => undefined,
};

/** Returns a control that cancels its task at the first progress report. */
export function createCancellingControl(): TaskControl {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}

export async function exportBytes(services: TestServices, kind: ExportKind): Promise<Uint8Array> {
  const fileName = await writeExportFile(services, kind, UNCANCELLED);
  const bytes = await services.fileStore.readBytes('exports', fileName, 0, Infinity);
  await services.fileStore.deleteFile('exports', fileName);
  return bytes;
}

export async function exportText(services: TestServices, kind: ExportKind): Promise<string> {
  return Buffer.from(await exportBytes(services, kind)).toString();
}

export function previewFile(
  services: TestServices,
  content: string | Uint8Array,
): Promise<ImportPreview> {
  return previewImport(services, services.filePicker.offerFile('picked', content), UNCANCELLED);
}

export async function restoreFile(
  services: TestServices,
  content: string | Uint8Array,
  control = UNCANCELLED,
): Promise<ImportResult> {
  const preview = await previewFile(services, content);
  if (preview.kind !== 'backup') throw new Error(`expected a backup, received ${preview.kind}`);
  return restoreBackup(services, preview, control);
}

/** Returns the rows of every table in key order, as SQLite has them. */
export function dumpTables({ sqlConnection }: TestServices): Record<string, unknown[][]> {
  const selectRows = (sql: string): unknown[][] => sqlConnection.exec(sql)[0]?.values ?? [];
  return Object.fromEntries(
    selectRows("select name from sqlite_master where type = 'table'").map(([name]) => [
      name,
      selectRows(`select * from ${name} order by 1`),
    ]),
  );
}

/** Returns every row and every kept photo. */
export async function dumpLog(services: TestServices): Promise<object> {
  const photos: Record<string, string | null> = {};
  for (const { fileName } of await services.fileStore.listFiles('photos')) {
    photos[fileName] = await services.fileStore.readBase64('photos', fileName);
  }
  return { tables: dumpTables(services), photos };
}

/** Makes the SQL statement at failingIndex fail, counting from now. */
export function failStatementAt({ sqlFaults }: TestServices, failingIndex: number): void {
  const { executeSql } = sqlFaults;
  let statementIndex = -1;
  sqlFaults.executeSql = async (sql, params) => {
    statementIndex += 1;
    if (statementIndex === failingIndex) throw new Error('disk I/O error');
    return executeSql(sql, params);
  };
}
