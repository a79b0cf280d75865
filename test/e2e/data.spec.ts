import { chooseFile, downloadBackup } from './files';
import { expect, openApp, test } from './preview';

test('a downloaded backup restores the log after Delete all data', async ({ page }) => {
  await openApp(page, 'week', '/settings/export');
  const backup = await downloadBackup(page);
  const { entries, vitalSamples } = JSON.parse(backup.toString()).recordCounts;

  await openApp(page, 'week', '/settings/delete');
  await page.getByTestId('delete.input').fill('DELETE');
  await page.getByTestId('delete.confirm').click();
  await page.getByTestId('onboarding.restore').click();
  await chooseFile(page, 'backup.json', backup);
  await page.getByTestId('import.confirm').click();

  const sampleCount = vitalSamples.toLocaleString('en');
  await expect(page.getByText(`Added ${entries} entries and ${sampleCount} vital`)).toBeVisible();
});
