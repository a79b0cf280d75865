import { buildEntry } from '../../../test/helpers/records';
import { buildDailyValues } from './buildDailyValues';
import { getSeries, listMetricIds, summarizeSeries } from './dailyValues';

const range = { startDate: '2026-04-06', endDate: '2026-04-08' };
const buildSeries = (...entries) => buildDailyValues({ range, entries }).series;
const buildItems = (...names) => names.map((name) => ({ name, portion: '', kcal: null }));
const buildWorkout = (startTime, minutes, source = 'manual') =>
  buildEntry('activity', startTime, { minutes, source });

describe('scores', () => {
  test('are daily means with gaps, and ignore scores that were not set', () => {
    const series = buildSeries(
      buildEntry('mood', '2026-04-06 09:00', { mood: 2, energy: 4 }),
      buildEntry('mood', '2026-04-06 20:00', { mood: 5 }),
    );
    expect(series).toEqual({ mood: [3.5, null, null], energy: [4, null, null] });
  });

  test("use the day's maximum for bloating and pain", () => {
    const series = buildSeries(
      buildEntry('gut', '2026-04-06 09:00', { bloating: 3, pain: 0 }),
      buildEntry('gut', '2026-04-06 20:00', { bloating: 1 }),
    );
    expect(series).toMatchObject({ bloating: [3, null, null], gutPain: [0, null, null] });
  });

  test('do not average Bristol types 1 and 7 to a normal day', () => {
    const series = buildSeries(
      buildEntry('gut', '2026-04-06 09:00', { bristol: 1 }),
      buildEntry('gut', '2026-04-06 20:00', { bristol: 7 }),
    );
    expect(series.bristolDeviation).toEqual([3, null, null]);
  });
});

describe('substances', () => {
  test('add cups and milligrams of caffeine, and keep the time of the last', () => {
    const series = buildSeries(
      buildEntry('substance', '2026-04-06 14:10', { amount: 63, unit: 'mg' }),
      buildEntry('substance', '2026-04-06 08:00', { amount: 2, unit: 'cup' }),
      buildEntry('weight', '2026-04-07 07:00'),
    );
    expect(series).toMatchObject({
      caffeineMg: [253, 0, null],
      lastCaffeineTime: [14 * 60 + 10, null, null],
    });
  });

  test('are null before their first record', () => {
    const series = buildSeries(
      buildEntry('weight', '2026-04-06 07:00'),
      buildEntry('substance', '2026-04-07 08:00'),
    );
    expect(series.caffeineMg).toEqual([null, 95, null]);
  });

  test('are null on a day with imported records only', () => {
    const series = buildSeries(
      buildEntry('substance', '2026-04-06 08:00'),
      buildEntry('weight', '2026-04-07 07:00', { source: 'import' }),
    );
    expect(series.caffeineMg).toEqual([95, null, null]);
  });

  test('with a name are counted in doses across spellings and units', () => {
    const kind = 'other';
    const series = buildSeries(
      buildEntry('substance', '2026-04-06 08:00', { kind, name: 'Iron', amount: 20, unit: 'mg' }),
      buildEntry('substance', '2026-04-06 20:00', {
        kind,
        name: ' IRON',
        amount: 2,
        unit: 'other',
      }),
    );
    expect(series).toEqual({ 'substance.iron': [3, null, null] });
  });
});

describe('tags and foods', () => {
  test('are 0 only on other days with a meal', () => {
    const series = buildSeries(
      buildEntry('meal', '2026-04-06 08:00'),
      buildEntry('meal', '2026-04-07 08:00', {
        items: buildItems('Onion'),
        triggerTags: ['dairy'],
      }),
      buildEntry('mood', '2026-04-08 08:00'),
    );
    expect(series).toMatchObject({ 'trigger.dairy': [0, 1, null], 'food.onion': [0, 1, null] });
  });

  test('mood factors are 0 only on other days with a mood', () => {
    const series = buildSeries(
      buildEntry('mood', '2026-04-06 08:00', { factors: ['Work'] }),
      buildEntry('mood', '2026-04-07 08:00'),
      buildEntry('meal', '2026-04-08 08:00'),
    );
    expect(series['factor.work']).toEqual([1, 0, null]);
  });

  test('merge the plural with the singular, and with the name of a meal without items', () => {
    const series = buildSeries(
      buildEntry('meal', '2026-04-06 08:00', { items: buildItems('Tomatoes ', 'tomato') }),
      buildEntry('meal', '2026-04-07 08:00', { name: 'Tomato' }),
    );
    expect(series['food.tomato']).toEqual([1, 1, null]);
  });

  test('can have the name of an Object property', () => {
    const entries = [buildEntry('mood', '2026-04-06 08:00', { factors: ['__proto__'] })];
    expect(listMetricIds(buildDailyValues({ range, entries }))).toEqual([
      'mood',
      'factor.__proto__',
    ]);
  });

  test('that never occur in the range read as 0 on days with a meal', () => {
    const entries = [buildEntry('meal', '2026-04-07 08:00')];
    expect(getSeries(buildDailyValues({ range, entries }), 'food.kale')).toEqual([null, 0, null]);
  });
});

describe('workouts', () => {
  test('count once where a typed and an imported one overlap', () => {
    const series = buildSeries(
      buildWorkout('2026-04-06 17:00', 45),
      buildWorkout('2026-04-06 17:05', 48, 'import'),
    );
    expect(series.activityMinutes[0]).toBe(53);
  });

  test('count once if two apps imported them', () => {
    const series = buildSeries(
      buildWorkout('2026-04-06 17:00', 30, 'import'),
      buildWorkout('2026-04-06 17:00', 30, 'import'),
    );
    expect(series.activityMinutes[0]).toBe(30);
  });

  test('count once across midnight', () => {
    const series = buildSeries(
      buildWorkout('2026-04-05 23:50', 40, 'import'),
      buildWorkout('2026-04-06 00:00', 30),
    );
    expect(series.activityMinutes[0]).toBe(0);
  });

  test('add up if both were typed with the same time', () => {
    const series = buildSeries(
      buildWorkout('2026-04-06 17:00', 30),
      buildWorkout('2026-04-06 17:00', 20),
    );
    expect(series.activityMinutes[0]).toBe(50);
  });
});

test('leaves the sleep stages null if the source only tells sleep from waking', () => {
  const night = buildEntry('sleep', '2026-04-05 23:00');
  night.stages = [{ stage: 'asleep', startAt: night.startAt, endAt: night.endAt }];
  expect(Object.keys(buildSeries(night))).toEqual([
    'sleepMinutes',
    'asleepMinutes',
    'awakeMinutes',
  ]);
});

test('lists no named substance that was only taken before the range', () => {
  const dailyValues = buildDailyValues({
    range,
    entries: [buildEntry('weight', '2026-04-07 07:00')],
    previouslyLoggedIds: ['substance.iron', 'caffeineMg'],
  });
  expect(listMetricIds(dailyValues)).toEqual(['caffeineMg', 'weightKg']);
});

test('summarizeSeries leaves gaps out of the mean, but not zeros', () => {
  expect(summarizeSeries([6, null, 0])).toEqual({ dayCount: 2, mean: 3, min: 0, max: 6 });
});
