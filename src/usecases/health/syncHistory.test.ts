import {
  buildHubRecord,
  createSyncedServices,
  listStoredCopies,
  listStoredDates,
  OURA,
} from '../../../test/helpers/hubRecords';
import { HealthHubError } from '../../services/healthHub/healthHub';
import { disableHealthTypes, enableHealthTypes } from './healthAccess';
import { requestOlderHistory } from './requestOlderHistory';
import { syncHealthData } from './syncHealthData';

describe('catching up', () => {
  test('after the token expires, reads from the last successful sync', async () => {
    const services = await createSyncedServices([]);
    services.healthHub.upsertRecords([buildHubRecord('hrv', '2026-04-08 20:00')]);
    services.clock.setNow('2026-09-01 09:00');

    await syncHealthData(services);

    expect(await listStoredDates(services)).toEqual(['2026-04-08']);
  });

  test('a type that is turned on again reads the dates that it missed', async () => {
    const services = await createSyncedServices([], { types: ['hrv', 'rhr'] });
    await disableHealthTypes(services, ['hrv']);
    await syncHealthData(services);
    await enableHealthTypes(services, ['hrv']);
    const readRecords = jest.spyOn(services.healthHub, 'readRecords');

    await syncHealthData(services);

    expect(readRecords.mock.calls.map(([type]) => type)).toEqual(['hrv']);
  });
});

describe('older history', () => {
  const OLD_RECORDS = ['2025-05-01', '2025-10-01', '2026-02-01'].map((date) =>
    buildHubRecord('hrv', `${date} 07:00`, { dataOrigin: OURA }),
  );

  test('is read back to the requested date', async () => {
    const services = await createSyncedServices(OLD_RECORDS);

    await requestOlderHistory(services, '2025-09-01');
    await syncHealthData(services);

    expect(await listStoredDates(services)).toEqual(['2025-10-01', '2026-02-01']);
  });

  test('is not requested if access to past data is refused', async () => {
    const services = await createSyncedServices(OLD_RECORDS);
    services.healthHub.dialogAnswer.setValue('deny');

    expect(await requestOlderHistory(services, '2025-04-08')).toBe(false);
  });

  test('is completed by syncs that each exhaust the quota', async () => {
    const services = await createSyncedServices(OLD_RECORDS, { types: ['hrv'] });
    await requestOlderHistory(services, '2025-04-08');

    for (let syncIndex = 0; syncIndex < 4; syncIndex += 1) {
      let callCount = 0;
      services.healthHub.onRead = () => {
        if ((callCount += 1) > 2) throw new HealthHubError('quota');
      };
      await syncHealthData(services);
    }

    expect(await listStoredCopies(services)).toHaveLength(3);
  });
});
