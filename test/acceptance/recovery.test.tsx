import { screen } from '@testing-library/react-native';
import { createTestServices } from '../helpers/createTestServices';
import { buildEntry, listStoredEntries, storeEntries } from '../helpers/records';
import { pressByTestId, renderApp } from '../helpers/renderApp';

test('shows the recovery screen if the database does not open, and keeps the data', async () => {
  const services = await createTestServices();
  await storeEntries(services, [buildEntry('mood', '2026-04-08 09:00')]);
  jest.spyOn(services.database, 'open').mockRejectedValue(new Error('disk I/O error'));

  await renderApp(services);

  expect(await screen.findByText("Couldn't open your log")).toBeOnTheScreen();
  expect(await listStoredEntries(services)).toHaveLength(1);
});

test('opens Today when a retry succeeds', async () => {
  const services = await createTestServices();
  jest.spyOn(services.database, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(services);

  await pressByTestId('recovery.retry');

  expect(await screen.findByTestId('today')).toBeOnTheScreen();
});

test('asks for an update if the database is from a newer version', async () => {
  const services = await createTestServices();
  services.sqlConnection.run('PRAGMA user_version = 999');

  await renderApp(services);

  expect(await screen.findByText('Update Tessera to continue')).toBeOnTheScreen();
});

test('shows the recovery screen after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await createTestServices();
  jest.spyOn(services.clock, 'getNow').mockImplementation(() => {
    throw new Error('clock failure');
  });

  await renderApp(services);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
