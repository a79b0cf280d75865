import fc from 'fast-check';
import { createTestServices, type TestServices } from '../../test/helpers/createTestServices';
import { buildEntry, storeEntries } from '../../test/helpers/records';
import { upsertCycleReview } from '../db/queries/cycles';
import { buildCycleHistory, findCycleToReview } from '../domain/cycle/cycleHistory';
import { getCycleStatus } from '../domain/cycle/cycleStatus';
import { addDays } from '../domain/dates/localDate';
import { loadCycleHistory } from './loadCycleHistory';

function loadHistoryOn({ database }: TestServices, date: string) {
  return database.runTransaction((transaction) =>
    loadCycleHistory(transaction, { startDate: date, endDate: date }),
  );
}

async function storeStarts(services: TestServices, dates: string[]) {
  const starts = dates.map((date) => buildEntry('cycle', `${date} 23:30`, {}, services.clock));
  await storeEntries(services, starts);
  return starts;
}

// Each second start is on the zone's DST transition.
describe.each([
  ['Europe/Berlin', '2026-03-29'],
  ['America/Los_Angeles', '2026-03-08'],
  ['Pacific/Auckland', '2026-09-27'],
])('in %s', (timeZone, startDate) => {
  const getDate = (dayOffset: number) => addDays(startDate, dayOffset);
  let services: TestServices;
  beforeEach(async () => {
    services = await createTestServices({ timeZone });
  });

  test('counts cycle days across a DST transition', async () => {
    await storeStarts(services, [-28, 0].map(getDate));
    const history = await loadHistoryOn(services, getDate(10));
    expect(getCycleStatus(history, getDate(10))?.cycleDay).toBe(11);
  });

  test('does not add the length of the period to the cycle', async () => {
    await storeStarts(services, [-28, 0].map(getDate));
    const end = buildEntry('cycle', `${getDate(-24)} 00:30`, { kind: 'periodEnd' }, services.clock);
    await storeEntries(services, [end]);
    expect((await loadHistoryOn(services, getDate(10))).at(-1)?.usualLengthDays).toBe(28);
  });

  test('treats starts two days apart as one period', async () => {
    await storeStarts(services, [-30, -28, 0].map(getDate));
    const history = await loadHistoryOn(services, getDate(10));
    expect(history.map(({ lengthDays }) => lengthDays)).toEqual([30, null]);
  });

  test('leaves a missed month out of the usual length once the user confirms it', async () => {
    await storeStarts(services, [-112, -84, -56, 0].map(getDate));
    expect(findCycleToReview(await loadHistoryOn(services, getDate(10)))?.lengthDays).toBe(56);

    await services.database.runTransaction((transaction) =>
      upsertCycleReview(transaction, {
        startDate: getDate(-56),
        lengthDays: 56,
        decision: 'missedPeriod',
        updatedAt: services.clock.getNow().instant,
      }),
    );
    expect((await loadHistoryOn(services, getDate(10))).at(-1)?.usualLengthDays).toBe(28);
  });

  test('keeps the cycle day after travel', async () => {
    await storeStarts(services, [startDate]);
    services.clock.setTimeZone('Asia/Tokyo');
    const history = await loadHistoryOn(services, getDate(10));
    expect(getCycleStatus(history, getDate(10))?.cycleDay).toBe(11);
  });
});

test('ignores a hidden start', async () => {
  const services = await createTestServices();
  const start = buildEntry('cycle', '2026-03-29 08:00');
  await storeEntries(services, [{ ...start, source: 'import', isHidden: true }]);
  expect(await loadHistoryOn(services, '2026-04-08')).toEqual([]);
});

test('reads five cycles of a ten-year log', async () => {
  const services = await createTestServices();
  const dates = Array.from({ length: 130 }, (_, index) => addDays('2026-03-29', -28 * index));
  await storeStarts(services, dates);
  expect(await loadHistoryOn(services, '2026-04-08')).toHaveLength(5);
});

test('gives the same status as the whole log', async () => {
  const gaps = fc.array(fc.constantFrom(2, 24, 28, 33, 60, 117), { maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(gaps, fc.nat(900), async (gapDays, dayOffset) => {
      const services = await createTestServices();
      const dates = gapDays.reduce(
        (all, gap) => [...all, addDays(all.at(-1)!, gap)],
        ['2020-01-01'],
      );
      const starts = await storeStarts(services, dates);
      const date = addDays('2020-01-01', dayOffset);
      expect(getCycleStatus(await loadHistoryOn(services, date), date)).toEqual(
        getCycleStatus(buildCycleHistory(starts), date),
      );
    }),
    { numRuns: 30 },
  );
});
