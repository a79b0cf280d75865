import { FakeClock } from '../../../test/helpers/FakeClock';
import {
  buildHubRecord,
  createConnectedServices,
  listStoredCopies,
  OURA,
} from '../../../test/helpers/hubRecords';
import { addMinutes } from '../../domain/dates/zonedTime';
import { getDailyValue } from '../../domain/metrics/dailyValues';
import { loadDailyValues } from '../loadDailyValues';
import { loadTypeSummaries } from './loadTypeSummaries';
import { syncHealthData } from './syncHealthData';

// Each case here has produced wrong totals in another app that reads Health Connect.

const TODAY = '2026-04-08';

async function syncRecords(services, ...records) {
  services.healthHub.upsertRecords(records);
  return syncHealthData(services);
}

async function loadValue(services, metricId, date = TODAY) {
  const dailyValues = await loadDailyValues(services, { startDate: date, endDate: date });
  return getDailyValue(dailyValues, metricId, date);
}

/** Builds a session from consecutive [stage, minutes] pairs. */
function buildStagedSleep(startTime, stageMinutes) {
  const minutes = stageMinutes.reduce((total, [, minuteCount]) => total + minuteCount, 0);
  const record = buildHubRecord('sleep', startTime, { minutes });
  let endAt = record.start.instant;
  const stages = stageMinutes.map(([stage, minuteCount]) => {
    const startAt = endAt;
    endAt = addMinutes(startAt, minuteCount);
    return { stage, startAt, endAt };
  });
  return { ...record, stages };
}

test('a night that is uploaded after a later sync is imported', async () => {
  const services = await createConnectedServices({ now: '2026-04-08 08:00' });
  await syncRecords(services);

  await syncRecords(services, buildHubRecord('sleep', '2026-04-07 23:00', { minutes: 480 }));

  expect(await loadValue(services, 'sleepMinutes')).toBe(480);
});

describe('a source that edits a record', () => {
  const WATER = buildHubRecord('hydration', '2026-04-08 09:00', { id: 'a' });

  test('by deleting it and inserting a new id leaves one row', async () => {
    const services = await createConnectedServices();
    await syncRecords(services, WATER);
    services.healthHub.deleteRecord('a');

    await syncRecords(services, { ...WATER, id: 'b', value: 330 });

    expect(await listStoredCopies(services)).toMatchObject([{ id: 'hub:b', value: 330 }]);
  });

  test('in place replaces its value', async () => {
    const services = await createConnectedServices();
    await syncRecords(services, WATER);

    await syncRecords(services, { ...WATER, value: 500 });

    expect(await loadValue(services, 'hydration')).toBe(500);
  });
});

describe('a day with a malformed record', () => {
  const DATES = ['2026-04-05', '2026-04-06', '2026-04-07'];
  const RECORDS = ['steps', 'hrv', 'rhr'].flatMap((type) =>
    DATES.map((date) => buildHubRecord(type, `${date} 09:00`, { id: `${type}:${date}` })),
  );
  const loadValues = (services, metricId) =>
    Promise.all(DATES.map((date) => loadValue(services, metricId, date)));

  test.each([
    ['a first read', false],
    ['the change log', true],
  ])('in %s costs only that day of that type', async (_, hasSyncedBefore) => {
    const services = await createConnectedServices();
    if (hasSyncedBefore) await syncRecords(services);
    services.healthHub.invalidRecordIds.add('hrv:2026-04-06');

    await syncRecords(services, ...RECORDS);

    expect(await loadValues(services, 'hrv')).toEqual([52, null, 52]);
    expect(await loadValues(services, 'rhr')).toEqual([58, 58, 58]);
    expect((await loadTypeSummaries(services)).get('hrv').skippedCounts.unreadable).toBe(1);
  });

  test('still gets its step total from the aggregate', async () => {
    const services = await createConnectedServices();
    services.healthHub.invalidRecordIds.add('steps:2026-04-06');

    await syncRecords(services, ...RECORDS);

    expect(await loadValues(services, 'steps')).toEqual([1000, 1000, 1000]);
  });

  test('whose aggregate rejects too stores no zero', async () => {
    const services = await createConnectedServices();
    services.healthHub.invalidRecordIds.add('steps:2026-04-06');
    services.healthHub.doInvalidRecordsFailAggregates = true;

    await syncRecords(services, ...RECORDS);

    expect(await loadValues(services, 'steps')).toEqual([1000, null, 1000]);
  });
});

describe('steps', () => {
  const ALL_DAY = buildHubRecord('steps', '2026-04-08 00:00', { minutes: 1439, value: 6000 });

  test('of an all-day record count in full at noon', async () => {
    const services = await createConnectedServices({ now: '2026-04-08 12:00' });

    await syncRecords(services, ALL_DAY);

    expect(await loadValue(services, 'steps')).toBe(6000);
  });

  test('follow the updates of an all-day record', async () => {
    const services = await createConnectedServices({ now: '2026-04-08 12:00' });
    await syncRecords(services, ALL_DAY);

    await syncRecords(services, { ...ALL_DAY, value: 9214 });

    expect(await listStoredCopies(services)).toMatchObject([{ id: `steps:${TODAY}`, value: 9214 }]);
  });

  test('from two overlapping sources count once', async () => {
    const services = await createConnectedServices();

    await syncRecords(services, ALL_DAY, { ...ALL_DAY, id: 'ring', dataOrigin: OURA, value: 5800 });

    expect(await loadValue(services, 'steps')).toBe(6000);
  });

  test('are not overwritten by an empty result', async () => {
    const services = await createConnectedServices();
    await syncRecords(services, ALL_DAY);
    services.healthHub.deleteRecord(ALL_DAY.id);

    await syncRecords(services);

    expect(await loadValue(services, 'steps')).toBe(6000);
  });

  test.each(['America/Los_Angeles', 'Asia/Bangkok'])('stay after travel to %s', async (zone) => {
    const services = await createConnectedServices();
    await syncRecords(services, ALL_DAY);
    services.clock.setTimeZone(zone);

    await syncRecords(services, ALL_DAY);

    expect(await loadValue(services, 'steps')).toBe(6000);
  });

  test('of the evening after a flight west count on that evening', async () => {
    const services = await createConnectedServices();
    await syncRecords(services, buildHubRecord('steps', '2026-04-08 08:00'));
    services.clock.setTimeZone('America/New_York');
    services.clock.setNow('2026-04-08 22:00');

    await syncRecords(services, buildHubRecord('steps', '2026-04-08 20:00', {}, services.clock));

    expect(await loadValue(services, 'steps')).toBe(2000);
  });

  test.each([
    ['west', 'America/New_York', '2026-04-06 20:00', [2000, 1000]],
    ['east', 'Asia/Tokyo', '2026-04-07 05:00', [1000, 2000]],
  ])('of a past flight %s count exactly once', async (_, zone, arrivalTime, expectedTotals) => {
    const services = await createConnectedServices();
    const clockAbroad = new FakeClock(undefined, zone);

    await syncRecords(
      services,
      buildHubRecord('steps', '2026-04-06 08:00'),
      buildHubRecord('steps', arrivalTime, {}, clockAbroad),
      buildHubRecord('steps', '2026-04-07 12:00', {}, clockAbroad),
    );

    expect([
      await loadValue(services, 'steps', '2026-04-06'),
      await loadValue(services, 'steps', '2026-04-07'),
    ]).toEqual(expectedTotals);
  });

  test('of a 23-hour day exclude the first hour of the next', async () => {
    const services = await createConnectedServices();

    await syncRecords(
      services,
      buildHubRecord('steps', '2026-03-29 00:00'),
      buildHubRecord('steps', '2026-03-30 00:00'),
    );

    expect(await loadValue(services, 'steps', '2026-03-29')).toBe(1000);
  });
});

describe('sleep', () => {
  test("counts once over nested sessions and a second app's copy", async () => {
    const services = await createConnectedServices();
    const sessions = [80, 160, 240, 320, 400, 480].map((minutes) =>
      buildHubRecord('sleep', '2026-04-07 23:00', { minutes }),
    );

    await syncRecords(services, ...sessions, { ...sessions[5], id: 'ring', dataOrigin: OURA });

    expect(await loadValue(services, 'sleepMinutes')).toBe(480);
  });

  test('of an interrupted night sums its fragments without their awake stages', async () => {
    const services = await createConnectedServices();

    await syncRecords(
      services,
      buildStagedSleep('2026-04-07 21:30', [
        ['light', 287],
        ['awake', 20],
      ]),
      buildStagedSleep('2026-04-08 03:10', [
        ['awake', 11],
        ['deep', 255],
        ['awake', 5],
      ]),
    );

    expect(await loadValue(services, 'sleepMinutes')).toBe(578);
    expect(await loadValue(services, 'asleepMinutes')).toBe(542);
  });

  test('includes a first fragment that ends before midnight', async () => {
    const services = await createConnectedServices();

    await syncRecords(
      services,
      buildHubRecord('sleep', '2026-04-07 21:30', { minutes: 120 }),
      buildHubRecord('sleep', '2026-04-08 00:15', { minutes: 360 }),
    );

    expect(await loadValue(services, 'sleepMinutes')).toBe(480);
    expect(await loadValue(services, 'sleepMinutes', '2026-04-07')).toBeNull();
  });
});
