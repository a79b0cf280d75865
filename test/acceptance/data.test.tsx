import { act, screen, waitFor } from '@testing-library/react-native';
import { dumpTables } from '../helpers/backups';
import { createTestServices } from '../helpers/createTestServices';
import { readFixture } from '../helpers/readFixture';
import { listStoredEntries } from '../helpers/records';
import {
  flushPendingWork,
  pressByLabel,
  pressByTestId,
  renderApp,
  typeByTestId,
} from '../helpers/renderApp';
import { storeSampleLog } from '../helpers/storeSampleLog';

const BACKUP = readFixture('versions/backup-1.json');

async function renderSampleLog(url, settings = {}) {
  const services = await createTestServices({ settings });
  await storeSampleLog(services);
  await renderApp(services, url);
  return services;
}

async function renderPickedFile(content) {
  const services = await createTestServices();
  services.filePicker.offerFile('picked', content);
  await renderApp(services, '/settings/import');
  await pressByTestId('import.choose');
  return services;
}

describe('delete all data', () => {
  async function confirmDeletion() {
    await typeByTestId('delete.input', 'DELETE');
    await pressByTestId('delete.confirm');
  }

  test('acceptance check 12: typing DELETE returns to onboarding with an empty database', async () => {
    const services = await renderSampleLog('/settings');
    await pressByTestId('settings.delete');

    await confirmDeletion();

    expect(await screen.findByTestId('onboarding')).toBeOnTheScreen();
    expect(Object.values(dumpTables(services)).flat()).toEqual([]);
    expect(services.fileStore.listPaths()).toEqual([]);
  });

  test('stays disabled for any other word', async () => {
    await renderSampleLog('/settings/delete');

    await typeByTestId('delete.input', 'delete it');

    expect(screen.getByTestId('delete.confirm')).toBeDisabled();
  });

  test('offers a backup first', async () => {
    const { fileSharer } = await renderSampleLog('/settings/delete');

    await pressByTestId('delete.export');

    expect(await screen.findByText('Last backup today')).toBeOnTheScreen();
    expect(fileSharer.sharedFile.getValue()?.mimeType).toBe('application/json');
  });

  test('shows nothing of the old log after a new onboarding', async () => {
    const services = await renderSampleLog('/settings');
    await screen.findByText(/7 entries/);
    await pressByTestId('settings.delete');
    await confirmDeletion();
    await screen.findByTestId('onboarding');

    await act(() => services.settingsStore.update({ onboarded: true }));
    await pressByLabel('Settings');

    expect(await screen.findByText('0 entries · no backup yet')).toBeOnTheScreen();
  });

  test('after a failure, offers only to finish', async () => {
    const services = await renderSampleLog('/settings/delete');
    jest.spyOn(services.secretStore, 'deleteAiKey').mockRejectedValueOnce(new Error('keystore'));
    await confirmDeletion();
    await screen.findByText("Deletion isn't finished");
    expect(screen.queryByTestId('dialog.dismiss')).toBeNull();

    await pressByTestId('dialog.retry');

    expect(await screen.findByTestId('onboarding')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('Settings suggests a backup after 30 days, until one is made', async () => {
    await renderSampleLog('/settings', { lastExportAt: '2026-03-08T10:00:00.000Z' });
    await screen.findByText(/last backup 31 days ago/);

    await pressByLabel('Back up now');
    await pressByTestId('export.backup');
    await screen.findByText(/last backup today/);
    await pressByTestId('header.back');

    expect(screen.getByTestId('settings')).toBeOnTheScreen();
    expect(screen.queryByTestId('settings.backupPrompt')).toBeNull();
  });

  test('names full storage as the cause of a failure', async () => {
    const services = await renderSampleLog('/settings/export');
    services.fileStore.isStorageFull.setValue(true);

    await pressByTestId('export.entries');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  test('can be cancelled from its progress dialog', async () => {
    const services = await renderSampleLog('/settings/export');
    services.sqlFaults.fault.setValue('stallReads');
    await pressByTestId('export.backup');

    await pressByTestId('dialog.dismiss');
    services.sqlFaults.fault.setValue('none');
    await flushPendingWork();

    await waitFor(() => expect(screen.queryByTestId('dialog')).toBeNull());
    expect(services.fileSharer.sharedFile.getValue()).toBeNull();
  });
});

describe('restore and import', () => {
  test('a restore from the first-run screen continues to Health Connect', async () => {
    const services = await createTestServices({ settings: { onboarded: false } });
    services.filePicker.offerFile('backup.json', BACKUP);
    await renderApp(services);
    await pressByTestId('onboarding.restore');
    await pressByTestId('import.choose');
    await screen.findByText('1 Mar 2026 to 7 Apr 2026');

    await pressByTestId('import.confirm');
    await screen.findByText('Added 8 entries and 2 vital readings.');
    await pressByTestId('import.done');

    expect(await screen.findByTestId('onboarding.health')).toBeOnTheScreen();
  });

  test('an import from the first-run screen returns to the intro', async () => {
    const services = await createTestServices({ settings: { onboarded: false } });
    services.filePicker.offerFile('daylio.csv', 'full_date,time,mood\n2026-04-07,21:00,rad');
    const app = await renderApp(services);
    await pressByTestId('onboarding.restore');
    await pressByTestId('import.choose');
    await pressByTestId('import.confirm');

    await pressByTestId('import.done');

    expect(app.getPathname()).toBe('/onboarding');
  });

  test('a truncated backup shows its cause', async () => {
    await renderPickedFile(BACKUP.subarray(0, 1000));

    expect(await screen.findByText(/its end is missing/)).toBeOnTheScreen();
  });

  test('a failed restore can be tried again', async () => {
    const services = await renderPickedFile(BACKUP);
    services.sqlFaults.fault.setValue('failWrites');
    await pressByTestId('import.confirm');
    await screen.findByText("Couldn't restore");
    services.sqlFaults.fault.setValue('none');

    await pressByTestId('dialog.retry');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  test('a Daylio import waits for a score for each custom mood', async () => {
    const services = await renderPickedFile(readFixture('import/daylio.csv'));
    await pressByLabel('Wobbly: Low');
    expect(screen.getByLabelText('1 mood to rate')).toBeDisabled();

    await pressByLabel('on top of things: Great');
    await pressByTestId('import.confirm');

    await screen.findByText('Added 5 entries.');
    expect((await listStoredEntries(services)).map(({ mood }) => mood)).toEqual([5, 2, 3, 2, 5]);
  });

  test('leaving a Daylio preview asks before it discards assigned scores', async () => {
    await renderPickedFile(readFixture('import/daylio.csv'));
    await pressByLabel('Wobbly: Low');

    await pressByTestId('header.back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a finished Daylio import can be left without that question', async () => {
    await renderPickedFile('full_date,time,mood\n2026-04-07,21:00,Wobbly');
    await pressByLabel('Wobbly: Low');
    await pressByTestId('import.confirm');

    await pressByTestId('import.done');

    expect(await screen.findByTestId('history')).toBeOnTheScreen();
  });

  test('an imported entry opens from History and can be edited', async () => {
    const services = await renderPickedFile('full_date,time,mood\n2026-04-07,21:00,rad');
    await pressByTestId('import.confirm');
    await pressByTestId('import.done');

    await pressByLabel(/Great/);
    await pressByLabel(/^Low/);
    await pressByTestId('form.save');

    expect(await listStoredEntries(services)).toMatchObject([{ mood: 2, source: 'file' }]);
  });

  test('a drip preview lists skipped rows and what is not imported', async () => {
    await renderPickedFile(readFixture('import/drip.csv'));

    expect(await screen.findByText(/marked as excluded in drip/)).toBeOnTheScreen();
    expect(screen.getByText(/mucus and cervix records are not imported/)).toBeOnTheScreen();
  });
});
