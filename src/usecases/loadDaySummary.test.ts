import { generateLog } from '../../dev/demo/generateLog';
import { storeRecords } from '../../dev/demo/storeRecords';
import { createTestServices } from '../../test/helpers/createTestServices';
import { listFullScans, listQueryPlanSteps } from '../../test/helpers/queryPlans';
import {
  buildEntry,
  buildVitalSample,
  storeEntries,
  storeVitalSamples,
} from '../../test/helpers/records';
import { TEST_FORMATTER } from '../../test/helpers/testLocale';
import { ENTRY_TYPES, type EntryType } from '../domain/dimensions';
import type { Entry } from '../domain/entries/entry';
import { joinMetricText } from '../domain/metrics/formatMetric';
import { getDayValue } from '../domain/today/daySummary';
import { describeTile } from '../domain/today/describeTile';
import { listRingMarks } from '../domain/today/ringMarks';
import type { VitalSample } from '../domain/vitals/vitalSample';
import { loadDayDetail, loadDaySummary } from './loadDaySummary';
import { loadLogAgain } from './loadLogAgain';

const TODAY = '2026-04-08';

async function loadDay(entries: Entry[], samples: VitalSample[] = [], cycleEnabled = true) {
  const services = await createTestServices({ settings: { cycleEnabled } });
  await storeEntries(services, entries);
  await storeVitalSamples(services, samples);
  return loadDaySummary(services, TODAY);
}

async function readTile(type: EntryType, entries: Entry[], samples: VitalSample[] = []) {
  const text = describeTile(type, await loadDay(entries, samples), TEST_FORMATTER);
  return text && [joinMetricText(text), text.detail, text.extraDetail].filter(Boolean);
}

async function createFilledServices() {
  const services = await createTestServices({ settings: { cycleEnabled: true } });
  const days = generateLog({ seed: 1, clock: services.clock, dayCount: 40, glucoseDayCount: 2 });
  await storeRecords(services.database, days);
  return services;
}

describe('tiles', () => {
  test('sleep counts a fragment that ended before midnight, and a nap', async () => {
    const sessions = [
      buildEntry('sleep', '2026-04-07 22:00', { durationMin: 90 }),
      buildEntry('sleep', `${TODAY} 00:00`, { durationMin: 360 }),
      buildEntry('sleep', `${TODAY} 14:00`, { durationMin: 20 }),
    ];
    expect(await readTile('sleep', sessions)).toEqual(['7 h 50 m', '22:00 to 06:00 · 1 nap']);
  });

  test('sleep shows the time asleep beneath the total', async () => {
    const night = buildEntry('sleep', `${TODAY} 00:00`, { durationMin: 430 });
    night.stages = [
      { stage: 'awake', startAt: night.startAt, endAt: '2026-04-07T22:20:00.000Z' },
      { stage: 'light', startAt: '2026-04-07T22:20:00.000Z', endAt: night.endAt! },
    ];
    expect(await readTile('sleep', [night])).toEqual(['7 h 10 m', '6 h 50 m asleep']);
  });

  test('sleep shows the shares of deep and REM sleep in the time with stages', async () => {
    const night = buildEntry('sleep', `${TODAY} 00:00`, { durationMin: 480 });
    night.stages = [
      { stage: 'deep', startAt: night.startAt, endAt: '2026-04-07T23:00:00.000Z' },
      { stage: 'rem', startAt: '2026-04-07T23:00:00.000Z', endAt: '2026-04-08T02:00:00.000Z' },
    ];
    expect(await readTile('sleep', [night])).toContain('Deep 25% · REM 75%');
  });

  test('sleep does not show the times of one part for a total of two', async () => {
    const sessions = ['00:00', '06:00'].map((time) =>
      buildEntry('sleep', `${TODAY} ${time}`, { durationMin: 200 }),
    );
    expect(await readTile('sleep', sessions)).toEqual(['6 h 40 m', 'In 2 parts']);
  });

  test('activity shows a long workout in hours, like its entry and Trends', async () => {
    const hike = buildEntry('activity', `${TODAY} 09:00`, { kind: 'hike', minutes: 135 });
    expect(await readTile('activity', [hike])).toEqual(['2 h 15 m', 'Hike']);
  });

  test('mood shows the mean of the day', async () => {
    const moods = [2, 5].map((mood) => buildEntry('mood', `${TODAY} 09:00`, { mood }));
    expect(await readTile('mood', moods)).toEqual(['3.5 Good', 'Average of 2']);
  });

  test('activity shows steps on a day without a workout', async () => {
    const steps = buildVitalSample('steps', `${TODAY} 00:00`, 9214);
    expect(await readTile('activity', [], [steps])).toEqual(['9,214 steps', 'No workout']);
  });

  test('gut shows the latest type and the worst symptoms', async () => {
    const checks = [
      buildEntry('gut', `${TODAY} 08:00`, { bristol: 1, bloating: 2 }),
      buildEntry('gut', `${TODAY} 12:00`, { bristol: 7, bloating: 0 }),
      buildEntry('gut', `${TODAY} 16:00`, { bristol: null, pain: 0 }),
    ];
    expect(await readTile('gut', checks)).toEqual(['Type 7', 'Moderate bloating · No pain']);
  });

  test('substances marks caffeine from cups as an estimate', async () => {
    const coffees = ['08:00', '14:10'].map((time) => buildEntry('substance', `${TODAY} ${time}`));
    expect(await readTile('substance', coffees)).toEqual(['≈190 mg', 'Caffeine, last at 14:10']);
  });

  test('substances says which substance its amount and time belong to', async () => {
    const doses = [
      buildEntry('substance', `${TODAY} 08:00`),
      buildEntry('substance', `${TODAY} 18:00`, { kind: 'alcohol', unit: 'drink' }),
    ];
    expect(await readTile('substance', doses)).toEqual([
      '≈95 mg',
      'Caffeine, last at 08:00',
      'Also: Alcohol',
    ]);
  });

  test('substances names a medication', async () => {
    const dose = buildEntry('substance', `${TODAY} 08:00`, {
      kind: 'other',
      name: 'Iron',
      unit: 'mg',
    });
    expect(await readTile('substance', [dose])).toEqual(['1 dose', 'Iron, last at 08:00']);
  });

  test('substances is empty on a day with other entries only', async () => {
    const entries = [
      buildEntry('substance', '2026-04-07 08:00'),
      buildEntry('mood', `${TODAY} 08:00`),
    ];
    expect(await readTile('substance', entries)).toBeNull();
  });

  test.each([
    [64.5, '0.3 kg down in 9 days'],
    [64.21, 'No change in 9 days'],
  ])('weight compares with an earlier %s kg', async (valueKg, expectedDetail) => {
    const weights = [
      buildEntry('weight', '2026-03-30 07:00', { valueKg }),
      buildEntry('weight', `${TODAY} 07:00`),
    ];
    expect(await readTile('weight', weights)).toEqual(['64.2 kg', expectedDetail]);
  });

  test('weight does not give a time to the mean of two weigh-ins', async () => {
    const weights = [64, 65].map((valueKg) => buildEntry('weight', `${TODAY} 07:00`, { valueKg }));
    expect(await readTile('weight', weights)).toEqual(['64.5 kg', 'Average of 2']);
  });

  test.each([
    ['2026-03-12', ['Day 28', 'Luteal (estimated)']],
    ['2026-03-11', ['Day 29', 'Luteal (estimated)', 'Period is due']],
    ['2026-03-08', ['Day 32', 'Luteal (estimated)', '3 days later than usual']],
  ])(
    'cycle counts lateness from the predicted day, after a start on %s',
    async (date, expectedLines) => {
      expect(await readTile('cycle', [buildEntry('cycle', `${date} 08:00`)])).toEqual(
        expectedLines,
      );
    },
  );

  test('agree with the complete daily values of the day detail', async () => {
    const services = await createFilledServices();
    const days = [await loadDaySummary(services, TODAY), await loadDayDetail(services, TODAY)];
    const [tiles, details] = days.map((day) =>
      ENTRY_TYPES.map((type) => describeTile(type, day, TEST_FORMATTER)),
    );
    expect(tiles).toEqual(details);
  });
});

test('takes the latest reading of a vital, and the total of water', async () => {
  const day = await loadDay(
    [],
    [
      buildVitalSample('hrv', `${TODAY} 06:00`, 52),
      buildVitalSample('hrv', `${TODAY} 03:00`, 70),
      buildVitalSample('rhr', '2026-04-07 23:59', 60),
      buildVitalSample('hydration', `${TODAY} 09:00`, 250),
      buildVitalSample('hydration', `${TODAY} 15:00`, 500),
    ],
  );
  expect([day.latestVitals.hrv, day.latestVitals.rhr]).toEqual([52, undefined]);
  expect(getDayValue(day, 'hydration')).toBe(750);
});

test('draws sleep and workouts as arcs, and other entries as dots', async () => {
  const day = await loadDay([
    buildEntry('sleep', '2026-04-07 23:00'),
    buildEntry('meal', `${TODAY} 08:00`),
    buildEntry('activity', `${TODAY} 17:00`),
  ]);
  expect(listRingMarks(day)).toEqual([
    { type: 'sleep', startMinute: 1380, spanMinutes: 480 },
    { type: 'activity', startMinute: 1020, spanMinutes: 30 },
    { type: 'meal', startMinute: 480, spanMinutes: 0 },
  ]);
});

test('draws typed water as a dot, and no reading from a wearable', async () => {
  const samples = [
    buildVitalSample('hydration', `${TODAY} 09:00`, 250),
    buildVitalSample('hrv', `${TODAY} 03:00`, 50, { source: 'import' }),
  ];
  expect(listRingMarks(await loadDay([], samples))).toEqual([
    { type: 'vitals', startMinute: 540, spanMinutes: 0 },
  ]);
});

test('marks the dates with a visible entry or a vital sample', async () => {
  const hiddenEntry = { ...buildEntry('activity', '2026-04-04 08:00'), isHidden: true };
  const day = await loadDay(
    [buildEntry('meal', '2026-04-03 08:00'), hiddenEntry],
    [buildVitalSample('hrv', '2026-04-05 03:00', 50)],
  );
  expect(day.loggedDates).toEqual(['2026-04-03', '2026-04-05']);
});

test('holds no cycle data with cycle tracking off', async () => {
  const day = await loadDay([buildEntry('cycle', `${TODAY} 08:00`)], [], false);
  expect(day).toMatchObject({ entries: [], cycleHistory: null, loggedDates: [] });
  expect(day.recentValues.series).toEqual({});
});

test('still suggests habits after a year without logging', async () => {
  const services = await createTestServices();
  await storeEntries(services, [buildEntry('meal', '2025-04-01 08:00')]);
  expect(await loadLogAgain(services, TODAY)).toMatchObject([{ template: { name: 'Toast' } }]);
});

describe.each([
  ['Today', loadDaySummary],
  ['Log again', loadLogAgain],
])('the queries of %s', (_title, loadData) => {
  test('scan no table', async () => {
    const services = await createFilledServices();
    expect(await listFullScans(services, () => loadData(services, TODAY))).toEqual([]);
  });

  test('bound every search of entries and samples by date', async () => {
    const services = await createFilledServices();
    const steps = await listQueryPlanSteps(services, () => loadData(services, TODAY));
    const searches = steps.filter((step) => /^SEARCH (entries|vital_samples) /.test(step));
    expect(searches).not.toEqual([]);
    expect(searches.filter((step) => !step.includes('local_date'))).toEqual([]);
  });
});
