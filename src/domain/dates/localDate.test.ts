import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getRangeEndingOn,
  getWeekdayIndex,
  listDates,
} from './localDate';

const anyDate = fc
  .date({ min: new Date('2012-01-01'), max: new Date('2040-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const anyDayCount = fc.integer({ min: -800, max: 800 });

test('addDays agrees with UTC arithmetic, whatever the zone of the runtime', () => {
  fc.assert(
    fc.property(anyDate, anyDayCount, (date, dayCount) => {
      const expected = new Date(Date.parse(date) + dayCount * 86_400_000).toISOString();
      expect(addDays(date, dayCount)).toBe(expected.slice(0, 10));
    }),
  );
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(anyDate, anyDayCount, (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test('a range of dayCount days lists that many distinct dates', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: 1, max: 400 }), (date, dayCount) => {
      expect(new Set(listDates(getRangeEndingOn(date, dayCount))).size).toBe(dayCount);
    }),
  );
});

test('a reversed range has no dates', () => {
  expect(listDates({ startDate: '2026-04-08', endDate: '2026-04-07' })).toEqual([]);
});

test('getWeekdayIndex counts from Sunday', () => {
  expect(getWeekdayIndex('2026-03-29')).toBe(0);
});
