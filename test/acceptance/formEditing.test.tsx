import { screen } from '@testing-library/react-native';
import { listVitalSamples } from '../../src/db/queries/vitalSamples';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { openForm, saveForm } from '../helpers/formRoutes';
import {
  buildEntry,
  buildVitalSample,
  listStoredEntries,
  storeVitalSamples,
} from '../helpers/records';
import { pressByLabel, pressByTestId, renderApp, typeByTestId } from '../helpers/renderApp';

const US_UNITS = { weight: 'lb', temperature: '°F', glucose: 'mg/dL', volume: 'fl oz' } as const;

let services: TestServices;

function listStoredSamples() {
  const range = { startDate: '2026-04-01', endDate: '2026-04-30' };
  return services.database.runTransaction((transaction) => listVitalSamples(transaction, range));
}

describe('editing', () => {
  const editedAt = '2026-04-08T16:48:00.000Z';

  test.each([
    buildEntry('meal', '2026-04-01 08:00', {
      items: [{ name: 'Rye', portion: '1', kcal: 1.125 }],
      triggerTags: ['Seeds'],
      guidance: 'Fine.',
      source: 'voice',
    }),
    buildEntry('mood', '2026-04-01 08:00', { stress: 2, factors: ['exams'], source: 'file' }),
    buildEntry('sleep', '2026-04-01 23:07', { quality: 2 }),
    buildEntry('activity', '2026-04-01 08:00', { intensity: 'high', steps: 4000 }),
    buildEntry('gut', '2026-04-01 08:00', { pain: 0, note: 'After coffee' }),
    buildEntry('substance', '2026-04-01 08:00', { amount: 1.125 }),
    buildEntry('cycle', '2026-04-01 08:00', { flow: 3, symptoms: ['cramps'] }),
    buildEntry('weight', '2026-04-01 08:00', { valueKg: 64.2345678 }),
  ])('changes nothing in an untouched $type entry, also with US units', async (entry) => {
    services = await openForm(`/entry/${entry.id}`, [entry], {
      settings: { units: US_UNITS, cycleEnabled: true },
    });

    expect(await saveForm(services)).toEqual([{ ...entry, updatedAt: editedAt }]);
  });

  test('accepts a decimal comma', async () => {
    const weight = buildEntry('weight', '2026-04-07 07:00');
    services = await openForm(`/entry/${weight.id}`, [weight]);
    await typeByTestId('weight.value', '72,5');

    expect(await saveForm(services)).toMatchObject([{ id: weight.id, valueKg: 72.5 }]);
  });

  test('restores a deleted entry with Undo', async () => {
    const mood = buildEntry('mood', '2026-04-07 07:00');
    services = await openForm(`/entry/${mood.id}`, [mood]);
    await pressByTestId('form.delete');
    await pressByTestId('dialog.confirm');
    expect(await listStoredEntries(services)).toEqual([]);

    await pressByLabel('Undo');

    expect(await listStoredEntries(services)).toEqual([mood]);
  });

  test('shows an imported night without a way to save or delete it', async () => {
    const night = buildEntry('sleep', '2026-04-06 23:00', { source: 'import' });

    services = await openForm(`/entry/${night.id}`, [night]);

    expect(await screen.findByTestId('imported.source')).toBeOnTheScreen();
    expect(screen.queryByTestId(/^form\./)).toBeNull();
  });

  test('does not show a cycle entry while cycle tracking is off', async () => {
    const period = buildEntry('cycle', '2026-04-07 07:00');

    services = await openForm(`/entry/${period.id}`, [period]);

    expect(await screen.findByTestId('form.notFound')).toBeOnTheScreen();
  });

  test.each(['/entry/unknown', '/entry/new?type=unknown', '/entry/vital?id=unknown'])(
    'says that nothing is at %s',
    async (url) => {
      services = await openForm(url);

      expect(await screen.findByText("This entry isn't here")).toBeOnTheScreen();
    },
  );
});

describe('water and temperature', () => {
  test('saves a glass of water without any input', async () => {
    services = await openForm('/entry/vital?date=2026-04-07');

    await saveForm(services);

    expect(await listStoredSamples()).toMatchObject([
      { metric: 'hydration', value: 250, localDate: '2026-04-07', source: 'manual' },
    ]);
  });

  test('stores a temperature typed in °F as °C', async () => {
    services = await openForm('/entry/vital', [], { settings: { units: US_UNITS } });
    await pressByTestId('vital.metric.bodyTemp');
    await typeByTestId('vital.value', '98,6');

    await saveForm(services);

    expect(await listStoredSamples()).toMatchObject([
      { metric: 'bodyTemp', value: expect.closeTo(37) },
    ]);
  });

  describe('a stored temperature', () => {
    const sample = buildVitalSample('bodyTemp', '2026-04-07 07:00', 36.63, {
      source: 'file',
      externalId: 'drip:2026-04-07',
    });

    beforeEach(async () => {
      services = await createTestServices({ settings: { units: US_UNITS } });
      await storeVitalSamples(services, [sample]);
      await renderApp(services, `/entry/vital?id=${sample.id}`);
    });

    test('keeps its value if it is saved untouched in °F', async () => {
      await saveForm(services);

      expect(await listStoredSamples()).toEqual([
        { ...sample, updatedAt: services.clock.getNow().instant },
      ]);
    });

    test('is deleted after confirmation', async () => {
      await pressByTestId('form.delete');
      await pressByTestId('dialog.confirm');

      expect(await listStoredSamples()).toEqual([]);
    });
  });
});
