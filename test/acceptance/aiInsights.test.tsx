import { act, screen, waitFor, within } from '@testing-library/react-native';
import { insights } from '../../src/db/schema/ai';
import { NOT_MEDICAL_NOTE } from '../../src/domain/notices';
import type { Settings } from '../../src/domain/settings';
import { deleteAllData } from '../../src/usecases/data/deleteAllData';
import { buildCaffeineSleepLog, getLastSentText } from '../helpers/aiRoutes';
import { AI_ON_SETTINGS } from '../helpers/aiSettings';
import { createTestServices } from '../helpers/createTestServices';
import { buildEntry, storeEntries } from '../helpers/records';
import { flushPendingWork, pressByLabel, pressByTestId, renderApp } from '../helpers/renderApp';

const PERIOD_START = buildEntry('cycle', '2026-03-12 08:00', { symptoms: ['cramps'] });

async function openInsights(
  entries = buildCaffeineSleepLog(),
  settings: Partial<Settings> = AI_ON_SETTINGS,
) {
  const services = await createTestServices({ settings });
  await storeEntries(services, entries);
  await renderApp(services, '/insights');
  return services;
}

async function generateInsights() {
  await waitFor(() => expect(screen.getByTestId('insights.generate')).toBeEnabled());
  await pressByTestId('insights.generate');
}

test('acceptance check 8: airplane mode disables Generate insights with "Needs internet."', async () => {
  const services = await openInsights();
  act(() => services.networkStatus.setValue(false));

  await pressByTestId('insights.generate');

  expect(screen.getByTestId('insights.generate')).toBeDisabled();
  expect(screen.getByText('Needs internet.')).toBeOnTheScreen();
  expect(services.aiClient.calls).toEqual([]);
});

test('acceptance check 10: a link of caffeine and sleep gives a card with the not-medical note', async () => {
  const services = await openInsights();

  await generateInsights();

  expect(JSON.parse(getLastSentText(services)).candidatePatterns).toContainEqual(
    expect.objectContaining({ predictor: 'caffeineMg', outcome: 'sleepMinutes', lagDays: 1 }),
  );
  const card = within(await screen.findByTestId('insights.card'));
  expect(card.getByText('Caffeine')).toBeOnTheScreen();
  expect(card.getByText('Sleep')).toBeOnTheScreen();
  expect(card.getByText('25 Mar to 7 Apr')).toBeOnTheScreen();
  expect(card.getByText(NOT_MEDICAL_NOTE)).toBeOnTheScreen();
});

describe('Generate insights', () => {
  test('is disabled with AI off', async () => {
    await openInsights(undefined, {});
    expect(await screen.findByTestId('insights.generate')).toBeDisabled();
    expect(screen.getByText('AI features are off.')).toBeOnTheScreen();
  });

  test('gives "Needs internet." before any other reason', async () => {
    const services = await openInsights([], {});
    act(() => services.networkStatus.setValue(false));
    expect(await screen.findByText('Needs internet.')).toBeOnTheScreen();
    expect(screen.queryByText('AI features are off.')).toBeNull();
  });

  const buildMoods = (dayCount: number) =>
    Array.from({ length: dayCount }, (_, index) =>
      buildEntry('mood', `2026-04-0${8 - index} 09:00`),
    );

  test('shows progress at 6 days, not counting estimated cycle phases', async () => {
    const periodStart = buildEntry('cycle', '2026-03-25 08:00');
    await openInsights([...buildMoods(6), periodStart], { ...AI_ON_SETTINGS, cycleEnabled: true });
    expect(await screen.findByText('Log 1 more day first.')).toBeOnTheScreen();
    expect(screen.getByLabelText('6 of 7 days logged')).toBeOnTheScreen();
    expect(screen.getByTestId('insights.generate')).toBeDisabled();
  });

  test('runs at 7 days, and says so if nothing stands out', async () => {
    await openInsights(buildMoods(7));
    await generateInsights();
    expect(await screen.findByText('Nothing new stands out yet')).toBeOnTheScreen();
  });

  test('sends 90 days with tags and frequent foods, and no note', async () => {
    const meal = { name: 'Latte', triggerTags: ['dairy'], note: 'marker-in-a-note' };
    const dates = ['2026-01-08', '2026-01-09', '2026-02-01', '2026-03-01'];
    const meals = dates.map((date) => buildEntry('meal', `${date} 08:00`, meal));
    const services = await openInsights([...buildCaffeineSleepLog(), ...meals]);

    await generateInsights();

    const sentText = getLastSentText(services);
    expect(sentText).toContain('2026-01-09');
    expect(sentText).not.toContain('2026-01-08');
    expect(sentText).toMatch(/trigger\.dairy.*food\.latte/);
    expect(sentText).not.toContain('marker-in-a-note');
  });

  test('can be cancelled without an error', async () => {
    const services = await openInsights();
    services.aiClient.mode.setValue('pending');
    await generateInsights();
    expect(screen.getByText('Sending to AI at ai.test…')).toBeOnTheScreen();

    await pressByTestId('ai.cancel');

    expect(screen.getByTestId('insights.generate')).toBeEnabled();
    expect(screen.queryByTestId('ai.failure')).toBeNull();
  });

  test('leads to the settings after a rejected key', async () => {
    const services = await openInsights();
    services.aiClient.mode.setValue('keyRejected');
    await generateInsights();
    await pressByLabel('Open AI settings');
    expect(await screen.findByTestId('aiSettings')).toBeOnTheScreen();
  });

  test('stores no card that arrives during "Delete all data"', async () => {
    const services = await openInsights();
    const card = { title: 'Late', body: 'Late', metrics: ['caffeineMg', 'sleepMinutes'] };
    jest
      .spyOn(services.aiClient, 'generateInsights')
      .mockImplementation(
        (_input, { signal }) =>
          new Promise((resolve) =>
            signal.addEventListener('abort', () => resolve({ insights: [card] })),
          ),
      );
    await generateInsights();

    await act(() => deleteAllData(services));
    await flushPendingWork();

    expect(
      await services.database.runTransaction(async (transaction) =>
        transaction.select().from(insights),
      ),
    ).toEqual([]);
  });
});

describe('cards', () => {
  test('are not duplicated by generating again, and keep their rating', async () => {
    await openInsights();
    await generateInsights();
    await pressByTestId('insights.card.rateUp');

    await generateInsights();

    expect(screen.queryByTestId('insights.expand')).toBeNull();
    expect(screen.getByTestId('insights.card.rateUp')).toBeChecked();
  });

  test('come back with Undo after a delete', async () => {
    await openInsights();
    await generateInsights();
    await pressByTestId('insights.card.delete');
    expect(screen.queryByTestId('insights.card')).toBeNull();

    await pressByLabel('Undo');

    expect(await screen.findByTestId('insights.card')).toBeOnTheScreen();
  });

  test('are not repeated on a topic that was rated down and deleted', async () => {
    const services = await openInsights();
    const card = { title: 'Again', body: 'Again', metrics: ['sleepMinutes', 'caffeineMg'] };
    await generateInsights();
    await pressByTestId('insights.card.rateDown');
    await pressByTestId('insights.card.delete');
    const spy = jest
      .spyOn(services.aiClient, 'generateInsights')
      .mockResolvedValue({ insights: [card] });

    await generateInsights();

    expect(spy.mock.calls[0][0].mutedTopics).toEqual([['caffeineMg', 'sleepMinutes']]);
    expect(screen.queryByTestId('insights.card')).toBeNull();
  });

  test('are marked as unconfirmed without a pattern', async () => {
    const services = await openInsights();
    const card = { title: 'You sleep a lot', body: 'Enjoy it.', metrics: ['sleepMinutes'] };
    jest.spyOn(services.aiClient, 'generateInsights').mockResolvedValue({ insights: [card] });
    await generateInsights();
    expect(await screen.findByTestId('insights.card')).toHaveTextContent(/Unconfirmed/);
  });

  test('built from cycle data are hidden, and their topics withheld, once tracking is off', async () => {
    const settings = { ...AI_ON_SETTINGS, cycleEnabled: true };
    const services = await openInsights([...buildCaffeineSleepLog(), PERIOD_START], settings);
    const card = {
      title: 'Luteal nights',
      body: 'Rest.',
      metrics: ['phase.luteal', 'sleepMinutes'],
    };
    jest.spyOn(services.aiClient, 'generateInsights').mockResolvedValueOnce({ insights: [card] });
    await generateInsights();
    await pressByTestId('insights.card.rateDown');

    await act(() => services.settingsStore.update({ cycleEnabled: false }));
    await generateInsights();

    expect(screen.queryByText('Luteal nights')).toBeNull();
    expect(screen.queryByTestId('insights.expand')).toBeNull();
    expect(getLastSentText(services)).not.toMatch(/phase|luteal|cramps/i);
  });
});
