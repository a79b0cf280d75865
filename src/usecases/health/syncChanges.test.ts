import fc from 'fast-check';
import {
  buildHubRecord,
  createConnectedServices,
  FITBIT,
  listStoredCopies,
  OURA,
} from '../../../test/helpers/hubRecords';
import { storeEntries, storeVitalSamples } from '../../../test/helpers/records';
import { formatIsoTime, getMinuteOfDay } from '../../domain/dates/zonedTime';
import { isEntry } from '../../domain/health/importedCopy';
import { HealthHubError } from '../../services/healthHub/healthHub';
import { annotateEntry } from './annotateEntry';
import { syncHealthData } from './syncHealthData';

const NIGHT = buildHubRecord('sleep', '2026-04-07 23:00', { id: 'a' });
const LONGER_NIGHT = buildHubRecord('sleep', '2026-04-07 22:30', { id: 'b', minutes: 480 });
const WATER = buildHubRecord('hydration', '2026-04-08 09:00', { id: 'water' });
const ANNOTATION = { isHidden: true, quality: 4 };

function advanceClock({ clock }) {
  clock.setNow(`2026-04-08 ${formatIsoTime(getMinuteOfDay(clock.getNow()) + 1)}`);
}

/** Applies each batch to the hub and syncs after it. A string deletes the record with that id. */
async function syncBatches(services, ...batches) {
  for (const batch of batches) {
    advanceClock(services);
    for (const change of batch) {
      if (typeof change === 'string') services.healthHub.deleteRecord(change);
      else services.healthHub.upsertRecords([change]);
    }
    await syncHealthData(services);
  }
  return listStoredCopies(services);
}

test('an unchanged record keeps its updatedAt and changes no screen', async () => {
  const services = await createConnectedServices();
  const records = [NIGHT, WATER, buildHubRecord('steps', '2026-04-08 09:00')];
  const copies = await syncBatches(services, records);
  const logRevision = services.syncRunner.logRevision.getValue();

  expect(await syncBatches(services, records)).toEqual(copies);
  expect(services.syncRunner.logRevision.getValue()).toBe(logRevision);
});

test('a deletion leaves a copy that is over 30 days old', async () => {
  const services = await createConnectedServices();
  await syncBatches(services, [buildHubRecord('hrv', '2026-03-10 07:00', { id: 'old' })]);
  services.healthHub.deleteRecord('old');
  services.clock.setNow('2026-04-10 08:00');

  await syncHealthData(services);

  expect(await listStoredCopies(services)).toHaveLength(1);
});

test('a deleted period loses its start and its end', async () => {
  const period = buildHubRecord('period', '2026-04-01 00:00');

  expect(await syncBatches(await createConnectedServices(), [period], [period.id])).toEqual([]);
});

test('a record that is deleted and inserted under the same id stays', async () => {
  const copies = await syncBatches(await createConnectedServices(), [WATER], ['water', WATER]);

  expect(copies).toHaveLength(1);
});

describe('identical records under two ids', () => {
  const DUPLICATE = { ...WATER, id: 'duplicate' };

  test.each([
    ['are stored once', [], [250]],
    ['stay when the first is deleted', ['water'], [250]],
    ['stay when the second is deleted', ['duplicate'], [250]],
    ['go when both are deleted', ['water', 'duplicate'], []],
    ['separate when one is edited', [{ ...WATER, value: 500 }], [250, 500]],
  ])('%s', async (_, changes, expectedValues) => {
    const copies = await syncBatches(await createConnectedServices(), [WATER, DUPLICATE], changes);

    expect(copies.map(({ value }) => value).sort()).toEqual(expectedValues);
  });
});

describe('hiding and rating', () => {
  test.each([
    ['an update', [[{ ...LONGER_NIGHT, id: 'a' }]]],
    ['an identical record under a new id', [['a', { ...NIGHT, id: 'b' }]]],
    ['a deletion with an insertion', [['a', LONGER_NIGHT]]],
    ['a deletion, then an insertion', [['a'], [LONGER_NIGHT]]],
    ['an insertion, then a deletion', [[LONGER_NIGHT], ['a']]],
  ])('survive %s', async (_, batches) => {
    const services = await createConnectedServices();
    await syncBatches(services, [NIGHT]);
    await annotateEntry(services, { id: 'hub:a', ...ANNOTATION });

    expect(await syncBatches(services, ...batches)).toMatchObject([ANNOTATION]);
  });

  test('do not pass to a session that the user had left visible', async () => {
    const services = await createConnectedServices();
    await syncBatches(services, [NIGHT, LONGER_NIGHT], []);
    await annotateEntry(services, { id: 'hub:a', ...ANNOTATION });

    expect(await syncBatches(services, ['a'])).toMatchObject([{ id: 'hub:b', isHidden: false }]);
  });
});

describe('after a restore on a new phone', () => {
  const RECORDS = [NIGHT, WATER, buildHubRecord('steps', '2026-04-07 09:00')];
  const RENAMED_RECORDS = RECORDS.map((record) => ({ ...record, id: `new-${record.id}` }));

  async function restoreOnNewPhone() {
    const backup = await syncBatches(await createConnectedServices(), RECORDS);
    const services = await createConnectedServices();
    services.clock.setNow('2026-04-08 20:00');
    await storeEntries(services, backup.filter(isEntry));
    await storeVitalSamples(
      services,
      backup.filter((copy) => !isEntry(copy)),
    );
    return { services, backup };
  }

  test.each([
    ['is empty', []],
    ['has the same ids', RECORDS],
    ['has new ids', RENAMED_RECORDS],
    ['has only some steps of a day', [buildHubRecord('steps', '2026-04-07 20:00', { value: 90 })]],
  ])('a hub that %s changes nothing', async (_, records) => {
    const { services, backup } = await restoreOnNewPhone();

    expect(await syncBatches(services, records, [])).toEqual(backup);
  });

  test('an edit under the new id replaces the restored copy', async () => {
    const { services } = await restoreOnNewPhone();

    const copies = await syncBatches(services, RENAMED_RECORDS, [
      { ...WATER, id: 'new-water', value: 500 },
    ]);

    expect(copies.filter(({ metric }) => metric === 'hydration')).toMatchObject([{ value: 500 }]);
  });
});

describe('any sequence of changes and interrupted syncs', () => {
  // Few distinct values, so that updates, reused ids and identical records are frequent.
  const TYPES = ['sleep', 'hydration', 'steps'];
  const DATES = ['2026-03-10', '2026-03-29', '2026-04-07'];
  const anyId = fc.record({ type: fc.constantFrom(...TYPES), slot: fc.nat(3) });
  const anyUpsert = fc
    .tuple(anyId, fc.constantFrom(...DATES), fc.constantFrom(60, 120), fc.boolean())
    .map(([{ type, slot }, date, size, isOura]) => ({
      // Steps get one hour per slot, so that a day's total is their plain sum.
      upsert: buildHubRecord(type, `${date} 1${type === 'steps' ? slot : 0}:00`, {
        id: `${type}-${slot}`,
        dataOrigin: isOura ? OURA : FITBIT,
        ...(type === 'sleep' ? { minutes: size } : { value: size }),
      }),
    }));
  const anyDeletion = anyId.map(({ type, slot }) => ({ deleteId: `${type}-${slot}` }));
  const anyChange = fc.oneof({ arbitrary: anyUpsert, weight: 2 }, anyDeletion);
  const anySync = fc.record({
    callIndex: fc.nat(14),
    event: fc.oneof(fc.constantFrom('quota', 'abort', 'failWrites', 'none'), anyChange),
  });

  function applyChange({ healthHub }, { upsert, deleteId }) {
    if (upsert) healthHub.upsertRecords([upsert]);
    else healthHub.deleteRecord(deleteId);
  }

  async function runInterruptedSync(services, { callIndex, event }) {
    let callCount = 0;
    services.healthHub.onRead = () => {
      if (callCount++ !== callIndex || event === 'none') return;
      if (event === 'quota') throw new HealthHubError('quota');
      if (event === 'abort') void services.jobRunner.runWithJobsSuspended(['sync'], async () => {});
      else if (event === 'failWrites') services.sqlFaults.fault.setValue(event);
      else applyChange(services, event);
    };
    await syncHealthData(services);
    await services.jobRunner.runWithJobsSuspended(['sync'], async () => {});
    services.healthHub.onRead = () => undefined;
    services.sqlFaults.fault.setValue('none');
  }

  function expectDatabaseToEqualHub(copies, records) {
    const expectedRows = records
      .filter(({ type }) => type !== 'steps')
      .map(({ type, dataOrigin, start, end, value }) =>
        [type, dataOrigin, start.instant, value ?? end.instant].join(),
      );
    const storedRows = copies
      .filter(({ metric }) => metric !== 'steps')
      .map(({ type, metric, dataOrigin, startAt, at, endAt, value }) =>
        [type ?? metric, dataOrigin, startAt ?? at, value ?? endAt].join(),
      );
    expect(storedRows.sort()).toEqual([...new Set(expectedRows)].sort());

    // A day whose last step record is deleted keeps its count, so only days with records compare.
    const expectedTotals = {};
    for (const { type, start, value } of records) {
      const id = `steps:${start.instant.slice(0, 10)}`;
      if (type === 'steps') expectedTotals[id] = (expectedTotals[id] ?? 0) + value;
    }
    const storedValues = Object.fromEntries(copies.map(({ id, value }) => [id, value]));
    expect(storedValues).toMatchObject(expectedTotals);
  }

  test('leaves the database equal to the hub after one more sync', async () => {
    const anyStep = fc.oneof({ arbitrary: anyChange, weight: 4 }, anySync);
    const anySteps = fc.array(anyStep, { minLength: 15, maxLength: 45, size: 'max' });
    await fc.assert(
      fc.asyncProperty(anySteps, fc.constantFrom(2, 1000), async (steps, pageSize) => {
        const services = await createConnectedServices({ types: TYPES });
        services.healthHub.pageSize = pageSize;
        for (const step of steps) {
          if ('event' in step) await runInterruptedSync(services, step);
          else applyChange(services, step);
        }

        expect(await syncHealthData(services)).toEqual({ status: 'synced' });

        expectDatabaseToEqualHub(
          await listStoredCopies(services),
          services.healthHub.listRecords(),
        );
      }),
      { numRuns: 40 },
    );
  });
});
