import fc from 'fast-check';
import { createFormContext } from '../../../test/helpers/createFormContext';
import { FakeClock, TEST_TIME_ZONES } from '../../../test/helpers/FakeClock';
import { buildEntry } from '../../../test/helpers/records';
import type { EntryOf } from '../entries/entry';
import { createSleepFormSchema, createSleepFormValues, getSleepDurationMin } from './sleepForm';
import { changeSleepTimes, getDefaultSleepTimes } from './sleepTimes';

const clock = new FakeClock();
const parseTimes = (start: string, end: string) => ({
  start: clock.parseTime(start),
  end: clock.parseTime(end),
});
const getTimesAt = (now: string, recentEntries: EntryOf<'sleep'>[] = []) =>
  getDefaultSleepTimes(createFormContext<'sleep'>({ recentEntries }, new FakeClock(now)));

test('defaults to 23:00 to 07:00 without history', () => {
  expect(getTimesAt('2026-04-08 18:48')).toEqual(
    parseTimes('2026-04-07 23:00', '2026-04-08 07:00'),
  );
});

test('defaults to the median night, ignoring a nap and an outlier', () => {
  const sessions = [
    buildEntry('sleep', '2026-04-07 14:00', { durationMin: 40 }),
    buildEntry('sleep', '2026-04-07 03:00', { durationMin: 480 }),
    buildEntry('sleep', '2026-04-06 00:30', { durationMin: 420 }),
    buildEntry('sleep', '2026-04-05 00:30', { durationMin: 420 }),
  ];

  expect(getTimesAt('2026-04-08 18:48', sessions)).toEqual(
    parseTimes('2026-04-08 00:30', '2026-04-08 07:30'),
  );
});

test('ends the default night now if the usual wake-up time is still to come', () => {
  expect(getTimesAt('2026-04-08 06:10')).toEqual(
    parseTimes('2026-04-07 23:00', '2026-04-08 06:10'),
  );
});

test('moves the bedtime to the date of waking when it is set after midnight', () => {
  const times = parseTimes('2026-04-07 23:00', '2026-04-08 07:00');

  expect(changeSleepTimes(times, { bedMinuteOfDay: 45 }, clock.getOffsetMinutes)).toEqual(
    parseTimes('2026-04-08 00:45', '2026-04-08 07:00'),
  );
});

test('measures elapsed time when the clocks go back', () => {
  const times = parseTimes('2026-04-07 23:00', '2026-04-08 07:00');

  const movedTimes = changeSleepTimes(times, { wakeDate: '2025-10-26' }, clock.getOffsetMinutes);

  expect(getSleepDurationMin(movedTimes)).toBe(540);
});

test.each(TEST_TIME_ZONES)('has valid defaults at any moment and for any habit in %s', (zone) => {
  const zoneClock = new FakeClock('2026-01-01 00:00', zone);
  const habitArbitrary = fc.record({
    hour: fc.nat(23),
    durationMin: fc.integer({ min: 180, max: 720 }),
  });
  fc.assert(
    fc.property(fc.nat(365 * 86_400), habitArbitrary, (elapsedSeconds, { hour, durationMin }) => {
      const startTime = `2025-12-30 ${String(hour).padStart(2, '0')}:00`;
      const recentEntries = [buildEntry('sleep', startTime, { durationMin }, zoneClock)];
      zoneClock.setNow('2026-01-01 00:00');
      zoneClock.advanceBy(elapsedSeconds * 1000);
      const context = createFormContext<'sleep'>({ recentEntries }, zoneClock);

      const result = createSleepFormSchema(context.now).safeParse(createSleepFormValues(context));

      expect(result.error).toBeUndefined();
    }),
  );
});
