import { createRandom } from '../../../dev/demo/random';
import { buildEntry } from '../../../test/helpers/records';
import { addDays, getRangeEndingOn, listDates } from '../dates/localDate';
import { buildDailyValues } from '../metrics/buildDailyValues';
import { moveLateIntake } from './lateIntake';
import { findPatterns } from './scanPatterns';

function moveOnTwoDays(...entries) {
  const dailyValues = buildDailyValues({ range: getRangeEndingOn('2026-04-07', 2), entries });
  return Object.fromEntries(moveLateIntake(dailyValues, entries));
}

const buildCoffee = (time: string) => buildEntry('substance', time, { amount: 1 });
const buildSleep = (time: string, durationMin = 400) => buildEntry('sleep', time, { durationMin });

test('a coffee between midnight and bedtime is the last of the day before', () => {
  const coffees = ['2026-04-06 09:00', '2026-04-07 00:30'].map(buildCoffee);

  expect(moveOnTwoDays(...coffees, buildSleep('2026-04-07 01:00'))).toEqual({
    caffeineMg: [190, 0],
    lastCaffeineTime: [1470, null],
  });
});

test('a food after midnight moves, and the breakfast stays', () => {
  const series = moveOnTwoDays(
    buildEntry('meal', '2026-04-07 00:30', { name: 'Pizza' }),
    buildSleep('2026-04-07 01:00'),
    buildEntry('meal', '2026-04-07 09:00', { name: 'Toast' }),
  );

  expect(series).toMatchObject({ 'food.pizza': [1, 0], 'food.toast': [null, 1] });
});

test.each([
  ['no sleep', []],
  ['a night that began before it', [buildSleep('2026-04-06 23:00', 300)]],
  ['a nap', [buildSleep('2026-04-07 10:00', 60)]],
  ['an evening doze', [buildSleep('2026-04-07 21:00', 90)]],
  [
    'a second sleep of the same morning',
    [buildSleep('2026-04-06 22:00', 300), buildSleep('2026-04-07 07:00', 120)],
  ],
])('a coffee at 05:00 stays on its date with %s', (_, sleepEntries) => {
  expect(moveOnTwoDays(buildCoffee('2026-04-07 05:00'), ...sleepEntries)).toEqual({});
});

test('drinks after midnight are linked to the sleep that directly follows', () => {
  const random = createRandom(1);
  const range = getRangeEndingOn('2026-04-07', 60);
  const entries = listDates(range).flatMap((date) => {
    const durationMin = random.pickItem([430, 450, 470]);
    if (!random.sampleBoolean(0.3)) return buildSleep(`${addDays(date, -1)} 23:00`, durationMin);
    return [
      buildEntry('substance', `${date} 00:30`, { kind: 'alcohol', unit: 'drink', amount: 2 }),
      buildSleep(`${date} 01:30`, durationMin - 90),
    ];
  });

  const patterns = findPatterns({ dailyValues: buildDailyValues({ range, entries }), entries });

  expect(patterns).toMatchObject([
    { predictor: 'alcoholDrinks', outcome: 'sleepMinutes', lagDays: 1 },
  ]);
});
