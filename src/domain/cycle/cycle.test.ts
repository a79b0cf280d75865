import fc from 'fast-check';
import { addDays, listDates } from '../dates/localDate';
import {
  buildCycleHistory,
  findCycleToReview,
  predictNextPeriod,
  type CycleHistory,
} from './cycleHistory';
import type { CycleDecision, CycleReview } from './cycleReview';
import { getCycleStatus } from './cycleStatus';
import type { CycleEvent } from './periods';

const FIRST_DATE = '2026-03-01';

function buildEvent(dayOffset: number, fields: Partial<CycleEvent> = {}): CycleEvent {
  const localDate = addDays(FIRST_DATE, dayOffset);
  return { localDate, kind: 'periodStart', flow: null, source: 'manual', ...fields };
}

function buildStarts(...dayOffsets: number[]) {
  return dayOffsets.map((dayOffset) => buildEvent(dayOffset));
}

function buildReview(dayOffset: number, lengthDays: number, decision: CycleDecision): CycleReview {
  const startDate = addDays(FIRST_DATE, dayOffset);
  return { startDate, lengthDays, decision, updatedAt: '2026-09-01T10:00:00.000Z' };
}

/** Returns the first letter of the phase of each day from FIRST_DATE on. */
function getPhaseLetters(history: CycleHistory, dayCount: number) {
  return listDates({ startDate: FIRST_DATE, endDate: addDays(FIRST_DATE, dayCount - 1) })
    .map((date) => getCycleStatus(history, date)?.phase[0])
    .join('');
}

function getUsualLength(events: CycleEvent[], reviews?: CycleReview[]) {
  return buildCycleHistory(events, reviews).at(-1)?.usualLengthDays;
}

describe('cycle day', () => {
  test('is null before the first period', () => {
    expect(getCycleStatus(buildCycleHistory(buildStarts(1)), FIRST_DATE)).toBeNull();
  });

  test('is null with spotting only', () => {
    const history = buildCycleHistory([buildEvent(0, { kind: 'spotting', flow: 1 })]);
    expect(getCycleStatus(history, FIRST_DATE)).toBeNull();
  });

  test('stays between 1 and the length of a completed cycle', () => {
    const dayOffsets = fc.uniqueArray(fc.nat(400), { minLength: 1, maxLength: 20 });
    fc.assert(
      fc.property(dayOffsets, (offsets) => {
        const history = buildCycleHistory(buildStarts(...offsets.sort((a, b) => a - b)));
        for (const { period, lengthDays } of history) {
          expect(getCycleStatus(history, period.startDate)?.cycleDay).toBe(1);
          if (lengthDays === null) continue;
          const lastDate = addDays(period.startDate, lengthDays - 1);
          expect(getCycleStatus(history, lastDate)?.cycleDay).toBe(lengthDays);
          expect(lengthDays).toBeGreaterThan(10);
        }
      }),
    );
  });
});

describe('phases', () => {
  test('put day L − 14 in the ovulatory phase only', () => {
    const history = buildCycleHistory(buildStarts(0));
    expect(getPhaseLetters(history, 28)).toBe('mmmmmffffffffooollllllllllll');
  });

  test('use the actual length of a completed cycle', () => {
    const history = buildCycleHistory(buildStarts(0, 24));
    expect(getPhaseLetters(history, 24)).toBe('mmmmmffffooollllllllllll');
  });

  test('end the menstrual phase on the logged end', () => {
    const history = buildCycleHistory([buildEvent(0), buildEvent(2, { kind: 'periodEnd' })]);
    expect(getPhaseLetters(history, 6)).toBe('mmmfff');
  });

  test('give a long period precedence over the ovulatory phase', () => {
    const events = [buildEvent(0), buildEvent(7, { kind: 'periodEnd' }), buildEvent(21)];
    expect(getPhaseLetters(buildCycleHistory(events), 11)).toBe('mmmmmmmmoll');
  });

  test('extend a period with no logged end to its last day of bleeding', () => {
    const history = buildCycleHistory([buildEvent(0), buildEvent(6, { kind: 'symptom', flow: 2 })]);
    expect(getPhaseLetters(history, 9)).toBe('mmmmmmmff');
  });

  test('do not count spotting as bleeding', () => {
    const history = buildCycleHistory([buildEvent(0), buildEvent(6, { kind: 'symptom', flow: 1 })]);
    expect(getPhaseLetters(history, 7)).toBe('mmmmmff');
  });

  test('ignore the end of a later period whose start was not logged', () => {
    const history = buildCycleHistory([buildEvent(0), buildEvent(32, { kind: 'periodEnd' })]);
    expect(getPhaseLetters(history, 7)).toBe('mmmmmff');
  });

  test('stay luteal and count the late days after day L', () => {
    const history = buildCycleHistory(buildStarts(0));
    expect(getCycleStatus(history, '2026-03-28')).toMatchObject({ excessDayCount: 0 });
    expect(getCycleStatus(history, '2026-03-31')).toEqual({
      cycleDay: 31,
      phase: 'luteal',
      excessDayCount: 3,
    });
  });

  test('have no late days once the cycle completes', () => {
    const history = buildCycleHistory(buildStarts(0, 33));
    expect(getCycleStatus(history, '2026-03-31')).toMatchObject({ excessDayCount: 0 });
  });
});

describe('usual length', () => {
  test.each([
    ['is 28 with no completed cycle', [0], 28],
    ['is the rounded mean of the last three cycles', [0, 40, 69, 99, 129], 30],
    ['is at least 21', [0, 15], 21],
    ['is at most 45', [0, 60], 45],
    ['counts a gap of 90 days', [0, 90], 45],
    ['leaves out a gap of 91 days', [0, 30, 121], 30],
    ['treats starts 10 days apart as one period', [0, 10, 30], 30],
  ])('%s', (_title, dayOffsets, expectedLength) => {
    expect(getUsualLength(buildStarts(...dayOffsets))).toBe(expectedLength);
  });

  test('leaves out an excluded cycle and uses an earlier one', () => {
    const reviews = [buildReview(54, 40, 'excluded')];
    expect(getUsualLength(buildStarts(0, 24, 54, 94, 124), reviews)).toBe(28);
  });

  test('counts a cycle again once its missed period is logged', () => {
    const reviews = [buildReview(0, 60, 'missedPeriod')];
    expect(getUsualLength(buildStarts(0, 26, 60), reviews)).toBe(30);
  });
});

describe('period start', () => {
  test.each([
    ['later', [buildEvent(0, { source: 'import' }), buildEvent(2)], '2026-03-03'],
    ['earlier', [buildEvent(0), buildEvent(2, { source: 'import' })], '2026-03-01'],
  ])('is the user-entered one if it is %s than an imported one', (_title, events, expectedDate) => {
    expect(buildCycleHistory(events).map(({ period }) => period.startDate)).toEqual([expectedDate]);
  });
});

describe('next period', () => {
  test('is within 5 days of day 29 with no completed cycle', () => {
    const [cycle] = buildCycleHistory(buildStarts(0));
    expect(predictNextPeriod(cycle)).toEqual({ startDate: '2026-03-24', endDate: '2026-04-03' });
  });

  test('is within 4 days after a completed cycle', () => {
    const [, cycle] = buildCycleHistory(buildStarts(0, 28));
    expect(predictNextPeriod(cycle)).toEqual({ startDate: '2026-04-22', endDate: '2026-04-30' });
  });
});

describe('missed period question', () => {
  test('is not asked after 45 days', () => {
    expect(findCycleToReview(buildCycleHistory(buildStarts(0, 45)))).toBeNull();
  });

  test('is asked after 46 days', () => {
    expect(findCycleToReview(buildCycleHistory(buildStarts(0, 46)))?.lengthDays).toBe(46);
  });

  test('is not asked again after an answer', () => {
    const history = buildCycleHistory(buildStarts(0, 46), [buildReview(0, 46, 'included')]);
    expect(findCycleToReview(history)).toBeNull();
  });
});
