import fc from 'fast-check';
import { addDays, getWeekdayIndex, listDates } from './localDate';
import { getMonthRange, listMonthWeeks } from './months';

test('steps from the end of a long month to a short one', () => {
  expect(getMonthRange('2028-03-31', -1)).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test('puts each date of a month once in the column of its weekday', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.nat(6), (dayOffset, firstWeekdayIndex) => {
      const month = getMonthRange(addDays('2020-01-01', dayOffset));
      const cells = listMonthWeeks(month, firstWeekdayIndex).flat();
      expect(cells.filter(Boolean)).toEqual(listDates(month));
      expect((cells.indexOf(month.startDate) + firstWeekdayIndex) % 7).toBe(
        getWeekdayIndex(month.startDate),
      );
    }),
  );
});
