import { screen } from '@testing-library/react-native';
import type { TestServices } from '../helpers/createTestServices';
import { openForm, saveForm } from '../helpers/formRoutes';
import { buildEntry } from '../helpers/records';
import { answerPicker, pressByLabel, pressByTestId, typeByTestId } from '../helpers/renderApp';

let services: TestServices;

test('uses the past day that was shown', async () => {
  services = await openForm('/entry/new?type=gut&date=2026-04-02');
  await pressByTestId('gut.bristol.4');

  expect(await saveForm(services)).toMatchObject([
    { localDate: '2026-04-02', startAt: '2026-04-02T16:48:00.000Z' },
  ]);
});

test('repeats the usual night without any input', async () => {
  services = await openForm('/entry/new?type=sleep', [
    buildEntry('sleep', '2026-04-06 23:20', { durationMin: 430 }),
  ]);

  expect((await saveForm(services))[1]).toMatchObject({
    localDate: '2026-04-08',
    startAt: '2026-04-07T21:20:00.000Z',
    durationMin: 430,
  });
});

test('steps from the last weight', async () => {
  services = await openForm('/entry/new?type=weight', [buildEntry('weight', '2026-04-07 07:00')]);
  await pressByTestId('weight.value.increase');

  expect((await saveForm(services))[1]).toMatchObject({ valueKg: 64.3 });
});

test("offers the user's own activity again, and replaces the preselected one", async () => {
  services = await openForm('/entry/new?type=activity', [
    buildEntry('activity', '2026-04-06 17:00', { kind: 'Bouldering' }),
    buildEntry('activity', '2026-04-07 17:00', { kind: 'run', minutes: 45 }),
  ]);
  await pressByLabel('Bouldering');

  expect((await saveForm(services))[2]).toMatchObject({ kind: 'Bouldering', minutes: 45 });
});

test('steps a substance preset by whole servings', async () => {
  services = await openForm('/entry/new?type=substance');
  await pressByLabel('Espresso');
  await pressByTestId('substance.amount.increase');

  expect(await saveForm(services)).toMatchObject([
    { kind: 'caffeine', name: 'Espresso', amount: 126, unit: 'mg' },
  ]);
});

describe('activity', () => {
  beforeEach(async () => {
    services = await openForm('/entry/new?type=activity');
    await pressByLabel('Run');
  });

  test("ends now, so that it overlaps a wearable's copy", async () => {
    await pressByTestId('activity.preset.45');

    expect(screen.getByTestId('activity.times')).toHaveTextContent('18:03 to 18:48');
    expect(await saveForm(services)).toMatchObject([{ startAt: '2026-04-08T16:03:00.000Z' }]);
  });

  test('starts no earlier than midnight', async () => {
    await typeByTestId('activity.minutes', '1200');

    expect(await saveForm(services)).toMatchObject([{ startAt: '2026-04-07T22:00:00.000Z' }]);
  });

  test('keeps a start that the user picked', async () => {
    await pressByTestId('form.time');
    await answerPicker(services, '07:00');
    await pressByTestId('activity.preset.45');

    expect(await saveForm(services)).toMatchObject([{ startAt: '2026-04-08T05:00:00.000Z' }]);
  });
});

describe('meal type', () => {
  beforeEach(async () => {
    services = await openForm('/entry/new?type=meal');
    await typeByTestId('meal.name', 'Oats');
  });

  test('follows the time', async () => {
    await pressByTestId('form.time');
    await answerPicker(services, '08:00');

    expect(await saveForm(services)).toMatchObject([{ mealType: 'breakfast' }]);
  });

  test('stays as the user chose it', async () => {
    await pressByTestId('meal.type.snack');
    await pressByTestId('form.time');
    await answerPicker(services, '08:00');

    expect(await saveForm(services)).toMatchObject([{ mealType: 'snack' }]);
  });
});

describe('cycle event', () => {
  const options = { settings: { cycleEnabled: true } };

  test.each([
    ['2026-03-15', 'cycle.symptom.cramps', 'symptom'],
    ['2026-03-15', 'cycle.flow.1', 'symptom'],
    ['2026-03-15', 'cycle.flow.3', 'periodStart'],
    ['2026-04-06', 'cycle.flow.3', 'symptom'],
  ])('after a period start on %s, %s is saved as %s', async (startDate, testId, expected) => {
    const periodStart = buildEntry('cycle', `${startDate} 08:00`);
    services = await openForm('/entry/new?type=cycle', [periodStart], options);
    await pressByTestId(testId);

    expect((await saveForm(services))[1]).toMatchObject({ kind: expected });
  });

  test('stays as the user chose it', async () => {
    services = await openForm('/entry/new?type=cycle', [], options);
    await pressByTestId('cycle.kind.periodEnd');
    await pressByTestId('cycle.flow.2');

    expect(await saveForm(services)).toMatchObject([{ kind: 'periodEnd' }]);
  });

  test('is the one that the link names', async () => {
    services = await openForm('/entry/new?type=cycle&kind=periodEnd', [], options);

    expect(await saveForm(services)).toMatchObject([{ kind: 'periodEnd', flow: null }]);
  });
});
