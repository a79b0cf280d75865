import { chooseFile, downloadBackup } from '../e2e/files';
import { expect, openApp, pressDevControls, test } from '../e2e/preview';
import { readFixture } from '../helpers/readFixture';
import { captureState } from './captureState';

const LONG_DAYLIO_ROWS = [
  `2026-02-01,,,9:00 pm,${'somewhere between tired and hopeful '.repeat(4)},,,,`,
  ...Array.from({ length: 7 }, (_, index) => `2026-02-0${index + 2},,,after lunch,good,,,,`),
].join('\n');

test('export', async ({ page }) => {
  await openApp(page, 'demo', '/settings/export');
  await expect(page.getByText(/entries · no backup yet/)).toBeVisible();
  await captureState(page, 'data-export');
  await pressDevControls(page, 'dev.storageFull');
  await page.getByTestId('export.backup').click();
  await captureState(page, 'data-export-error', page.getByTestId('dialog.retry'));
  await page.getByTestId('dialog.dismiss').click();
  await pressDevControls(page, 'dev.storageFull', 'dev.sqlFault.stallReads');
  await page.getByTestId('export.backup').click();
  await captureState(page, 'data-export-progress');
});

test('restore', async ({ page }) => {
  await openApp(page, 'demo', '/settings/export');
  const backup = await downloadBackup(page);
  await openApp(page, 'empty', '/settings/import');
  await captureState(page, 'data-import');
  await chooseFile(page, 'backup.json', backup.subarray(0, 900));
  await captureState(page, 'data-import-refused', page.getByTestId('import.error'));
  await chooseFile(page, 'tessera-backup-2026-04-08-1848.json', backup);
  await page.getByTestId('import.confirm').waitFor();
  await captureState(page, 'data-restore-preview');
  await pressDevControls(page, 'dev.sqlFault.failWrites');
  await page.getByTestId('import.confirm').click();
  await captureState(page, 'data-restore-error', page.getByTestId('dialog.retry'));
  await page.getByTestId('dialog.dismiss').click();
  await pressDevControls(page, 'dev.sqlFault.none');
  await page.getByTestId('import.confirm').click();
  await captureState(page, 'data-restore-done', page.getByTestId('import.done'));
});

test('Daylio import', async ({ page }) => {
  await openApp(page, 'empty', '/settings/import');
  const content = Buffer.from(readFixture('import/daylio.csv') + LONG_DAYLIO_ROWS);
  await chooseFile(page, 'daylio_export_2026_04_08.csv', content);
  await page.getByRole('radio', { name: 'Wobbly: Low' }).click();
  await captureState(page, 'data-daylio', page.getByTestId('import.summary'));
  await captureState(page, 'data-daylio-skipped', page.getByText('Show more skipped rows'));
  await page.getByTestId('header.back').click();
  await captureState(page, 'data-daylio-discard', page.getByTestId('dialog.confirm'));
});

test('drip import', async ({ page }) => {
  await openApp(page, 'empty', '/settings/import');
  await chooseFile(page, 'drip-data.csv', readFixture('import/drip.csv'));
  await captureState(page, 'data-drip', page.getByTestId('import.summary'));
  await page.getByTestId('import.confirm').click();
  await page.getByTestId('import.done').waitFor();
  await openApp(page, 'empty', '/settings/import');
  await chooseFile(page, 'drip-data.csv', readFixture('import/drip.csv'));
  await captureState(page, 'data-drip-again', page.getByTestId('import.summary'));
});

test('delete all data', async ({ page }) => {
  await openApp(page, 'demo', '/settings/delete');
  await captureState(page, 'data-delete');
  await pressDevControls(page, 'dev.sqlFault.failWrites');
  await page.getByTestId('delete.input').fill('DELETE');
  await captureState(page, 'data-delete-confirmed', page.getByTestId('delete.input'));
  await page.getByTestId('delete.confirm').click();
  await captureState(page, 'data-delete-error', page.getByTestId('dialog.retry'));
});
