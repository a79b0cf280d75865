import { FakeClock, TEST_TIME_ZONES } from '../../../test/helpers/FakeClock';
import { buildEntry } from '../../../test/helpers/records';
import { addMinutes } from '../dates/zonedTime';
import { buildDailySleep } from './dailySleep';

/** Builds an imported session from consecutive stages, each given as [stage, minutes]. */
function buildStagedSession(startTime, stageLengths, dataOrigin = 'com.watch') {
  const durationMin = stageLengths.reduce((total, [, minutes]) => total + minutes, 0);
  const session = buildEntry('sleep', startTime, { durationMin, source: 'import', dataOrigin });
  let endAt = session.startAt;
  session.stages = stageLengths.map(([stage, minutes]) => {
    const startAt = endAt;
    endAt = addMinutes(startAt, minutes);
    return { stage, startAt, endAt };
  });
  return session;
}

const buildSession = (startTime, durationMin, quality = null) =>
  buildEntry('sleep', startTime, { durationMin, quality });
const getSleep = (sessions, date = '2026-04-08') => buildDailySleep(sessions).get(date);

test('counts nested copies of a night, and the copy of a second app, once', () => {
  const sleep = getSleep([
    ...[60, 120, 240, 360, 420, 480].map((minutes) =>
      buildStagedSession('2026-04-07 23:00', [
        ['awake', 10],
        ['light', minutes - 10],
      ]),
    ),
    buildStagedSession('2026-04-07 23:10', [['deep', 460]], 'com.ring'),
  ]);
  expect(sleep.periods).toHaveLength(1);
  expect(sleep.sleepMinutes).toBe(480);
  expect(sleep.stageMinutes).toEqual({ awake: 10, light: 470, deep: 0, rem: 0, asleep: 0 });
});

test('adds up the fragments of an interrupted night without their awake stages', () => {
  const sleep = getSleep([
    buildStagedSession('2026-04-07 22:00', [
      ['light', 287],
      ['awake', 20],
    ]),
    buildStagedSession('2026-04-08 03:40', [
      ['awake', 11],
      ['rem', 260],
    ]),
  ]);
  expect(sleep).toMatchObject({ sleepMinutes: 578, asleepMinutes: 547 });
});

test('dates a first fragment that ends before midnight by the end of the night', () => {
  const sleepByDate = buildDailySleep([
    buildSession('2026-04-07 21:30', 120),
    buildSession('2026-04-08 01:29', 300),
  ]);
  expect([...sleepByDate.keys()]).toEqual(['2026-04-08']);
  expect(sleepByDate.get('2026-04-08').sleepMinutes).toBe(420);
});

test('separates sessions that are two hours apart', () => {
  const sleepByDate = buildDailySleep([
    buildSession('2026-04-07 21:30', 120),
    buildSession('2026-04-08 01:30', 300),
  ]);
  expect([...sleepByDate.keys()]).toEqual(['2026-04-07', '2026-04-08']);
});

test('lists a nap separately and counts it toward the total', () => {
  const sleep = getSleep([
    buildSession('2026-04-08 14:00', 30),
    buildSession('2026-04-07 23:00', 420),
  ]);
  expect(sleep.periods.map((period) => period.isNap)).toEqual([false, true]);
  expect(sleep.sleepMinutes).toBe(450);
});

test('treats the daytime sleep of a night worker as a night', () => {
  expect(getSleep([buildSession('2026-04-08 08:30', 400)]).periods[0].isNap).toBe(false);
});

test("keeps a watch's stages when a longer typed night has none", () => {
  const sleep = getSleep([
    buildSession('2026-04-07 22:30', 510, 4),
    buildStagedSession('2026-04-07 23:00', [
      ['deep', 400],
      ['awake', 20],
    ]),
  ]);
  expect(sleep).toMatchObject({ sleepMinutes: 510, asleepMinutes: 490, quality: 4 });
});

test("does not report a nap's stages or rating as those of the night", () => {
  const nap = { ...buildStagedSession('2026-04-08 14:00', [['deep', 30]]), quality: 5 };
  const sleep = getSleep([buildSession('2026-04-07 23:00', 420), nap]);
  expect(sleep).toMatchObject({ stageMinutes: null, asleepMinutes: null, quality: null });
});

test.each(TEST_TIME_ZONES)('assigns a night to the date on which it ends in %s', (timeZone) => {
  const night = buildEntry('sleep', '2026-04-07 23:00', {}, new FakeClock(undefined, timeZone));
  expect([...buildDailySleep([night]).keys()]).toEqual(['2026-04-08']);
});
