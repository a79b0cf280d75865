import fc from 'fast-check';
import { groupIntervals, measureUnionMinutes, subtractIntervals } from './intervals';

const MINUTE_MS = 60_000;
const intervalArbitrary = fc
  .tuple(fc.nat(100), fc.nat(30))
  .map(([start, length]) => ({ startMs: start * MINUTE_MS, endMs: (start + length) * MINUTE_MS }));
const intervalsArbitrary = fc.array(intervalArbitrary);

const listMinutes = (intervals) =>
  intervals.flatMap(({ startMs, endMs }) =>
    Array.from(
      { length: (endMs - startMs) / MINUTE_MS },
      (_, index) => startMs / MINUTE_MS + index,
    ),
  );

test('measureUnionMinutes equals the number of distinct minutes', () => {
  fc.assert(
    fc.property(intervalsArbitrary, (intervals) => {
      expect(measureUnionMinutes(intervals)).toBe(new Set(listMinutes(intervals)).size);
    }),
  );
});

test('subtractIntervals keeps exactly the uncovered minutes', () => {
  fc.assert(
    fc.property(intervalArbitrary, intervalsArbitrary, (interval, covering) => {
      const coveredMinutes = new Set(listMinutes(covering));
      expect(listMinutes(subtractIntervals(interval, covering))).toEqual(
        listMinutes([interval]).filter((minute) => !coveredMinutes.has(minute)),
      );
    }),
  );
});

test('groupIntervals measures a gap from the latest end, not from the previous item', () => {
  const intervals = [
    { startMs: 0, endMs: 100 },
    { startMs: 10, endMs: 20 },
    { startMs: 105, endMs: 110 },
  ];
  expect(groupIntervals(intervals, 10)).toEqual([intervals]);
});
