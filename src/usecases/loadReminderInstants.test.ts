import fc from 'fast-check';
import { createTestServices } from '../../test/helpers/createTestServices';
import { FakeClock, TEST_TIME_ZONES } from '../../test/helpers/FakeClock';
import { listFullScans } from '../../test/helpers/queryPlans';
import {
  buildEntry,
  buildVitalSample,
  storeEntries,
  storeVitalSamples,
} from '../../test/helpers/records';
import { addDays, listDates } from '../domain/dates/localDate';
import { createZonedTime, getLocalDate, getMinuteOfDay } from '../domain/dates/zonedTime';
import { listReminderInstants, REMINDER_DAY_COUNT } from '../domain/reminders/reminders';
import { loadReminderInstants } from './loadReminderInstants';

const EIGHT_PM = 20 * 60;
const TODAY_AT_EIGHT = '2026-04-08T18:00:00.000Z';

test('skips a day that has only a typed vital sample', async () => {
  const services = await createTestServices();
  await storeVitalSamples(services, [buildVitalSample('hydration', '2026-04-08 09:00', 250)]);

  expect(await loadReminderInstants(services, EIGHT_PM)).not.toContain(TODAY_AT_EIGHT);
});

test('does not skip a day that has only Health Connect records', async () => {
  const services = await createTestServices();
  const imported = { source: 'import' } as const;
  await storeEntries(services, [buildEntry('activity', '2026-04-08 09:00', imported)]);
  await storeVitalSamples(services, [buildVitalSample('hrv', '2026-04-08 09:00', 50, imported)]);

  expect(await loadReminderInstants(services, EIGHT_PM)).toContain(TODAY_AT_EIGHT);
});

test("does not skip today for yesterday's entry", async () => {
  const services = await createTestServices();
  await storeEntries(services, [buildEntry('mood', '2026-04-07 23:59')]);

  expect(await loadReminderInstants(services, EIGHT_PM)).toContain(TODAY_AT_EIGHT);
});

test('reads through indexes only', async () => {
  const services = await createTestServices();

  expect(await listFullScans(services, () => loadReminderInstants(services, EIGHT_PM))).toEqual([]);
});

test.each(TEST_TIME_ZONES)('keeps the wall-clock time on every day in %s', (timeZone) => {
  const dayOfYear = fc.integer({ min: 0, max: 364 });
  // No transition skips a time from 04:00 on.
  const wallClockMinute = fc.integer({ min: 4 * 60, max: 1439 });
  fc.assert(
    fc.property(dayOfYear, wallClockMinute, (dayIndex, minuteOfDay) => {
      const today = addDays('2026-01-01', dayIndex);
      const { getNow, getOffsetMinutes } = new FakeClock(`${today} 00:30`, timeZone);
      const plan = { now: getNow(), minuteOfDay, isTodayLogged: false, getOffsetMinutes };

      const times = listReminderInstants(plan).map((instant) =>
        createZonedTime(Date.parse(instant), getOffsetMinutes),
      );

      const endDate = addDays(today, REMINDER_DAY_COUNT);
      expect(times.map(getLocalDate)).toEqual(listDates({ startDate: today, endDate }));
      expect(new Set(times.map(getMinuteOfDay))).toEqual(new Set([minuteOfDay]));
    }),
    { numRuns: 20 },
  );
});
