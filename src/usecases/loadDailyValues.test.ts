import { createTestServices } from '../../test/helpers/createTestServices';
import { listFullScans, listQueryPlanSteps } from '../../test/helpers/queryPlans';
import {
  buildEntry,
  buildVitalSample,
  storeEntries,
  storeVitalSamples,
} from '../../test/helpers/records';
import { listMetricIds } from '../domain/metrics/dailyValues';
import { loadDailyValues } from './loadDailyValues';

const RANGE = { startDate: '2026-04-06', endDate: '2026-04-08' };
const IMPORTED = { source: 'import' } as const;

async function loadValues({ entries = [], samples = [], cycleEnabled = false }) {
  const services = await createTestServices({ settings: { cycleEnabled } });
  await storeEntries(services, entries);
  await storeVitalSamples(services, samples);
  return loadDailyValues(services, RANGE);
}

test('averages vitals, but sums water and steps', async () => {
  const { series } = await loadValues({
    samples: [
      buildVitalSample('hrv', '2026-04-06 03:00', 40, IMPORTED),
      buildVitalSample('hrv', '2026-04-06 04:00', 50, IMPORTED),
      buildVitalSample('hydration', '2026-04-07 09:00', 250),
      buildVitalSample('hydration', '2026-04-07 15:00', 500, IMPORTED),
      buildVitalSample('steps', '2026-04-08 00:00', 8140, IMPORTED),
    ],
  });
  expect(series).toEqual({
    hrv: [45, null, null],
    hydration: [null, 750, null],
    steps: [null, null, 8140],
  });
});

test('counts 0 on a user-entered day for totals that were logged before the range', async () => {
  const { series } = await loadValues({
    entries: [
      buildEntry('substance', '2019-01-01 08:00'),
      buildEntry('substance', '2019-01-01 09:00', { kind: 'other', name: 'Iron', unit: 'mg' }),
      buildEntry('substance', '2019-01-01 10:00', { kind: 'other', name: 'Zinc', unit: 'mg' }),
      buildEntry('activity', '2019-01-01 17:00'),
      buildEntry('weight', '2026-04-07 07:00'),
    ],
  });
  expect(series).toEqual({
    caffeineMg: [null, 0, null],
    'substance.iron': [null, 0, null],
    'substance.zinc': [null, 0, null],
    activityMinutes: [null, 0, null],
    weightKg: [null, 64.2, null],
  });
});

test('counts no 0 for a total that is first logged after the range', async () => {
  const { series } = await loadValues({
    entries: [
      buildEntry('weight', '2026-04-07 07:00'),
      buildEntry('substance', '2026-04-09 08:00'),
      buildEntry('activity', '2026-04-09 17:00'),
    ],
  });
  expect(Object.keys(series)).toEqual(['weightKg']);
});

test('treats a typed vital sample, and no imported one, as a user-entered record', async () => {
  const { series } = await loadValues({
    entries: [buildEntry('substance', '2026-04-01 08:00')],
    samples: [
      buildVitalSample('hydration', '2026-04-06 09:00', 250),
      buildVitalSample('hydration', '2026-04-07 09:00', 250, IMPORTED),
    ],
  });
  expect(series.caffeineMg).toEqual([0, null, null]);
});

test('leaves out hidden entries', async () => {
  const hidden = { ...IMPORTED, isHidden: true };
  const { series } = await loadValues({
    entries: [
      buildEntry('activity', '2026-04-01 17:00', hidden),
      buildEntry('sleep', '2026-04-06 23:00', hidden),
      buildEntry('weight', '2026-04-07 07:00'),
    ],
  });
  expect(Object.keys(series)).toEqual(['weightKg']);
});

test('joins the fragments of a night across both ends of the range', async () => {
  const { series } = await loadValues({
    entries: [
      buildEntry('sleep', '2026-04-05 21:30', { durationMin: 120 }),
      buildEntry('sleep', '2026-04-06 00:15', { durationMin: 360 }),
      buildEntry('sleep', '2026-04-08 21:30', { durationMin: 120 }),
      buildEntry('sleep', '2026-04-09 00:15', { durationMin: 360 }),
    ],
  });
  expect(series.sleepMinutes).toEqual([480, null, null]);
});

describe('cycle data', () => {
  const entries = [
    buildEntry('cycle', '2026-04-03 08:00'),
    buildEntry('cycle', '2026-04-06 08:00', { kind: 'symptom', symptoms: ['Cramps'] }),
  ];

  test('becomes phase and symptom series with cycle tracking on', async () => {
    const { series } = await loadValues({ entries, cycleEnabled: true });
    expect(series).toEqual({
      'phase.menstrual': [1, 1, 0],
      'phase.follicular': [0, 0, 1],
      'symptom.cramps': [1, null, null],
    });
  });

  test('is in no series with cycle tracking off', async () => {
    expect(listMetricIds(await loadValues({ entries }))).toEqual([]);
  });

  test('counts a symptom as absent only from the first logged period on', async () => {
    const { series } = await loadValues({
      entries: [
        buildEntry('weight', '2026-04-06 07:00'),
        buildEntry('cycle', '2026-04-07 08:00', { symptoms: ['cramps'] }),
        buildEntry('weight', '2026-04-08 07:00'),
      ],
      cycleEnabled: true,
    });
    expect(series['symptom.cramps']).toEqual([null, 1, 0]);
  });

  test('gives late days no phase', async () => {
    const lateCycle = [buildEntry('cycle', '2026-03-11 08:00')];
    const { series } = await loadValues({ entries: lateCycle, cycleEnabled: true });
    expect(series).toEqual({ 'phase.luteal': [1, 1, null] });
  });
});

describe('query plans', () => {
  test('scan no table', async () => {
    const services = await createTestServices({ settings: { cycleEnabled: true } });
    await storeEntries(services, [buildEntry('meal', '2026-04-07 08:00')]);
    expect(await listFullScans(services, () => loadDailyValues(services, RANGE))).toEqual([]);
  });

  test('read vitals and substance names from their indexes', async () => {
    const services = await createTestServices();
    const steps = await listQueryPlanSteps(services, () => loadDailyValues(services, RANGE));
    expect(steps).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/COVERING INDEX vital_samples_by_metric \(metric=\? AND local_date>/),
        expect.stringMatching(/INDEX user_entered_vital_samples \(local_date>/),
        expect.stringMatching(/INDEX substances_by_kind \(kind=\? AND name=\?\)/),
      ]),
    );
  });
});
