import { createTestServices } from '../../test/helpers/createTestServices';
import { buildEntry, listStoredEntries, storeEntries } from '../../test/helpers/records';
import { upsertEntries } from './queries/entries';

test('a failed transaction leaves no row', async () => {
  const services = await createTestServices();

  const failedWrite = services.database.runTransaction(async (transaction) => {
    await upsertEntries(transaction, [buildEntry('mood', '2026-04-08 09:00')]);
    throw new Error('injected failure');
  });

  await expect(failedWrite).rejects.toThrow('injected failure');
  expect(await listStoredEntries(services)).toEqual([]);
});

test('a rollback does not discard a concurrent write', async () => {
  const services = await createTestServices();
  const entry = buildEntry('mood', '2026-04-08 09:00');

  await Promise.allSettled([
    services.database.runTransaction(() => Promise.reject(new Error('injected failure'))),
    storeEntries(services, [entry]),
  ]);

  expect(await listStoredEntries(services)).toEqual([entry]);
});

test('an error contains no parameter value', async () => {
  const services = await createTestServices();
  services.sqlFaults.fault.setValue('failWrites');
  const entry = buildEntry('mood', '2026-04-08 09:00', { note: 'private marker' });

  const error = await storeEntries(services, [entry]).catch((reason) => reason);

  expect(`${error.stack} ${JSON.stringify(error)} ${error.cause}`).not.toContain('private marker');
});

test('an error says whether storage is full', async () => {
  const services = await createTestServices();
  services.sqlConnection.run('PRAGMA max_page_count = 1');
  const entry = buildEntry('mood', '2026-04-08 09:00', { note: 'x'.repeat(100_000) });

  await expect(storeEntries(services, [entry])).rejects.toMatchObject({ isStorageFull: true });
});
