import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { addMinutes } from '../../src/domain/dates/zonedTime';
import { HEALTH_TYPES } from '../../src/domain/health/healthTypes';
import { HUB_STORE_URL } from '../../src/services/healthHub/healthHub';
import { createTestServices } from '../helpers/createTestServices';
import {
  buildHubRecord,
  createConnectedServices,
  listStoredCopies,
  OURA,
} from '../helpers/hubRecords';
import { buildVitalSample, listStoredEntries, storeVitalSamples } from '../helpers/records';
import {
  changeAppState,
  flushPendingWork,
  pressByLabel,
  pressByTestId,
  renderApp,
} from '../helpers/renderApp';

const NIGHT = buildHubRecord('sleep', '2026-04-07 23:00', { id: 'night', minutes: 430 });
const HRV = buildHubRecord('hrv', '2026-04-08 06:10', { value: 52, dataOrigin: OURA });

async function navigateTo(path: string) {
  act(() => router.navigate(path));
  await flushPendingWork();
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushPendingWork();
}

async function renderWithRecords(records, path: string) {
  const services = await createConnectedServices();
  services.healthHub.upsertRecords(records);
  await renderApp(services);
  await navigateTo(path);
  return services;
}

test('acceptance check 4: Sync now imports sleep and HRV, and again adds no duplicates', async () => {
  const services = await createConnectedServices();
  await renderApp(services, '/settings');
  services.healthHub.upsertRecords([NIGHT, HRV]);

  await pressByTestId('settings.syncNow');
  await pressByTestId('settings.syncNow');
  await pressByTestId('header.back');

  expect(await screen.findByTestId('today.tile.sleep')).toHaveTextContent(/7 h 10 m/);
  expect(screen.getByTestId('today.tile.vitals')).toHaveTextContent(/52 ms/);
  expect(await listStoredCopies(services)).toHaveLength(2);
});

test.each(['unavailable', 'updateRequired'])(
  'acceptance check 5: with Health Connect %s, the store is offered and logging works',
  async (status) => {
    const services = await createTestServices();
    services.healthHub.status.setValue(status);
    await renderApp(services, '/settings/health');

    await screen.findByText('Install or update Health Connect to import wearable data');
    await pressByTestId('health.openStore');
    await navigateTo('/entry/new?type=activity');
    await pressByLabel('Walk');
    await pressByTestId('form.save');

    expect(services.externalApps.openedUrls).toEqual([HUB_STORE_URL]);
    expect(await listStoredEntries(services)).toMatchObject([{ kind: 'walk', source: 'manual' }]);
  },
);

describe('a sync runs', () => {
  test.each([
    ['on resume', () => changeAppState('active')],
    ['on pull-to-refresh', pullToRefresh],
  ])('%s', async (_, startSync) => {
    const services = await renderWithRecords([], '/');
    services.healthHub.upsertRecords([NIGHT]);

    await startSync();

    expect(await screen.findByText('7 h 10 m')).toBeOnTheScreen();
  });

  test('on launch, and Today shows the progress of the first one', async () => {
    const services = await createConnectedServices();
    services.healthHub.upsertRecords([NIGHT]);
    services.healthHub.fault.setValue('stall');
    await renderApp(services);
    expect(await screen.findByTestId('today.healthProgress')).toHaveTextContent(/sleep/);

    await act(async () => services.healthHub.fault.setValue('none'));

    expect(await screen.findByText('7 h 10 m')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  async function renderOnboarding(dialogAnswer = 'allowAll') {
    const services = await createTestServices({ settings: { onboarded: false } });
    services.healthHub.dialogAnswer.setValue(dialogAnswer);
    services.healthHub.upsertRecords([NIGHT, HRV]);
    await renderApp(services, '/onboarding/health');
    return services;
  }

  test('requests only the chosen types, then opens Today with their records', async () => {
    const services = await renderOnboarding();

    await pressByTestId('health.type.hrv');
    await pressByTestId('health.connect');

    expect(await screen.findByText('7 h 10 m')).toBeOnTheScreen();
    expect(services.healthHub.grantedTypes.getValue()).toEqual(
      HEALTH_TYPES.filter((type) => type !== 'hrv' && type !== 'period'),
    );
  });

  test("links to Health Connect's settings when the request grants nothing", async () => {
    const services = await renderOnboarding('deny');

    await pressByTestId('health.connect');
    await pressByTestId('health.denied.openSettings');

    expect(services.healthHub.settingsOpenCount).toBe(1);
  });

  test('leads to a banner on Today after a refusal, which stays dismissed', async () => {
    await renderOnboarding('deny');
    await pressByTestId('health.connect');
    await pressByTestId('health.skip');

    fireEvent.press(
      within(await screen.findByTestId('today.healthBanner')).getByLabelText('Dismiss'),
    );
    await changeAppState('active');

    expect(screen.queryByTestId('today.healthBanner')).toBeNull();
  });

  test('reaches the privacy policy', async () => {
    await renderOnboarding();

    await pressByTestId('settings.privacy');

    expect(screen).toHavePathname('/settings/privacy');
  });
});

describe('the Health Connect screen', () => {
  test('shows the last sync, and the source and latest record of each type', async () => {
    await renderWithRecords([HRV], '/settings/health');

    expect(await screen.findByText('Oura · Today, 06:10')).toBeOnTheScreen();
    expect(screen.getByTestId('health.status')).toHaveTextContent(/Last sync: Today, 18:48/);
    expect(screen.getByTestId('health.type.sleep')).toHaveTextContent(/No app has shared this/);
  });

  test('names the cause of a failed sync', async () => {
    const services = await renderWithRecords([], '/settings/health');
    services.healthHub.fault.setValue('quota');

    await pressByTestId('health.syncNow');

    expect(screen.getByTestId('health.status')).toHaveTextContent(/limiting reads/);
  });

  test('stops importing a type that is turned off', async () => {
    const services = await renderWithRecords([], '/settings/health');
    services.healthHub.upsertRecords([NIGHT, HRV]);

    await pressByTestId('health.type.hrv');

    expect(await listStoredCopies(services)).toMatchObject([{ type: 'sleep' }]);
  });

  test('turns a refused type on once it is allowed in Health Connect', async () => {
    const services = await createConnectedServices({ types: ['sleep'] });
    services.healthHub.dialogAnswer.setValue('deny');
    await renderApp(services, '/settings/health');
    await pressByTestId('health.type.hrv');
    await pressByTestId('health.refused.openSettings');
    expect(screen.getByTestId('health.type.hrv')).not.toBeChecked();

    services.healthHub.grantTypes(['hrv']);
    await changeAppState('active');

    expect(screen.getByTestId('health.type.hrv')).toBeChecked();
  });

  test('imports older history', async () => {
    const oldWeight = buildHubRecord('weight', '2025-06-01 07:00');
    const services = await renderWithRecords([oldWeight], '/settings/health');

    await pressByTestId('health.history');
    await pressByTestId('health.history.import');

    expect(await listStoredCopies(services)).toMatchObject([{ localDate: '2025-06-01' }]);
  });

  test('keeps the imported records after disconnecting', async () => {
    const services = await renderWithRecords([NIGHT], '/settings/health');

    await pressByTestId('health.disconnect');
    await pressByTestId('health.disconnect.confirm');

    expect(screen.getByTestId('health.connect')).toBeOnTheScreen();
    expect(await listStoredCopies(services)).toHaveLength(1);
  });
});

describe('an imported night', () => {
  test('opens read-only with its source', async () => {
    await renderWithRecords([NIGHT], '/entry/hub:night');

    expect(await screen.findByTestId('imported.source')).toHaveTextContent('From Fitbit');
    expect(screen.queryByTestId('form.save')).toBeNull();
  });

  test('shows its time asleep without the awake stages', async () => {
    const startAt = NIGHT.start.instant;
    const stages = [{ stage: 'awake', startAt, endAt: addMinutes(startAt, 25) }];
    await renderWithRecords([{ ...NIGHT, stages }], '/entry/hub:night');

    expect(await screen.findByTestId('imported.screen')).toHaveTextContent(/6 h 45 m asleep/);
  });

  test('can be rated', async () => {
    const services = await renderWithRecords([NIGHT], '/entry/hub:night');

    await pressByTestId('imported.quality.4');

    expect(await listStoredEntries(services)).toMatchObject([{ quality: 4 }]);
  });

  test('can be hidden and shown again', async () => {
    const services = await renderWithRecords([NIGHT], '/entry/hub:night');
    await pressByTestId('imported.hide');
    expect(screen.getByTestId('today.tile.sleep')).not.toHaveTextContent(/7 h 10 m/);

    await navigateTo('/settings/hidden');
    await pressByTestId('hidden.show');

    expect(await listStoredEntries(services)).toHaveLength(1);
  });
});

describe('the Vitals screen', () => {
  const buildGlucoseRecords = (count: number) =>
    Array.from({ length: count }, (_, index) =>
      buildHubRecord('glucose', `2026-04-08 08:${String(index * 5).padStart(2, '0')}`, {
        value: 90 + index * 2,
      }),
    );

  test('shows the latest value with its time, and no curve for single readings', async () => {
    await renderWithRecords(buildGlucoseRecords(3), '/metric/vitals');

    const tile = await screen.findByTestId('vitals.reading.glucose');

    expect(tile).toHaveTextContent(/94 mg\/dL.*08:10 · Fitbit/);
    expect(screen.queryByTestId('vitals.glucose')).toBeNull();
  });

  test('shows a continuous glucose day as a curve with a text summary', async () => {
    await renderWithRecords(buildGlucoseRecords(12), '/metric/vitals');

    expect(await screen.findByLabelText(/^Glucose curve of 12 readings/)).toHaveAccessibleName(
      /Average 101 mg\/dL, Lowest 90 mg\/dL, Highest 112 mg\/dL/,
    );
  });

  test('adds typed water to imported water, and opens it for editing', async () => {
    const services = await createConnectedServices();
    services.healthHub.upsertRecords([buildHubRecord('hydration', '2026-04-08 09:00')]);
    await storeVitalSamples(services, [buildVitalSample('hydration', '2026-04-08 12:00', 500)]);
    await renderApp(services, '/metric/vitals');
    expect(await screen.findByTestId('vitals.reading.hydration')).toHaveTextContent(/750 ml/);

    await pressByLabel(/500 ml/);

    expect(screen).toHavePathname('/entry/vital');
  });
});
