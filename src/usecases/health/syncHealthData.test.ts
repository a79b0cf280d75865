import { createTestServices } from '../../../test/helpers/createTestServices';
import { FakeClock } from '../../../test/helpers/FakeClock';
import {
  buildHubRecord,
  createConnectedServices,
  createSyncedServices,
  listStoredCopies,
  listStoredDates,
} from '../../../test/helpers/hubRecords';
import { listFullScans } from '../../../test/helpers/queryPlans';
import { listSyncStates } from '../../db/queries/syncStates';
import { entrySchema } from '../../domain/entries/entry';
import { HEALTH_TYPES } from '../../domain/health/healthTypes';
import { vitalSampleSchema } from '../../domain/vitals/vitalSample';
import { HealthHubError } from '../../services/healthHub/healthHub';
import { loadTypeSummaries } from './loadTypeSummaries';
import { syncHealthData } from './syncHealthData';

const ONE_OF_EACH = HEALTH_TYPES.map((type) => buildHubRecord(type, '2026-04-01 00:00'));

function failReadsOf(services, failingType, reason = 'unknown') {
  services.healthHub.onRead = (type) => {
    if (type === failingType) throw new HealthHubError(reason);
  };
}

describe('a first sync', () => {
  test('stores a valid record for every type, and two for a period', async () => {
    const copies = await listStoredCopies(await createSyncedServices(ONE_OF_EACH));

    expect(copies).toHaveLength(HEALTH_TYPES.length + 1);
    expect(copies.map((copy) => entrySchema.or(vitalSampleSchema).parse(copy))).toEqual(copies);
  });

  test('reads 30 days, including the night that ends on the first', async () => {
    const services = await createSyncedServices([
      buildHubRecord('sleep', '2026-03-09 23:00'),
      buildHubRecord('hrv', '2026-03-09 23:59'),
      buildHubRecord('hrv', '2026-03-10 00:00'),
    ]);

    expect(await listStoredDates(services)).toEqual(['2026-03-10', '2026-03-10']);
  });

  test("dates a record by its own offset, or by the device's if it has none", async () => {
    const abroad = buildHubRecord(
      'hrv',
      '2026-04-07 06:00',
      {},
      new FakeClock(undefined, 'Asia/Tokyo'),
    );
    const start = { ...abroad.start, offsetMinutes: null };

    const services = await createSyncedServices([
      abroad,
      { ...abroad, id: 'b', type: 'rhr', start },
    ]);

    expect((await listStoredDates(services)).sort()).toEqual(['2026-04-06', '2026-04-07']);
  });

  test("leaves a workout's pauses out of its minutes", async () => {
    const workout = buildHubRecord('exercise', '2026-04-07 18:00', { pausedMinutes: 8 });

    expect(await listStoredCopies(await createSyncedServices([workout]))).toMatchObject([
      { minutes: 22 },
    ]);
  });

  test('ends a period on its last day', async () => {
    const services = await createSyncedServices([buildHubRecord('period', '2026-04-01 00:00')]);

    expect(await listStoredDates(services)).toEqual(['2026-04-01', '2026-04-05']);
  });

  test("stores no end for a period's predicted last day", async () => {
    const services = await createSyncedServices([buildHubRecord('period', '2026-04-07 00:00')]);

    expect(await listStoredCopies(services)).toMatchObject([{ kind: 'periodStart' }]);
  });
});

describe('the types that are read', () => {
  test('exclude periods while cycle tracking is off', async () => {
    const period = buildHubRecord('period', '2026-04-01 00:00');

    const services = await createSyncedServices([period], { settings: { cycleEnabled: false } });

    expect(await listStoredCopies(services)).toEqual([]);
  });

  test('are those that are both turned on and allowed', async () => {
    const options = { types: ['hrv', 'rhr'], settings: { grantedTypes: ['rhr', 'spo2'] } };

    const services = await createSyncedServices(ONE_OF_EACH, options);

    expect(await listStoredCopies(services)).toMatchObject([{ metric: 'rhr' }]);
  });

  test('are none after the settings are reset, although the hub still allows them', async () => {
    const services = await createTestServices();
    services.healthHub.grantTypes(HEALTH_TYPES);
    services.healthHub.upsertRecords(ONE_OF_EACH);

    expect(await syncHealthData(services)).toEqual({ status: 'notConnected' });
    expect(await listStoredCopies(services)).toEqual([]);
  });
});

describe('failures', () => {
  test('one failing type does not stop the others', async () => {
    const services = await createConnectedServices({ types: ['hrv', 'rhr'] });
    services.healthHub.upsertRecords(ONE_OF_EACH);
    failReadsOf(services, 'hrv', 'quota');

    const result = await syncHealthData(services);

    expect(result).toEqual({ status: 'failed', failure: 'quota', failedTypes: ['hrv'] });
    expect(await listStoredCopies(services)).toMatchObject([{ metric: 'rhr' }]);
  });

  test('a read error keeps lastSyncAt and the token', async () => {
    const services = await createSyncedServices([], { types: ['hrv'] });
    const readCursor = async () => [
      services.settingsStore.getValue().lastSyncAt,
      await services.database.runTransaction(listSyncStates),
    ];
    const cursor = await readCursor();
    services.clock.setNow('2026-04-09 08:00');
    failReadsOf(services, 'hrv');

    await syncHealthData(services);

    expect(await readCursor()).toEqual(cursor);
  });

  test('a page that could not be stored arrives with the next sync', async () => {
    const services = await createSyncedServices([], { types: ['hrv'] });
    services.healthHub.upsertRecords(ONE_OF_EACH);
    services.healthHub.onRead = () => services.sqlFaults.fault.setValue('failWrites');
    expect(await syncHealthData(services)).toMatchObject({ failure: 'storageFull' });
    services.healthHub.onRead = () => undefined;
    services.sqlFaults.fault.setValue('none');

    await syncHealthData(services);

    expect(await listStoredCopies(services)).toHaveLength(1);
  });

  test('revoked access is recorded as denied', async () => {
    const services = await createSyncedServices([]);
    services.healthHub.grantedTypes.setValue([]);

    await syncHealthData(services);

    expect(services.settingsStore.getValue().isHealthAccessDenied).toBe(true);
  });

  test.each([
    ['rhr', '2026-04-07 07:00', { value: 0 }],
    ['hrv', '2026-04-08 23:00', {}],
    ['weight', '2026-04-07 07:00', { value: 6 }],
    ['sleep', '2026-04-05 22:00', { minutes: 1500 }],
    ['steps', '2026-04-07 07:00', { value: 900_000 }],
  ])('an implausible %s record is skipped and counted once', async (type, time, fields) => {
    const records = [buildHubRecord(type, time, fields), buildHubRecord(type, '2026-04-01 07:00')];
    const services = await createSyncedServices(records);
    services.healthHub.expireTokens();

    await syncHealthData(services);

    expect(await listStoredDates(services)).toEqual(['2026-04-01']);
    expect((await loadTypeSummaries(services)).get(type).skippedCounts.implausible).toBe(1);
  });
});

describe('scheduling', () => {
  test('syncs never overlap, and those that wait share one run', async () => {
    const services = await createConnectedServices({ types: ['hrv'] });
    const events = [];
    services.syncRunner.progress.subscribe(() => {
      const progress = services.syncRunner.progress.getValue();
      if (!progress?.type) events.push(progress ? 'start' : 'end');
    });
    const laterSyncs = [];
    services.healthHub.onRead = () => {
      if (events.length === 1) laterSyncs.push(syncHealthData(services));
    };

    await syncHealthData(services);
    await Promise.all(laterSyncs);

    expect(laterSyncs).toHaveLength(2);
    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  test('the database stays usable while the hub is stalled, and a suspension ends the sync', async () => {
    const services = await createConnectedServices();
    services.healthHub.fault.setValue('stall');
    const sync = syncHealthData(services);
    await new Promise((resolve) => (services.healthHub.onRead = resolve));

    expect(await listStoredCopies(services)).toEqual([]);
    await services.jobRunner.runWithJobsSuspended(['sync'], async () => undefined);

    expect(await sync).toEqual({ status: 'cancelled' });
  });

  test('each page is stored before the next is read', async () => {
    const services = await createConnectedServices({ types: ['glucose'] });
    services.healthHub.pageSize = 2;
    services.healthHub.upsertRecords(
      [1, 2, 3, 4, 5].map((day) => buildHubRecord('glucose', `2026-04-0${day} 08:00`)),
    );
    const storedCounts = [];
    services.healthHub.onRead = async () => {
      storedCounts.push((await listStoredCopies(services)).length);
    };

    await syncHealthData(services);

    // The first call creates the token.
    expect(storedCounts).toEqual([0, 0, 2, 4]);
  });

  test('a sync and its summaries scan no table that grows with the log', async () => {
    const services = await createSyncedServices(ONE_OF_EACH);
    services.healthHub.upsertRecords(
      HEALTH_TYPES.map((type) => buildHubRecord(type, '2026-04-02 00:00')),
    );

    const scans = await listFullScans(services, async () => {
      await syncHealthData(services);
      await loadTypeSummaries(services);
    });

    const smallTables = /sync_states|orphaned_annotations|skipped_records/;
    expect(scans.filter((step) => !smallTables.test(step))).toEqual([]);
  });
});
