import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { NOT_MEDICAL_NOTICE } from '../../src/domain/notices';
import { createTestServices } from '../helpers/createTestServices';
import { flushPendingWork, pressByTestId, renderApp } from '../helpers/renderApp';

/** The carousel hides its other cards from accessibility, and nothing moves in jest. */
const ON_ANY_CARD = { includeHiddenElements: true };

async function openFirstRun(initialUrl = '/') {
  const services = await createTestServices({ settings: { onboarded: false } });
  return { services, app: await renderApp(services, initialUrl) };
}

async function layOutCards() {
  const layout = { x: 0, y: 0, width: 412, height: 700 };
  fireEvent(await screen.findByTestId('onboarding.cards'), 'layout', { nativeEvent: { layout } });
  await flushPendingWork();
}

describe('the intro', () => {
  test('says what is tracked, that it is not a medical device and that data stays local', async () => {
    await openFirstRun();
    await layOutCards();

    for (const text of [/Log food, sleep, mood/, NOT_MEDICAL_NOTICE, /Your log stays/]) {
      expect(screen.getByText(text, ON_ANY_CARD)).toBeOnTheScreen();
    }
  });

  test('stores the choice of cycle tracking', async () => {
    const { services } = await openFirstRun();
    await layOutCards();

    fireEvent.press(screen.getByTestId('settings.cycle', ON_ANY_CARD));
    await flushPendingWork();

    expect(services.settingsStore.getValue().cycleEnabled).toBe(true);
  });

  test('leads to Health Connect after three steps, with AI still off', async () => {
    const { app, services } = await openFirstRun();

    for (let stepIndex = 0; stepIndex < 3; stepIndex++) await pressByTestId('onboarding.continue');

    expect(app.getPathname()).toBe('/onboarding/health');
    expect(services.settingsStore.getValue().aiConsent).toBe(false);
  });

  test('ends on Today, with nothing to go back to', async () => {
    await openFirstRun('/onboarding/health');

    await pressByTestId('health.skip');

    expect(await screen.findByTestId('today')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('goes back a step', async () => {
    await openFirstRun();
    await pressByTestId('onboarding.continue');

    await pressByTestId('onboarding.back');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('goes back a step on the back gesture', async () => {
    const { services } = await openFirstRun();
    await pressByTestId('onboarding.continue');

    act(services.backGesture.performGesture);

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('opens the restore screen', async () => {
    const { app } = await openFirstRun();

    await pressByTestId('onboarding.restore');

    expect(app.getPathname()).toBe('/settings/import');
  });
});

describe('the route guard', () => {
  test.each(['/', '/history', '/settings', '/entry/new?type=mood', '/no-such-page'])(
    'opens the intro for %s before onboarding',
    async (url) => {
      const { app } = await openFirstRun(url);

      expect(app.getPathname()).toBe('/onboarding');
      expect(router.canGoBack()).toBe(false);
    },
  );

  test('stops a link that arrives during the intro', async () => {
    const { app } = await openFirstRun();

    await act(async () => router.push('/settings/units'));
    await flushPendingWork();

    expect(app.getPathname()).toBe('/onboarding');
  });

  test('shows the privacy page before onboarding, and goes back to the intro', async () => {
    const { app } = await openFirstRun('/settings/privacy');
    expect(screen.getByTestId('privacy')).toBeOnTheScreen();

    await pressByTestId('header.back');

    expect(app.getPathname()).toBe('/onboarding');
  });

  test('replaces the intro with Today when onboarding ends', async () => {
    const { services } = await openFirstRun();

    await act(() => services.settingsStore.update({ onboarded: true }));

    expect(await screen.findByTestId('today')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('opens Today for a link to the intro after onboarding', async () => {
    const app = await renderApp(await createTestServices(), '/onboarding');

    expect(app.getPathname()).toBe('/');
  });

  test('leaves only the intro on the stack when the settings are reset', async () => {
    const services = await createTestServices();
    const app = await renderApp(services, '/settings');
    await pressByTestId('settings.units');

    await act(() => services.settingsStore.reset());
    await flushPendingWork();

    expect(app.getPathname()).toBe('/onboarding');
    expect(router.canGoBack()).toBe(false);
  });
});
