import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

/** Picks a file on the import screen. */
export async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('import.choose').click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Exports a backup on the export screen, and returns the downloaded bytes. */
export async function downloadBackup(page: Page) {
  await page.getByTestId('export.backup').click();
  const download = page.waitForEvent('download');
  await page.getByTestId('dev.share.download').click();
  await page.getByTestId('dev.share.close').click();
  return readFileSync(await (await download).path());
}
