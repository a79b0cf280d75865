import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { AuthenticationResult } from '../../src/services/deviceLock';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import {
  changeAppState,
  flushPendingWork,
  pressByTestId,
  renderApp,
  typeByTestId,
} from '../helpers/renderApp';

// Queries skip elements that are hidden from TalkBack, so a null result also proves that.

async function launchWithLock(result: AuthenticationResult, url = '/') {
  const services = await createTestServices({ settings: { isAppLockEnabled: true } });
  services.deviceLock.result.setValue(result);
  await renderApp(services, url);
  return services;
}

/** Leaves the app and returns; the user cancels a prompt if one appears. */
async function leaveFor(services: TestServices, durationMs: number) {
  services.deviceLock.result.setValue('cancelled');
  await changeAppState('background');
  services.clock.advanceBy(durationMs);
  await changeAppState('active');
}

async function unlockApp({ deviceLock }: TestServices) {
  deviceLock.result.setValue('success');
  await pressByTestId('lock.unlock');
}

describe('turning the lock on', () => {
  async function pressLockSwitch(result: AuthenticationResult) {
    const services = await createTestServices();
    services.deviceLock.result.setValue(result);
    await renderApp(services, '/settings');
    await pressByTestId('settings.appLock');
    return services;
  }

  test('needs one successful prompt, and blocks screen capture', async () => {
    const { deviceLock } = await pressLockSwitch('success');

    expect(screen.getByTestId('settings.appLock')).toBeChecked();
    expect(deviceLock).toMatchObject({ promptCount: 1, isScreenCaptureBlocked: true });
  });

  test.each(['cancelled', 'failed', 'noScreenLock'] as const)(
    'stays off after %s',
    async (result) => {
      const { settingsStore } = await pressLockSwitch(result);

      expect(settingsStore.getValue().isAppLockEnabled).toBe(false);
    },
  );

  test('explains that the phone needs a screen lock', async () => {
    await pressLockSwitch('noScreenLock');

    expect(screen.getByText('Set a screen lock first')).toBeOnTheScreen();
  });

  test('allows screen capture again when it is turned off', async () => {
    const { deviceLock } = await launchWithLock('success', '/settings');

    await pressByTestId('settings.appLock');

    expect(deviceLock.isScreenCaptureBlocked).toBe(false);
  });
});

describe('at launch', () => {
  test('hides a linked screen until the user unlocks', async () => {
    const services = await launchWithLock('cancelled', '/settings/units');
    expect(screen.queryByTestId('units')).toBeNull();

    await unlockApp(services);

    expect(screen.getByTestId('units')).toBeOnTheScreen();
  });

  test('stays locked after a failed prompt', async () => {
    await launchWithLock('failed');

    expect(screen.getByText("Couldn't confirm it's you")).toBeOnTheScreen();
    expect(screen.queryByTestId('today')).toBeNull();
  });

  test('stays locked when a link arrives', async () => {
    await launchWithLock('cancelled');

    await act(async () => router.push('/settings'));
    await flushPendingWork();

    expect(screen.queryByTestId('settings')).toBeNull();
  });

  test('opens and turns the lock off if the screen lock was removed', async () => {
    const { settingsStore } = await launchWithLock('noScreenLock');

    await pressByTestId('lock.disable');

    expect(screen.getByTestId('today')).toBeOnTheScreen();
    expect(settingsStore.getValue().isAppLockEnabled).toBe(false);
  });

  test('does not open without a prompt once the phone has a screen lock again', async () => {
    const { deviceLock } = await launchWithLock('noScreenLock');
    deviceLock.result.setValue('cancelled');

    await pressByTestId('lock.disable');

    expect(screen.queryByTestId('today')).toBeNull();
  });
});

describe('in the background', () => {
  test('covers the content at once, before any resume', async () => {
    await launchWithLock('success');

    await changeAppState('background');

    expect(screen.getByTestId('lock.cover')).toBeOnTheScreen();
    expect(screen.queryByTestId('today')).toBeNull();
  });

  test('opens without a prompt after 59 s', async () => {
    const services = await launchWithLock('success');

    await leaveFor(services, 59_000);

    expect(screen.getByTestId('today')).toBeOnTheScreen();
    expect(services.deviceLock.promptCount).toBe(1);
  });

  test.each([
    ['after 60 s', 60_000],
    ['if the clock was set back', -1000],
  ])('locks %s', async (_condition, durationMs) => {
    const services = await launchWithLock('success');

    await leaveFor(services, durationMs);

    expect(screen.getByTestId('lock')).toBeOnTheScreen();
    expect(screen.queryByTestId('today')).toBeNull();
  });

  test('stays locked after a short absence while locked', async () => {
    const services = await launchWithLock('cancelled');

    await leaveFor(services, 1000);

    expect(screen.queryByTestId('today')).toBeNull();
  });

  test('locks again if a prompt succeeded while the app was away', async () => {
    const services = await launchWithLock('cancelled');
    await changeAppState('background');
    await unlockApp(services);

    services.deviceLock.result.setValue('cancelled');
    services.clock.advanceBy(60_000);
    await changeAppState('active');

    expect(screen.getByTestId('lock')).toBeOnTheScreen();
  });

  test('keeps a half-filled form', async () => {
    const services = await launchWithLock('success', '/entry/new?type=meal');
    await typeByTestId('meal.name', 'Lentil so');

    await leaveFor(services, 60_000);
    await unlockApp(services);

    expect(screen.getByTestId('meal.name')).toHaveDisplayValue('Lentil so');
  });

  test('closes the window of an open dialog, and shows it again after unlocking', async () => {
    const services = await launchWithLock('success', '/entry/new?type=meal');
    await typeByTestId('meal.name', 'Lentil so');
    await pressByTestId('header.back');

    await leaveFor(services, 60_000);
    expect(screen.queryByTestId('dialog', { includeHiddenElements: true })).toBeNull();

    await unlockApp(services);
    expect(screen.getByTestId('dialog')).toBeOnTheScreen();
  });

  test('neither covers nor locks with the lock off', async () => {
    const services = await createTestServices();
    await renderApp(services);

    await leaveFor(services, 60_000);

    expect(screen.getByTestId('today')).toBeOnTheScreen();
  });
});
