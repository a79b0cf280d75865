import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { listVitalSamples } from '../../src/db/queries/vitalSamples';
import type { Entry } from '../../src/domain/entries/entry';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from '../helpers/createTestServices';
import {
  buildEntry,
  buildVitalSample,
  listStoredEntries,
  storeEntries,
  storeVitalSamples,
} from '../helpers/records';
import {
  answerPicker,
  pressByLabel,
  pressByTestId,
  renderApp,
  typeByTestId,
} from '../helpers/renderApp';

const US_UNITS = { weight: 'lb', temperature: '°F', glucose: 'mg/dL', volume: 'fl oz' } as const;

let services: TestServices;

async function openRoute(url: string, entries: Entry[] = [], options?: TestServicesOptions) {
  services = await createTestServices(options);
  await storeEntries(services, entries);
  await renderApp(services, url);
}

async function saveForm() {
  await pressByTestId('form.save');
  return listStoredEntries(services);
}

function listStoredSamples() {
  const range = { startDate: '2026-04-01', endDate: '2026-04-30' };
  return services.database.runTransaction((transaction) => listVitalSamples(transaction, range));
}

describe('saving', () => {
  beforeEach(async () => {
    await openRoute('/entry/new?type=mood');
    await pressByTestId('mood.score.4');
  });

  test('stores only what the user chose', async () => {
    expect(await saveForm()).toMatchObject([
      {
        mood: 4,
        energy: null,
        stress: null,
        factors: [],
        note: null,
        source: 'manual',
        localDate: '2026-04-08',
      },
    ]);
  });

  test('stores a score from the slider, but not one that was cleared', async () => {
    fireEvent(screen.getByTestId('mood.energy'), 'valueChange', 3);
    await pressByTestId('mood.stress.2');
    await pressByTestId('mood.stress.clear');

    expect(await saveForm()).toMatchObject([{ energy: 3, stress: null }]);
  });

  test('stores a tag that was typed but not added', async () => {
    await pressByTestId('mood.factor.addOwn');
    await typeByTestId('mood.factor.ownText', ' Moving house ');

    expect(await saveForm()).toMatchObject([{ factors: ['Moving house'] }]);
  });

  test('creates one entry for a double tap', async () => {
    fireEvent.press(screen.getByTestId('form.save'));

    expect(await saveForm()).toHaveLength(1);
  });

  test('works offline', async () => {
    await act(async () => services.networkStatus.setValue(false));

    expect(await saveForm()).toHaveLength(1);
  });

  test('can be undone', async () => {
    await saveForm();

    await pressByLabel('Undo');

    expect(await listStoredEntries(services)).toEqual([]);
  });

  test('names the cause of a failed write, and keeps the input for a retry', async () => {
    await typeByTestId('form.note', 'Long day');
    services.sqlFaults.fault.setValue('failWrites');
    await saveForm();
    expect(screen.getByTestId('form.error')).toHaveTextContent(/storage is full/);

    services.sqlFaults.fault.setValue('none');

    expect(await saveForm()).toMatchObject([{ mood: 4, note: 'Long day' }]);
  });

  test('keeps the input if the user declines to discard it', async () => {
    await pressByLabel('Close');
    await pressByLabel('Keep editing');

    expect(screen.getByTestId('mood.score.4')).toBeChecked();
  });

  test('closes without saving if the user discards the input', async () => {
    await pressByLabel('Close');
    await pressByLabel('Discard');

    expect(screen).toHavePathname('/');
    expect(await listStoredEntries(services)).toEqual([]);
  });
});

test('closes an untouched form without a question', async () => {
  await openRoute('/entry/new?type=meal');

  await pressByLabel('Close');

  expect(screen).toHavePathname('/');
});

test('acceptance check 3: blocks a meal dated tomorrow', async () => {
  await openRoute('/entry/new?type=meal');
  await typeByTestId('meal.name', 'Pasta');
  await pressByTestId('form.time');
  await answerPicker(services, '2026-04-09');
  await answerPicker(services, '12:00');

  expect(await saveForm()).toEqual([]);
  expect(screen.getByText(/time is in the future/)).toBeOnTheScreen();
});

test('removes an error once another field resolves it', async () => {
  await openRoute('/entry/new?type=gut');
  await saveForm();
  expect(screen.getByText('Choose a type, bloating or pain.')).toBeOnTheScreen();

  await pressByTestId('gut.pain.0');

  expect(screen.queryByText('Choose a type, bloating or pain.')).toBeNull();
});

test('scrolls to the field with an error', async () => {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_parent, onSuccess) => onSuccess(0, 500, 0, 0));
  await openRoute('/entry/new?type=substance');
  await pressByTestId('substance.kind.other');

  await saveForm();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 484 }));
  jest.mocked(View.prototype.measureLayout).mockReset();
});

describe('defaults', () => {
  test('uses the past day that was shown', async () => {
    await openRoute('/entry/new?type=gut&date=2026-04-02');
    await pressByTestId('gut.bristol.4');

    expect(await saveForm()).toMatchObject([
      { localDate: '2026-04-02', startAt: '2026-04-02T16:48:00.000Z' },
    ]);
  });

  test('repeats the usual night without any input', async () => {
    await openRoute('/entry/new?type=sleep', [
      buildEntry('sleep', '2026-04-06 23:20', { durationMin: 430 }),
    ]);

    expect((await saveForm())[1]).toMatchObject({
      localDate: '2026-04-08',
      startAt: '2026-04-07T21:20:00.000Z',
      durationMin: 430,
    });
  });

  test('steps from the last weight', async () => {
    await openRoute('/entry/new?type=weight', [buildEntry('weight', '2026-04-07 07:00')]);
    await pressByTestId('weight.value.increase');

    expect((await saveForm())[1]).toMatchObject({ valueKg: 64.3 });
  });

  test("offers the user's own activity again, and replaces the preselected one", async () => {
    await openRoute('/entry/new?type=activity', [
      buildEntry('activity', '2026-04-06 17:00', { kind: 'Bouldering' }),
      buildEntry('activity', '2026-04-07 17:00', { kind: 'run', minutes: 45 }),
    ]);
    await pressByLabel('Bouldering');

    expect((await saveForm())[2]).toMatchObject({ kind: 'Bouldering', minutes: 45 });
  });

  test('steps a substance preset by whole servings', async () => {
    await openRoute('/entry/new?type=substance');
    await pressByLabel('Espresso');
    await pressByTestId('substance.amount.increase');

    expect(await saveForm()).toMatchObject([
      { kind: 'caffeine', name: 'Espresso', amount: 126, unit: 'mg' },
    ]);
  });

  test('uses the cycle event of the link', async () => {
    await openRoute('/entry/new?type=cycle&kind=periodEnd', [], {
      settings: { cycleEnabled: true },
    });

    expect(await saveForm()).toMatchObject([{ kind: 'periodEnd', flow: null }]);
  });
});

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
    await openRoute(`/entry/${entry.id}`, [entry], {
      settings: { units: US_UNITS, cycleEnabled: true },
    });

    expect(await saveForm()).toEqual([{ ...entry, updatedAt: editedAt }]);
  });

  test('accepts a decimal comma', async () => {
    const weight = buildEntry('weight', '2026-04-07 07:00');
    await openRoute(`/entry/${weight.id}`, [weight]);
    await typeByTestId('weight.value', '72,5');

    expect(await saveForm()).toMatchObject([{ id: weight.id, valueKg: 72.5 }]);
  });

  test('restores a deleted entry with Undo', async () => {
    const mood = buildEntry('mood', '2026-04-07 07:00');
    await openRoute(`/entry/${mood.id}`, [mood]);
    await pressByTestId('form.delete');
    await pressByTestId('dialog.confirm');
    expect(await listStoredEntries(services)).toEqual([]);

    await pressByLabel('Undo');

    expect(await listStoredEntries(services)).toEqual([mood]);
  });

  test('shows an imported night without a way to save or delete it', async () => {
    const night = buildEntry('sleep', '2026-04-06 23:00', { source: 'import' });

    await openRoute(`/entry/${night.id}`, [night]);

    expect(await screen.findByTestId('imported.source')).toBeOnTheScreen();
    expect(screen.queryByTestId(/^form\./)).toBeNull();
  });

  test('does not show a cycle entry while cycle tracking is off', async () => {
    const period = buildEntry('cycle', '2026-04-07 07:00');

    await openRoute(`/entry/${period.id}`, [period]);

    expect(await screen.findByTestId('form.notFound')).toBeOnTheScreen();
  });

  test.each(['/entry/unknown', '/entry/new?type=unknown', '/entry/vital?id=unknown'])(
    'says that nothing is at %s',
    async (url) => {
      await openRoute(url);

      expect(await screen.findByText("This entry isn't here")).toBeOnTheScreen();
    },
  );
});

describe('water and temperature', () => {
  test('saves a glass of water without any input', async () => {
    await openRoute('/entry/vital?date=2026-04-07');

    await saveForm();

    expect(await listStoredSamples()).toMatchObject([
      { metric: 'hydration', value: 250, localDate: '2026-04-07', source: 'manual' },
    ]);
  });

  test('stores a temperature typed in °F as °C', async () => {
    await openRoute('/entry/vital', [], { settings: { units: US_UNITS } });
    await pressByTestId('vital.metric.bodyTemp');
    await typeByTestId('vital.value', '98,6');

    await saveForm();

    expect(await listStoredSamples()).toMatchObject([
      { metric: 'bodyTemp', value: expect.closeTo(37) },
    ]);
  });

  describe('a stored temperature', () => {
    const sample = buildVitalSample('bodyTemp', '2026-04-07 07:00', 36.63);

    beforeEach(async () => {
      services = await createTestServices({ settings: { units: US_UNITS } });
      await storeVitalSamples(services, [sample]);
      await renderApp(services, `/entry/vital?id=${sample.id}`);
    });

    test('keeps its value if it is saved untouched in °F', async () => {
      await saveForm();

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
