import fc from 'fast-check';
import { FakeClock, TEST_TIME_ZONES } from '../../../test/helpers/FakeClock';
import {
  createZonedTime,
  getLocalDate,
  getMinuteOfDay,
  isInFuture,
  resolveWallClockTime,
} from './zonedTime';

const anyEpochMs = fc
  .integer({ min: Date.parse('2020-01-01') / 60_000, max: Date.parse('2030-01-01') / 60_000 })
  .map((minuteCount) => minuteCount * 60_000);

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  const { getOffsetMinutes } = new FakeClock(undefined, timeZone);

  test('getLocalDate agrees with Intl', () => {
    const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
    fc.assert(
      fc.property(anyEpochMs, (epochMs) => {
        const time = createZonedTime(epochMs, getOffsetMinutes);
        expect(getLocalDate(time)).toBe(dateFormat.format(epochMs));
      }),
    );
  });

  test('an existing wall-clock time resolves to itself', () => {
    fc.assert(
      fc.property(anyEpochMs, (epochMs) => {
        const time = createZonedTime(epochMs, getOffsetMinutes);
        const wallClock = [getLocalDate(time), getMinuteOfDay(time)] as const;
        const resolved = resolveWallClockTime(...wallClock, getOffsetMinutes);
        expect([getLocalDate(resolved), getMinuteOfDay(resolved)]).toEqual(wallClock);
      }),
    );
  });
});

test('a time that DST skips moves forward by the gap', () => {
  const time = resolveWallClockTime('2026-03-29', 150, new FakeClock().getOffsetMinutes);
  expect(time).toEqual({ instant: '2026-03-29T01:30:00.000Z', offsetMinutes: 120 });
});

test('a time that DST repeats resolves to its first occurrence', () => {
  const time = resolveWallClockTime('2026-10-25', 150, new FakeClock().getOffsetMinutes);
  expect(time).toEqual({ instant: '2026-10-25T00:30:00.000Z', offsetMinutes: 120 });
});

test.each([
  ['2026-04-08T12:05:00.000Z', false],
  ['2026-04-08T12:05:01.000Z', true],
])('at 12:00, isInFuture(%s) is %s', (instant, expected) => {
  expect(isInFuture(instant, '2026-04-08T12:00:00.000Z')).toBe(expected);
});
